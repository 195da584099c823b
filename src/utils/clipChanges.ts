import { difference, intersection, isUndefined, omitBy, pick, uniq } from 'es-toolkit';

import type { Clip, ClipChanges, ClipDetails, ClipMetadata } from '@/src/types/library';
import { computeSessionDate } from '@/src/utils/sessionDate';

type SyncedClip = ClipMetadata & ClipDetails;

/** The fields of a group travel together, so concurrent edits never mix one's weight and another's unit. */
const FIELD_GROUPS: (keyof SyncedClip)[][] = [
  ['fingerprint'],
  ['recordedAt'],
  ['durationSec'],
  ['width', 'height'],
  ['sessionDate'],
  ['isDateEstimated'],
  ['isPR'],
  ['isFavorite'],
  ['liked'],
  ['weight', 'weightUnit'],
  ['reps'],
  ['note'],
  ['trimStartSec', 'trimEndSec'],
];

export const SYNCED_CLIP_FIELDS = FIELD_GROUPS.flat();

/** The details of a clip that the user has not edited. */
export const DEFAULT_CLIP_DETAILS: Omit<ClipDetails, 'sessionDate' | 'isDateEstimated'> = {
  isPR: false,
  isFavorite: false,
  liked: false,
  weight: null,
  weightUnit: null,
  reps: null,
  note: '',
  trimStartSec: null,
  trimEndSec: null,
};

function listChangedFields(before: SyncedClip, after: SyncedClip): (keyof SyncedClip)[] {
  return FIELD_GROUPS.filter((group) =>
    group.some((field) => before[field] !== after[field]),
  ).flat();
}

/** Returns the part of `changes` that differs from `clip`; an empty object if nothing does. */
export function diffClipChanges(clip: Clip, changes: ClipChanges): ClipChanges {
  const editedClip: Clip = { ...clip, ...omitBy(changes, isUndefined) };
  const tagIds = clip.tags.map((tag) => tag.id);
  const requestedTagIds = uniq(changes.addTagIds ?? []);
  const addTagIds = difference(requestedTagIds, tagIds);
  const removeTagIds = difference(
    intersection(tagIds, changes.removeTagIds ?? []),
    requestedTagIds,
  );

  return {
    ...pick(editedClip, listChangedFields(clip, editedClip)),
    ...(addTagIds.length > 0 && { addTagIds }),
    ...(removeTagIds.length > 0 && { removeTagIds }),
  };
}

/** Returns the details that differ from those of a newly imported clip. */
export function getEditedDetails(clip: SyncedClip): Partial<ClipDetails> {
  const importedClip = {
    ...clip,
    ...DEFAULT_CLIP_DETAILS,
    sessionDate: computeSessionDate(new Date(clip.recordedAt)),
  };
  return pick(clip, listChangedFields(importedClip, clip));
}
