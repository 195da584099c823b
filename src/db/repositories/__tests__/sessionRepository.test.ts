import { insertTestClips } from '@/src/db/__tests__/support/clipFactory';
import { createTestDatabase } from '@/src/db/__tests__/support/testDatabase';
import type { Database } from '@/src/db/connection';
import { listPageClips } from '@/src/db/repositories/clipPageRepository';
import {
  FIRST_SESSION_CURSOR,
  getDayMarks,
  listRecentSessions,
  listSessionSizes,
  summarizeSession,
} from '@/src/db/repositories/sessionRepository';
import { BUILT_IN_TAGS } from '@/src/utils/builtInTags';

const { squat, row } = BUILT_IN_TAGS;

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
  await insertTestClips(database, [
    { id: 'third', sessionDate: '2026-03-31', recordedAt: '2026-03-31T18:20:00.000Z' },
    {
      id: 'first',
      sessionDate: '2026-03-31',
      recordedAt: '2026-03-31T18:00:00.000Z',
      tagIds: [squat.id],
    },
    {
      id: 'second',
      sessionDate: '2026-03-31',
      recordedAt: '2026-03-31T18:10:00.000Z',
      tagIds: [squat.id, row.id],
      isPR: true,
    },
    { id: 'march-1', sessionDate: '2026-03-01' },
    { id: 'february-28', sessionDate: '2026-02-28' },
    { id: 'oldest', sessionDate: '2019-06-05' },
  ]);
});

describe('listSessionSizes', () => {
  test('starts with the newest sessions', async () => {
    expect(await listSessionSizes(database, FIRST_SESSION_CURSOR, 2)).toEqual([
      { sessionDate: '2026-03-31', clipCount: 3 },
      { sessionDate: '2026-03-01', clipCount: 1 },
    ]);
  });

  test('extends past the cursor by the requested count', async () => {
    const sessions = await listSessionSizes(database, '2026-03-01', 1);
    expect(sessions.map((session) => session.sessionDate)).toEqual([
      '2026-03-31',
      '2026-03-01',
      '2026-02-28',
    ]);
  });

  test('reads the session index in order, without sorting the library', async () => {
    const getAll = jest.spyOn(database, 'getAll');
    await listSessionSizes(database, FIRST_SESSION_CURSOR, 2);
    const [sql, parameters] = getAll.mock.calls[0];

    const plan = await database.getAll<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, parameters);

    expect(plan.map((step) => step.detail)).toEqual([
      'SCALAR SUBQUERY 1',
      'SEARCH clips USING COVERING INDEX clips_by_session (session_date>?)',
      'SCAN clips USING COVERING INDEX clips_by_session',
    ]);
  });
});

test('a page of a session is in recording order', async () => {
  const clips = await listPageClips(database, {
    source: { kind: 'session', sessionDate: '2026-03-31' },
    offset: 1,
    limit: 30,
  });
  expect(clips.map((clip) => clip.id)).toEqual(['second', 'third']);
});

test('a session summary lists each tag once, in order of first use', async () => {
  const { tags } = await summarizeSession(database, '2026-03-31');
  expect(tags).toEqual([{ name: 'Squat' }, { name: 'Row' }]);
});

test('a session summary lists the untagged clips', async () => {
  const { untaggedClipIds } = await summarizeSession(database, '2026-03-31');
  expect(untaggedClipIds).toEqual(['third']);
});

test('a recent session has its PR clip as the cover', async () => {
  expect(await listRecentSessions(database, 2)).toMatchObject([
    { sessionDate: '2026-03-31', clipCount: 3, coverClip: { id: 'second' } },
    { sessionDate: '2026-03-01', clipCount: 1, coverClip: { id: 'march-1' } },
  ]);
});

test('day marks cover the first to the last day of the month', async () => {
  expect(await getDayMarks(database, '2026-03')).toEqual({
    '2026-03-01': 'trainingDay',
    '2026-03-31': 'personalRecordDay',
  });
});
