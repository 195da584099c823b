import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';

import { createFakeDevice } from '@/dev/fakes/createFakeDevice';
import { insertTestClips } from '@/src/db/__tests__/support/clipFactory';
import { createTestDatabase } from '@/src/db/__tests__/support/testDatabase';
import { deleteClips } from '@/src/db/repositories/clipRepository';
import { usePlaylistClips } from '@/src/hooks/player/usePlaylistClips';
import { createQueryClient, refetchLibraryOnWrite } from '@/src/hooks/queryClient';
import { ServicesContext } from '@/src/hooks/useServices';
import type { AccountServices } from '@/src/services/account/accountServices';

const clipIds = range(100).map((index) => `clip-${index}`);

async function renderPlaylist(initialClipId: string) {
  const database = await createTestDatabase();
  await insertTestClips(
    database,
    clipIds.map((id) => ({ id })),
  );
  const queryClient = createQueryClient(createFakeDevice().crashReporter);
  refetchLibraryOnWrite(queryClient, database);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={{ userId: 'user', database } as AccountServices}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  const { result } = renderHook(() => usePlaylistClips(clipIds, initialClipId), { wrapper });
  const getActiveClipId = () => result.current.getClip(result.current.activeIndex)?.id;
  await waitFor(() => expect(getActiveClipId()).toBe(initialClipId));

  async function removeClip(clipId: string) {
    await act(() => database.runTransaction((transaction) => deleteClips(transaction, [clipId])));
    await waitFor(() => expect(result.current.clipCount).toBe(99));
  }
  return { result, getActiveClipId, removeClip };
}

it('loads only the first row and those near the active clip', async () => {
  const { result } = await renderPlaylist('clip-50');
  expect(range(100).filter((index) => result.current.getClip(index))).toEqual([
    0, 46, 47, 48, 49, 50, 51, 52, 53, 54,
  ]);
});

it.each([
  ['moves to the next clip when the active one is removed', 'clip-50', 'clip-50', 'clip-51'],
  ['moves to the previous clip when the last one is removed', 'clip-99', 'clip-99', 'clip-98'],
  ['stays on the active clip when an earlier one is removed', 'clip-50', 'clip-49', 'clip-50'],
])('%s', async (_name, initialClipId, removedClipId, expectedClipId) => {
  const { getActiveClipId, removeClip } = await renderPlaylist(initialClipId);
  await removeClip(removedClipId);
  expect(getActiveClipId()).toBe(expectedClipId);
});
