import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/**
 * Resolves once the state saved under `name` has been merged over `initialState`. Rejects if the
 * read fails, since continuing with `initialState` would sign the user out or reset their choices.
 */
export async function loadPersistedStore<State extends object>(
  storage: KeyValueStorage,
  name: string,
  initialState: State,
): Promise<StoreApi<State>> {
  let hydrationError: unknown;
  const store = createStore<State>()(
    persist(() => initialState, {
      name,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      onRehydrateStorage: () => (_state, error) => {
        hydrationError = error;
      },
    }),
  );
  await store.persist.rehydrate();
  // Malformed JSON would fail every launch, so it is replaced.
  if (hydrationError && !(hydrationError instanceof SyntaxError)) throw hydrationError;
  return store;
}
