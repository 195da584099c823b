import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/dev/fakes/phoneBackend';

/** Stores each value as JSON under its own localStorage key, `prefix` + key. */
export function createLocalStorageMap<Value>(prefix: string): KeyValueStore<Value> {
  return {
    get(key) {
      const json = localStorage.getItem(prefix + key);
      return json === null ? undefined : JSON.parse(json);
    },
    set: (key, value) => localStorage.setItem(prefix + key, JSON.stringify(value)),
    delete: (key) => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export function createPersistedStore<State>(name: string, initialState: State): StoreApi<State> {
  const savedStates = createLocalStorageMap<State>('dev.');
  const store = createStore<State>(() => ({ ...initialState, ...savedStates.get(name) }));
  store.subscribe((state) => savedStates.set(name, state));
  return store;
}
