import type { ClipTag, TrainingStyle } from '@/src/types/library';

/** The server has the same ids and names. */
export const BUILT_IN_TAGS = {
  squat: { id: '00000000-0000-4000-8000-000000000001', name: 'Squat' },
  deadlift: { id: '00000000-0000-4000-8000-000000000002', name: 'Deadlift' },
  benchPress: { id: '00000000-0000-4000-8000-000000000003', name: 'Bench press' },
  overheadPress: { id: '00000000-0000-4000-8000-000000000004', name: 'Overhead press' },
  clean: { id: '00000000-0000-4000-8000-000000000005', name: 'Clean' },
  snatch: { id: '00000000-0000-4000-8000-000000000006', name: 'Snatch' },
  cleanAndJerk: { id: '00000000-0000-4000-8000-000000000007', name: 'Clean & jerk' },
  pullUp: { id: '00000000-0000-4000-8000-000000000008', name: 'Pull-up' },
  row: { id: '00000000-0000-4000-8000-000000000009', name: 'Row' },
  other: { id: '00000000-0000-4000-8000-000000000010', name: 'Other' },
} satisfies Record<string, ClipTag>;

const TAGS_BY_STYLE: Record<TrainingStyle, (keyof typeof BUILT_IN_TAGS)[]> = {
  powerlifting: ['squat', 'benchPress', 'deadlift'],
  olympicLifting: ['snatch', 'cleanAndJerk', 'clean', 'squat'],
  crossfit: ['clean', 'snatch', 'pullUp', 'cleanAndJerk', 'squat', 'deadlift'],
  bodybuilding: ['benchPress', 'row', 'squat', 'overheadPress', 'pullUp'],
};

/** Returns every built-in tag id, with the main lifts of `styles` first. */
export function rankBuiltInTagIds(styles: readonly TrainingStyle[]): string[] {
  const styleTags = styles
    .flatMap((style) => TAGS_BY_STYLE[style])
    .map((key) => BUILT_IN_TAGS[key]);
  return [...new Set([...styleTags, ...Object.values(BUILT_IN_TAGS)])].map((tag) => tag.id);
}
