import { createStore } from 'zustand/vanilla';

import type { IconName } from '@/src/types/icons';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The word that the user must type to enable the confirm button. */
  requiredText?: string;
}

export interface ConfirmationRequest extends ConfirmationOptions {
  id: number;
  resolve: (isConfirmed: boolean) => void;
}

interface DialogState {
  /** First in, first out: the first request is the visible dialog. */
  requests: ConfirmationRequest[];
  nextId: number;
}

export const dialogStore = createStore<DialogState>(() => ({ requests: [], nextId: 0 }));

/** Resolves to true when the user confirms, and to false when they cancel or dismiss. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  return new Promise((resolve) => {
    dialogStore.setState(({ requests, nextId }) => ({
      requests: [...requests, { ...options, id: nextId, resolve }],
      nextId: nextId + 1,
    }));
  });
}

export function resolveConfirmation(request: ConfirmationRequest, isConfirmed: boolean): void {
  dialogStore.setState(({ requests }) => ({
    requests: requests.filter(({ id }) => id !== request.id),
  }));
  request.resolve(isConfirmed);
}
