import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Resolves once the state saved under `name` has been merged over `initialState`. */
export async function loadPersistedStore<State extends object>(
  storage: KeyValueStorage,
  name: string,
  initialState: State,
): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(() => initialState, {
      name,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
