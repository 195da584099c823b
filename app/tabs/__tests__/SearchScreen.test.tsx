import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { renderScreen } from '@/app/__tests__/support/renderScreen';
import { fillField, pressButton, pressControl } from '@/app/__tests__/support/userActions';
import { SearchScreen } from '@/app/tabs/SearchScreen';
import { insertTestClips } from '@/src/db/__tests__/support/clipFactory';
import { createTag, deleteTag } from '@/src/db/repositories/tagRepository';
import { createTestAccountServices } from '@/src/services/__tests__/support/testServices';
import { BUILT_IN_TAGS } from '@/src/utils/builtInTags';

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
  jest.requireActual('@/components/clips/__tests__/support/fakeFlashListLayout'),
);

async function renderSearch(params?: { tagId: string }) {
  const { services } = await createTestAccountServices();
  const { database } = services;
  await database.runTransaction((transaction) =>
    createTag(transaction, { id: 'custom-tag', name: 'Pause Squat' }),
  );
  await insertTestClips(database, [
    { id: 'pause-squat', tagIds: ['custom-tag'] },
    { id: 'deadlift', tagIds: [BUILT_IN_TAGS.deadlift.id], isPR: true },
    { id: 'untagged' },
  ]);
  return { database, ...(await renderScreen(SearchScreen, services, params)) };
}

test('the result count follows the text', async () => {
  await renderSearch();
  await screen.findByText('3 clips');
  await fillField('Search clips', 'pause');
  expect(await screen.findByText('1 clip')).toBeOnTheScreen();
});

test('a filter without results shows "No clips match"', async () => {
  await renderSearch();
  await pressControl('checkbox', 'Backed up');
  expect(await screen.findByText('No clips match')).toBeOnTheScreen();
});

test('an empty library is not reported as a failed search', async () => {
  const { services } = await createTestAccountServices();
  await renderScreen(SearchScreen, services);
  expect(await screen.findByText('Nothing to search yet')).toBeOnTheScreen();
});

test('the tagId parameter sets the exercise filter', async () => {
  await renderSearch({ tagId: 'custom-tag' });
  expect(await screen.findByRole('button', { name: 'Exercise, Pause Squat' })).toBeOnTheScreen();
});

test('deleting a tag turns its filter off', async () => {
  const { database } = await renderSearch({ tagId: 'custom-tag' });
  await screen.findByText('1 clip');
  await act(() => database.runTransaction((transaction) => deleteTag(transaction, 'custom-tag')));
  expect(await screen.findByText('3 clips')).toBeOnTheScreen();
});

test('a result opens the Player with the filters', async () => {
  const { onNavigate } = await renderSearch();
  await pressControl('checkbox', 'PR only');
  await screen.findByText('1 clip');
  await pressButton(/^Deadlift, /);
  expect(onNavigate.mock.lastCall).toMatchObject([
    {
      name: 'Player',
      params: {
        source: { kind: 'search', filters: { isPROnly: true } },
        initialClipId: 'deadlift',
      },
    },
  ]);
});

test('changing a filter ends the selection', async () => {
  await renderSearch();
  await fireEventAsync(await screen.findByRole('button', { name: /^Pause Squat, / }), 'longPress');
  await screen.findByText('1 selected');
  await pressControl('checkbox', 'PR only');
  expect(screen.queryByText('1 selected')).toBeNull();
});
