import { randomUUID } from 'node:crypto';

import { createSharedClip } from '@/e2e/support/friends';
import { createUser, type TestUser } from '@/e2e/support/users';
import { unwrapResponse } from '@/src/api/client';
import { BUILT_IN_TAGS } from '@/src/utils/builtInTags';

export function createText(length: number) {
  return ''.padEnd(length, 'Belt, sleeves and wraps. The third rep drifted forward. ');
}

/** Each text has the maximum length that its field allows. */
export const LONGEST = {
  displayName: 'Maximiliana Wolfeschlegelstein',
  tagName: 'Wide-grip paused Zercher squat',
  collectionName: 'Road to the national championships final',
  goal: createText(200),
  note: createText(300),
  reportText: createText(500),
};

export function createLongestUser() {
  return createUser({
    displayName: LONGEST.displayName,
    goals: LONGEST.goal,
    styles: ['powerlifting', 'olympicLifting', 'bodybuilding', 'crossfit'],
  });
}

/** Creates a shared PR clip, its custom tag and a private collection that contains it. */
export async function createLongestContent(owner: TestUser) {
  const [tagId, collectionId] = [randomUUID(), randomUUID()];
  unwrapResponse(
    await owner.api.PUT('/tags/{id}', {
      params: { path: { id: tagId } },
      body: { name: LONGEST.tagName },
    }),
  );
  const clipId = await createSharedClip(owner, {
    tagIds: [tagId, BUILT_IN_TAGS.overheadPress.id, BUILT_IN_TAGS.cleanAndJerk.id],
    weight: 1888.88,
    weightUnit: 'kg',
    reps: 888,
    note: LONGEST.note,
    isPR: true,
  });
  unwrapResponse(
    await owner.api.PUT('/collections/{id}', {
      params: { path: { id: collectionId } },
      body: { name: LONGEST.collectionName, kind: 'transformation', clipIds: [clipId] },
    }),
  );
  return { clipId, collectionId };
}
