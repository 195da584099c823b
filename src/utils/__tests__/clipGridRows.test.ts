import { buildClipGridRows, findSessionRowIndex } from '@/src/utils/clipGridRows';
import { DEFAULT_SEARCH_FILTERS } from '@/src/utils/searchFilters';

function buildSection(sessionDate: string, clipCount: number) {
  return { source: { kind: 'session', sessionDate } as const, clipCount };
}

const twoSessionRows = buildClipGridRows([
  buildSection('2026-03-14', 4),
  buildSection('2026-03-10', 1),
]);

test('each session has a header, then rows of up to three tiles', () => {
  expect(twoSessionRows).toMatchObject([
    { type: 'sessionHeader', sessionDate: '2026-03-14', clipCount: 4 },
    { type: 'tiles', startIndex: 0, tileCount: 3 },
    { type: 'tiles', startIndex: 3, tileCount: 1 },
    { type: 'sessionHeader', sessionDate: '2026-03-10', clipCount: 1 },
    { type: 'tiles', startIndex: 0, tileCount: 1 },
  ]);
});

test('a long session continues on a second page without a second header', () => {
  expect(buildClipGridRows([buildSection('2026-03-14', 32)]).slice(-2)).toMatchObject([
    { page: { offset: 0 }, startIndex: 27, tileCount: 3 },
    { page: { offset: 30 }, startIndex: 0, tileCount: 2 },
  ]);
});

test("a row preloads the next session's page", () => {
  expect(twoSessionRows[1]).toMatchObject({
    adjacentPages: [{ source: { sessionDate: '2026-03-10' }, offset: 0 }],
  });
});

test('search results have no header', () => {
  const rows = buildClipGridRows([
    { source: { kind: 'search', filters: DEFAULT_SEARCH_FILTERS }, clipCount: 4 },
  ]);
  expect(rows.map((row) => row.type)).toEqual(['tiles', 'tiles']);
});

test.each([
  ['its header', '2026-03-10', 3],
  ['the next older session', '2026-03-12', 3],
  ['the last row', '2020-01-01', 4],
])('findSessionRowIndex returns %s for %s', (_description, sessionDate, expected) => {
  expect(findSessionRowIndex(twoSessionRows, sessionDate)).toBe(expected);
});
