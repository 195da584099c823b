import { insertTestClip, insertTestClips } from '@/src/db/__tests__/support/clipFactory';
import { createTestDatabase } from '@/src/db/__tests__/support/testDatabase';
import { findComparableClipId } from '@/src/db/repositories/playerRepository';
import type { NewClip } from '@/src/types/library';
import { BUILT_IN_TAGS } from '@/src/utils/builtInTags';

const squatTriple = { tagIds: [BUILT_IN_TAGS.squat.id], reps: 3 };

/** Returns the id of the candidate chosen for a portrait squat triple on 2026-06-01. */
async function findAmong(candidates: Partial<NewClip>[]) {
  const database = await createTestDatabase();
  await insertTestClips(
    database,
    candidates.map((candidate) => ({ ...squatTriple, ...candidate })),
  );
  const clip = await insertTestClip(database, { ...squatTriple, sessionDate: '2026-06-01' });
  return findComparableClipId(database, clip);
}

describe('findComparableClipId', () => {
  const marchClip = { id: 'march', sessionDate: '2026-03-01' };
  const januaryClip = { id: 'january', sessionDate: '2026-01-01' };

  it('picks the oldest of equally comparable clips', async () => {
    expect(await findAmong([marchClip, januaryClip])).toBe('january');
  });

  it('prefers the same rep count', async () => {
    expect(await findAmong([marchClip, { ...januaryClip, reps: 8 }])).toBe('march');
  });

  it('prefers the same orientation', async () => {
    expect(await findAmong([marchClip, { ...januaryClip, width: 1920, height: 1080 }])).toBe(
      'march',
    );
  });

  it('prefers an earlier session to an earlier set of the same session', async () => {
    const warmUpClip = { sessionDate: '2026-06-01', recordedAt: '2026-06-01T08:00:00.000Z' };
    expect(await findAmong([warmUpClip, { ...marchClip, reps: 8 }])).toBe('march');
  });

  it.each<[string, Partial<NewClip>]>([
    ['a later clip', { sessionDate: '2026-07-01' }],
    ['another exercise', { ...marchClip, tagIds: [BUILT_IN_TAGS.deadlift.id] }],
    ['a clip without a video', { ...marchClip, localAvailability: 'missing' }],
  ])('does not pick %s', async (_name, candidate) => {
    expect(await findAmong([candidate])).toBeNull();
  });
});
