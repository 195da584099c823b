import type { Clip } from '@/src/types/library';

export interface SessionSize {
  sessionDate: string;
  clipCount: number;
}

export interface SessionSummary {
  /** In the order of their first clip. */
  tags: { name: string }[];
  /** In recording order. */
  clipIds: string[];
  untaggedClipIds: string[];
}

export interface RecentSession extends SessionSize {
  /** A PR clip if the session has one. */
  coverClip: Clip;
}
