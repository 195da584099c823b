import { deleteClips, updateClips } from '@/src/db/repositories/clipRepository';
import { listExerciseSummaries } from '@/src/db/repositories/progressRepository';
import { loadExerciseProgress } from '@/src/services/progress/exerciseProgress';
import { BUILT_IN_TAGS } from '@/src/utils/builtInTags';
import { formatLoad } from '@/src/utils/formatLoad';

import { createLiftDatabase, SQUAT_ID } from './liftFactory';

const CLEAN_ID = BUILT_IN_TAGS.clean.id;
const TIED_TRIPLES = [
  { id: 'april', weight: 140, reps: 3, sessionDate: '2026-04-01' },
  { id: 'march', weight: 140, reps: 3, sessionDate: '2026-03-01' },
];

async function loadProgress(lifts) {
  return loadExerciseProgress(await createLiftDatabase(lifts), SQUAT_ID);
}

async function listRecordIds(database, tagId = SQUAT_ID) {
  return (await loadExerciseProgress(database, tagId)).repRecords.map((clip) => clip.id);
}

describe('records', () => {
  test('a triple of 140 kg beats one of 305 lb and is shown as 308.5 lb', async () => {
    const { repRecords } = await loadProgress([
      { weight: 305, weightUnit: 'lb', reps: 3 },
      { weight: 140, reps: 3 },
    ]);
    expect(repRecords.map((clip) => formatLoad(clip, 'lb'))).toEqual(['308.5 lb × 3']);
  });

  test('each rep count has its own record', async () => {
    const database = await createLiftDatabase([
      { id: 'five', weight: 120, reps: 5 },
      { id: 'single', weight: 150, reps: 1 },
    ]);
    expect(await listRecordIds(database)).toEqual(['single', 'five']);
  });

  test('a tie goes to the earlier lift', async () => {
    expect(await listRecordIds(await createLiftDatabase(TIED_TRIPLES))).toEqual(['march']);
  });

  test('a date override decides which lift is earlier', async () => {
    const database = await createLiftDatabase(TIED_TRIPLES);
    await database.runTransaction((transaction) =>
      updateClips(transaction, ['april'], { sessionDate: '2026-02-01' }),
    );
    expect(await listRecordIds(database)).toEqual(['april']);
  });

  test('a removed clip passes its record on', async () => {
    const database = await createLiftDatabase(TIED_TRIPLES);
    await database.runTransaction((transaction) => deleteClips(transaction, ['march']));
    expect(await listRecordIds(database)).toEqual(['april']);
  });

  test('a clip with two tags counts for both exercises', async () => {
    const database = await createLiftDatabase([
      { id: 'complex', weight: 100, reps: 1, tagIds: [SQUAT_ID, CLEAN_ID] },
    ]);
    expect(await listRecordIds(database, SQUAT_ID)).toEqual(['complex']);
    expect(await listRecordIds(database, CLEAN_ID)).toEqual(['complex']);
  });
});

describe('series', () => {
  test.each([
    [1, [100]],
    [3, [110]],
    [12, [140]],
    [13, []],
  ])('100 kg for %i reps gives the estimates %j', async (reps, expectedValues) => {
    const { series } = await loadProgress([{ weight: 100, reps }]);
    expect(series.oneRepMax.map((point) => Math.round(point.value))).toEqual(expectedValues);
  });

  test("a session's point is its highest estimate, not its heaviest weight", async () => {
    const { series } = await loadProgress([
      { id: 'single', weight: 150, reps: 1 },
      { id: 'five', weight: 140, reps: 5 },
    ]);
    expect(series.oneRepMax.map((point) => point.clipId)).toEqual(['five']);
  });

  test('sets without a weight chart their reps', async () => {
    const { series } = await loadProgress([{ reps: 8 }, { reps: 15 }]);
    expect(series).toMatchObject({ oneRepMax: [], reps: [{ value: 15 }] });
  });
});

describe('transformation', () => {
  test('uses the PRs in date order', async () => {
    const { transformation } = await loadProgress(
      TIED_TRIPLES.map((lift) => ({ ...lift, isPR: true })),
    );
    expect(transformation).toEqual({ source: 'personalRecords', clipIds: ['march', 'april'] });
  });

  test('uses the best clip of each month when there is one PR', async () => {
    const { transformation } = await loadProgress([
      ...TIED_TRIPLES,
      { id: 'late-april', weight: 145, reps: 3, sessionDate: '2026-04-20', isPR: true },
    ]);
    expect(transformation).toEqual({ source: 'monthlyBests', clipIds: ['march', 'late-april'] });
  });
});

test('an exercise summary has the clip count, best lift and latest date', async () => {
  const database = await createLiftDatabase([...TIED_TRIPLES, { sessionDate: '2026-05-01' }]);
  expect(await listExerciseSummaries(database)).toMatchObject([
    { name: 'Squat', clipCount: 3, bestClip: { id: 'march' }, latestSessionDate: '2026-05-01' },
  ]);
});
