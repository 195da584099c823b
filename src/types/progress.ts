import type { Clip } from '@/src/types/library';

/** A tag that has clips. */
export interface Exercise {
  tagId: string;
  name: string;
  clipCount: number;
}

export interface ExerciseSummary extends Exercise {
  latestSessionDate: string;
  /** The heaviest clip, else the one with the most reps, else the first. */
  bestClip: Clip;
}

/** The part of a clip that records and charts are computed from. */
export interface ExerciseSet extends Pick<Clip, 'sessionDate' | 'reps' | 'isPR'> {
  clipId: string;
  weightKg: number | null;
}

/** `oneRepMax` measures sets with a weight, in kilograms; `reps` measures sets without one. */
export type ProgressMetric = 'oneRepMax' | 'reps';

/** The best set of one session. */
export interface ProgressPoint {
  sessionDate: string;
  value: number;
  clipId: string;
  isPR: boolean;
}

export type ProgressSeries = Record<ProgressMetric, ProgressPoint[]>;
