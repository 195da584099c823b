import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHookAsync, waitFor } from '@testing-library/react-native';

import { insertTestClip } from '@/src/db/__tests__/support/clipFactory';
import { createTestDatabase } from '@/src/db/__tests__/support/testDatabase';
import { useClipFlags } from '@/src/hooks/player/useClipFlags';
import { usePlaylistClips } from '@/src/hooks/player/usePlaylistClips';
import { createQueryClient } from '@/src/hooks/queryClient';
import { ServicesContext } from '@/src/hooks/useServices';

/** Toggles a favorite whose transaction stays pending until `rejectWrite` is called. */
async function startFavoriteWrite() {
  const database = await createTestDatabase();
  const clip = await insertTestClip(database);
  let rejectWrite;
  database.runTransaction = () => new Promise((_resolve, reject) => (rejectWrite = reject));
  const queryClient = createQueryClient({ reportError: jest.fn() });
  queryClient.setDefaultOptions({ mutations: { gcTime: Infinity } });
  const wrapper = ({ children }) => (
    <ServicesContext value={{ userId: 'user', database }}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  const { result } = await renderHookAsync(
    () => ({ ...useClipFlags(), ...usePlaylistClips([clip.id]) }),
    { wrapper },
  );
  const isFavorite = () => result.current.getClip(0)?.isFavorite;
  await waitFor(() => expect(isFavorite()).toBe(false));
  await act(async () => result.current.toggleFavorite(clip));
  return { isFavorite, rejectWrite };
}

test('a favorite shows before its write commits', async () => {
  const { isFavorite } = await startFavoriteWrite();

  await waitFor(() => expect(isFavorite()).toBe(true));
});

test('a failed write reverts the favorite', async () => {
  const { isFavorite, rejectWrite } = await startFavoriteWrite();
  await waitFor(() => expect(isFavorite()).toBe(true));

  await act(async () => rejectWrite(new Error('database or disk is full')));

  await waitFor(() => expect(isFavorite()).toBe(false));
});
