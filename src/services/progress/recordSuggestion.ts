import { round } from 'es-toolkit';

import type { Queryable } from '@/src/db/connection';
import { findPreviousBestClip, type LiftCandidate } from '@/src/db/repositories/progressRepository';
import type { Clip, WeightUnit } from '@/src/types/library';
import { MAX_WEIGHT_DECIMALS } from '@/src/utils/limits';
import { convertToKilograms, convertWeight } from '@/src/utils/weight';

export interface TaggedLift extends LiftCandidate {
  tagIds: string[];
  weightUnit: WeightUnit;
}

export interface RecordSuggestion {
  lift: TaggedLift;
  previousBestClip: Clip;
  /** In the lift's `weightUnit`, or in reps for a lift without a weight. Always positive. */
  margin: number;
}

function computeMargin(lift: TaggedLift, { weight, weightUnit, reps }: Clip): number {
  if (lift.weight === null || weight === null || weightUnit === null)
    return lift.reps - (reps ?? 0);
  // The displayed conversion is rounded, and must not turn a lighter lift into a record.
  if (convertToKilograms(lift.weight, lift.weightUnit) <= convertToKilograms(weight, weightUnit)) {
    return 0;
  }
  return round(
    lift.weight - convertWeight(weight, weightUnit, lift.weightUnit),
    MAX_WEIGHT_DECIMALS,
  );
}

/** Returns a suggestion if the lift beats the previous best of any of its exercises. */
export async function findRecordSuggestion(
  queryable: Queryable,
  lift: TaggedLift,
): Promise<RecordSuggestion | null> {
  for (const tagId of lift.tagIds) {
    const previousBestClip = await findPreviousBestClip(queryable, tagId, lift);
    if (!previousBestClip) continue;
    const margin = computeMargin(lift, previousBestClip);
    if (margin > 0) return { lift, previousBestClip, margin };
  }
  return null;
}
