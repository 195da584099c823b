import { computeSessionDate } from '@/src/utils/sessionDate';
import { addMinutes, parseISO, subDays } from 'date-fns';

import type { FakeAsset } from '@/dev/fakes/phoneState';
import type { MediaCatalog, MediaFile } from '@/dev/photo-library-server/mediaFile';

interface SampleWorkout {
  daysAgo: number;
  startTime: string;
  /** One sample name per set. */
  sets: string[];
}

const REST_MINUTES = 4;

function repeatSet(sampleName: string, setCount: number): string[] {
  return Array(setCount).fill(sampleName);
}

const SAMPLE_WORKOUTS: SampleWorkout[] = [
  { daysAgo: 0, startTime: '07:10', sets: ['squat', 'bench-press', 'row', 'pull-up', 'deadlift'] },
  {
    daysAgo: 2,
    startTime: '18:05',
    sets: [...repeatSet('squat', 4), ...repeatSet('bench-press', 4), ...repeatSet('deadlift', 4)],
  },
  { daysAgo: 4, startTime: '17:40', sets: ['snatch', 'clean', 'clean-and-jerk'] },
  { daysAgo: 7, startTime: '18:20', sets: ['deadlift', 'row', 'pull-up'] },
  { daysAgo: 9, startTime: '10:30', sets: ['squat-2', 'overhead-press', 'bench-press'] },
];

export function findSample({ samples }: MediaCatalog, sampleName: string): MediaFile {
  const sample = samples.find(({ fileName }) => fileName === `${sampleName}.mp4`);
  if (!sample) throw new Error(`dev/samples has no file for sampleName=${sampleName}`);
  return sample;
}

export function createFileAsset(file: MediaFile): FakeAsset {
  return { id: `file-${file.id}`, file, recordedAtMs: file.recordedAtMs, isInCloud: false };
}

/** Returns the samples, dated as recent workouts, and the videos of the configured directory. */
export function createDefaultAssets(catalog: MediaCatalog): FakeAsset[] {
  const today = computeSessionDate(new Date());
  const sampleAssets = SAMPLE_WORKOUTS.flatMap(({ daysAgo, startTime, sets }) => {
    const startedAt = subDays(parseISO(`${today}T${startTime}`), daysAgo);
    return sets.map((sampleName, index) => ({
      id: `sample-${daysAgo}-${index}`,
      file: findSample(catalog, sampleName),
      recordedAtMs: addMinutes(startedAt, index * REST_MINUTES).getTime(),
      isInCloud: false,
    }));
  });
  return [...sampleAssets, ...catalog.directoryFiles.map(createFileAsset)];
}
