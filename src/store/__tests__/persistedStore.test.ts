import { loadPersistedStore } from '@/src/store/persistedStore';

function loadStore(getItem: () => Promise<string | null>) {
  const storage = { getItem, setItem: jest.fn(), removeItem: jest.fn() };
  return loadPersistedStore(storage, 'preferences', { themeName: 'dark', isMuted: false });
}

test('the saved state is merged over the initial state', async () => {
  const store = await loadStore(async () => '{"state":{"isMuted":true},"version":0}');

  expect(store.getState()).toEqual({ themeName: 'dark', isMuted: true });
});

test('a failed read rejects', async () => {
  await expect(loadStore(() => Promise.reject(new Error('I/O error')))).rejects.toThrow(
    'I/O error',
  );
});

test('malformed JSON gives the initial state', async () => {
  const store = await loadStore(async () => '{"state":');

  expect(store.getState()).toEqual({ themeName: 'dark', isMuted: false });
});
