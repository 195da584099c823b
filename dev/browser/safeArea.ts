import { createPersistedStore } from '@/dev/browser/localStorageStores';

export interface SafeAreaInsets {
  top: number;
  bottom: number;
}

const FRAMED_INSETS: SafeAreaInsets = { top: 47, bottom: 34 };
const UNFRAMED_INSETS: SafeAreaInsets = { top: 0, bottom: 0 };

/** preview.css passes these variables to the app. */
function applyInsets({ top, bottom }: SafeAreaInsets): void {
  document.documentElement.style.setProperty('--safe-area-top', `${top}px`);
  document.documentElement.style.setProperty('--safe-area-bottom', `${bottom}px`);
}

/** Applies the saved or default insets, and returns their setter. */
export function simulateSafeArea(isFramed: boolean): (insets: SafeAreaInsets) => void {
  const store = createPersistedStore('safeAreaInsets', isFramed ? FRAMED_INSETS : UNFRAMED_INSETS);
  applyInsets(store.getState());
  store.subscribe(applyInsets);
  return (insets) => store.setState(insets);
}
