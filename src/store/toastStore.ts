import { createStore } from 'zustand/vanilla';

export interface ToastOptions {
  title: string;
  message?: string;
  tone?: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: ToastOptions | null;
  /** Increments with each toast, so that a repeated message animates and is announced again. */
  toastId: number;
}

export const toastStore = createStore<ToastState>(() => ({ toast: null, toastId: 0 }));

/** Replaces the visible toast, if there is one. */
export function showToast(toast: ToastOptions): void {
  toastStore.setState(({ toastId }) => ({ toast, toastId: toastId + 1 }));
}

export function dismissToast(): void {
  toastStore.setState({ toast: null });
}
