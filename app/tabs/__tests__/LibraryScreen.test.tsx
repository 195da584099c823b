import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { format, subDays } from 'date-fns';
import { range } from 'es-toolkit';

import { renderScreen } from '@/app/__tests__/support/renderScreen';
import { pressButton, pressControl } from '@/app/__tests__/support/userActions';
import { LibraryScreen } from '@/app/tabs/LibraryScreen';
import { insertTestClips } from '@/src/db/__tests__/support/clipFactory';
import { findClipsByIds, updateClips } from '@/src/db/repositories/clipRepository';
import { createTestAccountServices } from '@/src/services/__tests__/support/testServices';
import type { NewClip } from '@/src/types/library';
import { BUILT_IN_TAGS } from '@/src/utils/builtInTags';

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
  jest.requireActual('@/components/clips/__tests__/support/fakeFlashListLayout'),
);

const { squat, row, deadlift } = BUILT_IN_TAGS;

const THREE_CLIPS = [
  { id: 'squat', sessionDate: '2025-03-14', tagIds: [squat.id] },
  { id: 'untagged', sessionDate: '2025-03-14' },
  { id: 'row', sessionDate: '2025-03-10', tagIds: [row.id] },
];

async function renderLibrary(clips: Partial<NewClip>[]) {
  const { services } = await createTestAccountServices();
  await insertTestClips(services.database, clips);
  return { ...services, ...(await renderScreen(LibraryScreen, services)) };
}

async function startSelection(name: RegExp) {
  await fireEventAsync(await screen.findByRole('button', { name }), 'longPress');
}

afterEach(() => jest.useRealTimers());

test('sessions are listed newest first', async () => {
  await renderLibrary(THREE_CLIPS);
  await screen.findByText('1 clip · Row');

  const summaries = screen.getAllByText(/clips? · /).map((summary) => summary.props.children);
  expect(summaries).toEqual(['2 clips · Squat', '1 clip · Row']);
});

test('"Today" becomes "Yesterday" when the app resumes a day later', async () => {
  jest.useFakeTimers({ now: new Date(2025, 2, 14, 20), advanceTimers: true });
  const { appStateStore } = await renderLibrary(THREE_CLIPS);
  await screen.findByRole('heading', { name: 'Today' });

  jest.setSystemTime(new Date(2025, 2, 15, 9));
  await act(async () => appStateStore.setState({ isForeground: true }));

  expect(await screen.findByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

test('an empty library offers to import', async () => {
  await renderLibrary([]);
  expect(await screen.findByRole('button', { name: 'Import videos' })).toBeOnTheScreen();
});

test('a failed read recovers on retry', async () => {
  const { services } = await createTestAccountServices();
  const getAll = jest.spyOn(services.database, 'getAll').mockRejectedValue(new Error('I/O error'));
  await renderScreen(LibraryScreen, services);
  await screen.findByText('That didn’t load');
  getAll.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
});

test('a tile opens the Player on that clip within its session', async () => {
  const { onNavigate } = await renderLibrary(THREE_CLIPS);
  await pressButton(/^Row, /);
  expect(onNavigate.mock.lastCall).toMatchObject([
    {
      name: 'Player',
      params: { source: { kind: 'session', sessionDate: '2025-03-10' }, initialClipId: 'row' },
    },
  ]);
});

test("batch tagging receives only the session's untagged clips", async () => {
  const { onNavigate } = await renderLibrary(THREE_CLIPS);
  await pressButton(/^Quick tag/);
  expect(onNavigate.mock.lastCall).toMatchObject([
    { name: 'BatchTagging', params: { clipIds: ['untagged'] } },
  ]);
});

test('an edit among 1,000 sessions rereads only those near the viewport', async () => {
  const { database, queryClient } = await renderLibrary(
    range(1000).map((index) => ({
      id: `clip-${index}`,
      sessionDate: format(subDays(new Date(2025, 2, 14), index), 'yyyy-MM-dd'),
    })),
  );
  await screen.findByLabelText('Untagged clip, Fri 14 Mar 2025, 0:12');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const getAll = jest.spyOn(database, 'getAll');

  await act(() =>
    database.runTransaction((transaction) =>
      updateClips(transaction, ['clip-0'], { isFavorite: true }),
    ),
  );
  await screen.findByLabelText('Untagged clip, Favorite, Fri 14 Mar 2025, 0:12');

  expect(getAll.mock.calls.length).toBeLessThan(40);
});

describe('selection', () => {
  test('a screen-reader action starts it', async () => {
    await renderLibrary(THREE_CLIPS);
    const tile = await screen.findByRole('button', { name: /^Squat, / });
    await fireEventAsync(tile, 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });
    expect(await screen.findByRole('checkbox', { name: /^Squat, / })).toBeChecked();
  });

  test('"Select all" adds the rest of the session', async () => {
    await renderLibrary(THREE_CLIPS.slice(0, 2));
    await startSelection(/^Squat, /);
    await pressButton('Select all');
    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  test('tagging keeps the tags that only some clips have', async () => {
    const { database } = await renderLibrary(THREE_CLIPS);
    await startSelection(/^Squat, /);
    await pressControl('checkbox', /^Row, /);

    await pressButton('Tag');
    await pressControl('checkbox', 'Deadlift');
    await pressButton('Save');
    await screen.findByText('Tags saved on 2 clips');

    expect(await findClipsByIds(database, ['squat', 'row'])).toMatchObject([
      { tags: [deadlift, squat] },
      { tags: [deadlift, row] },
    ]);
  });

  test('a selection of favorites can be unfavorited', async () => {
    await renderLibrary([{ sessionDate: '2025-03-14', isFavorite: true }]);
    await startSelection(/^Untagged clip, Favorite/);
    await pressButton('Unfavorite');
    expect(await screen.findByLabelText('Untagged clip, Fri 14 Mar 2025, 0:12')).toBeOnTheScreen();
  });

  test('removing an app-owned video warns that it may be the only copy', async () => {
    await renderLibrary([{ localAssetId: null, localFilePath: 'videos/clip.mp4' }]);
    await startSelection(/^Untagged clip/);
    await pressButton('Remove');
    expect(await screen.findByText(/may hold the only copy of this video/)).toBeOnTheScreen();
  });

  test('cancelling a removal keeps the clip', async () => {
    const { database } = await renderLibrary(THREE_CLIPS);
    await startSelection(/^Squat, /);
    await pressButton('Remove');
    await pressButton('Cancel');
    expect(await findClipsByIds(database, ['squat'])).toHaveLength(1);
  });
});
