import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

export type AppStateStore = StoreApi<{ isForeground: boolean }>;

/** iOS reports `inactive` under system dialogs, while the app still runs in the foreground. */
export function createAppStateStore(): AppStateStore {
  const store = createStore(() => ({ isForeground: AppState.currentState !== 'background' }));
  AppState.addEventListener('change', (state) =>
    store.setState({ isForeground: state !== 'background' }),
  );
  return store;
}
