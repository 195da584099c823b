import { insertTestClips } from '@/src/db/__tests__/support/clipFactory';
import { createTestDatabase } from '@/src/db/__tests__/support/testDatabase';
import { BUILT_IN_TAGS } from '@/src/utils/builtInTags';

export const SQUAT_ID = BUILT_IN_TAGS.squat.id;

/** Creates a library of squats in kilograms, unless a lift overrides its tags or unit. */
export async function createLiftDatabase(lifts) {
  const database = await createTestDatabase();
  await insertTestClips(
    database,
    lifts.map((lift) => ({ tagIds: [SQUAT_ID], weightUnit: lift.weight ? 'kg' : null, ...lift })),
  );
  return database;
}
