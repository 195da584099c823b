import { insertTestClips } from '@/src/db/__tests__/support/clipFactory';
import { createTestDatabase } from '@/src/db/__tests__/support/testDatabase';
import type { Database } from '@/src/db/connection';
import {
  countMatchingClips,
  listMatchingClipIds,
  listUsedTags,
} from '@/src/db/repositories/searchRepository';
import { createTag } from '@/src/db/repositories/tagRepository';
import type { SearchFilters } from '@/src/types/search';
import { BUILT_IN_TAGS } from '@/src/utils/builtInTags';
import { DEFAULT_SEARCH_FILTERS } from '@/src/utils/searchFilters';

const { squat, deadlift, clean, cleanAndJerk, pullUp } = BUILT_IN_TAGS;

let database: Database;

function searchClips(filters: Partial<SearchFilters>) {
  return listMatchingClipIds(database, { ...DEFAULT_SEARCH_FILTERS, ...filters });
}

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('text', () => {
  beforeEach(async () => {
    await database.runTransaction((transaction) =>
      createTag(transaction, { id: 'custom-tag', name: 'Développé' }),
    );
    await insertTestClips(database, [
      { id: 'percent', note: '90% of max', tagIds: [squat.id] },
      { id: 'underscore', note: 'block_2', tagIds: [deadlift.id] },
      { id: 'quote', note: 'Didn’t lock out', tagIds: [clean.id] },
      { id: 'ampersand', tagIds: [cleanAndJerk.id] },
      { id: 'accent', tagIds: ['custom-tag'] },
      { id: 'hyphen', note: 'ТЯЖЕЛО', tagIds: [pullUp.id] },
    ]);
  });

  test.each([
    ['%', 'percent'],
    ['_', 'underscore'],
    ["didn't", 'quote'],
    ['clean & jerk', 'ampersand'],
    ['DEVELOPPE', 'accent'],
    ['тяжело', 'hyphen'],
    ['pull up', 'hyphen'],
    ['pullup', 'hyphen'],
    ['  max,  squat ', 'percent'],
  ])('"%s" finds only the clip "%s"', async (text, expectedId) => {
    expect(await searchClips({ text })).toEqual([expectedId]);
  });

  test('every word must match the same clip', async () => {
    expect(await searchClips({ text: 'squat block' })).toEqual([]);
  });

  test('blank text matches every clip', async () => {
    expect(await searchClips({ text: '   ' })).toHaveLength(6);
  });

  test('150 distinct words, the most that the field accepts, still run', async () => {
    const words = Array.from({ length: 150 }, (_, index) => String.fromCharCode(0x4e00 + index));
    expect(await searchClips({ text: words.join(' ') })).toEqual([]);
  });
});

describe('typed dates', () => {
  beforeEach(async () => {
    await insertTestClips(database, [
      { id: 'march-14', sessionDate: '2026-03-14', tagIds: [squat.id] },
      { id: 'april-14', sessionDate: '2025-04-14', tagIds: [squat.id] },
      { id: 'february-4', sessionDate: '2026-02-04' },
    ]);
    jest.useFakeTimers({ now: new Date(2026, 2, 15, 12), advanceTimers: true });
  });

  afterEach(() => jest.useRealTimers());

  test.each([
    'march',
    'mar 14',
    '14 March 2026',
    'March 14th, 2026',
    'the 14th of March',
    '2026-03-14',
    '2026-03',
    '3/14/2026',
    '14. 3. 2026',
    'saturday',
    'Sat.',
    'yesterday',
    'squat 2026',
  ])('"%s" finds the session of 14 March 2026', async (text) => {
    expect(await searchClips({ text })).toEqual(['march-14']);
  });

  test('a day number does not match inside a longer one', async () => {
    expect(await searchClips({ text: '4' })).toEqual(['february-4']);
  });
});

describe('filters and order', () => {
  beforeEach(async () => {
    await insertTestClips(database, [
      {
        id: '140kg',
        sessionDate: '2026-03-01',
        weight: 140,
        weightUnit: 'kg',
        reps: 3,
        isPR: true,
        tagIds: [squat.id],
      },
      {
        id: '305lb',
        sessionDate: '2026-03-02',
        weight: 305,
        weightUnit: 'lb',
        reps: 8,
        isFavorite: true,
        tagIds: [squat.id],
      },
      {
        id: '315lb',
        sessionDate: '2026-03-03',
        weight: 315,
        weightUnit: 'lb',
        reps: 1,
        backupState: 'backedUp',
        tagIds: [deadlift.id],
      },
      { id: 'unweighted', sessionDate: '2026-03-04', backupState: 'queued' },
    ]);
  });

  test.each([
    [{}, ['unweighted', '315lb', '305lb', '140kg']],
    [{ isPROnly: true }, ['140kg']],
    [{ isFavoriteOnly: true }, ['305lb']],
    [{ isBackedUpOnly: true }, ['315lb']],
    [{ tagIds: [squat.id, deadlift.id] }, ['315lb', '305lb', '140kg']],
    [{ repRange: { minReps: 3, maxReps: 8 } }, ['305lb', '140kg']],
    [{ dateRange: { startDate: '2026-03-02', endDate: '2026-03-03' } }, ['315lb', '305lb']],
    [{ text: 'squat', isFavoriteOnly: true }, ['305lb']],
  ])('%j returns %j', async (filters, expectedIds) => {
    expect(await searchClips(filters)).toEqual(expectedIds);
  });

  test('heaviest first compares across units and ends with unweighted clips', async () => {
    expect(await searchClips({ sort: 'heaviest' })).toEqual([
      '315lb',
      '140kg',
      '305lb',
      'unweighted',
    ]);
  });

  test('offset and limit select a page', async () => {
    expect(
      await listMatchingClipIds(database, DEFAULT_SEARCH_FILTERS, { offset: 1, limit: 2 }),
    ).toEqual(['315lb', '305lb']);
  });

  test('the count applies the filters', async () => {
    expect(await countMatchingClips(database, { ...DEFAULT_SEARCH_FILTERS, text: 'squat' })).toBe(
      2,
    );
  });

  test('used tags are listed by frequency', async () => {
    expect((await listUsedTags(database)).map((tag) => tag.name)).toEqual(['Squat', 'Deadlift']);
  });
});
