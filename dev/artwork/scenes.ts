import { LIFTERS, type Lifter } from './figure/lifters';
import type { Camera } from './graphics/camera';
import type { Model } from './graphics/mesh';
import type { PlateWeightKg } from './gym/barbell';
import { createBench, createPullUpStation } from './gym/equipment';
import { PALETTES, type Palette } from './gym/palettes';
import { CLEAN, CLEAN_AND_JERK, SNATCH } from './motion/olympicLifts';
import {
  BENCH_PRESS,
  DEADLIFT,
  HEAVY_SQUAT,
  LIGHT_SQUAT,
  OVERHEAD_PRESS,
  PULL_UP,
  ROW,
} from './motion/strengthLifts';
import type { Timeline } from './motion/timeline';

export type Scene = {
  name: string;
  exercise: string;
  /** Thumbnails come from the midpoint, so each timeline is mid-lift there. */
  timeline: Timeline;
  lifter: Lifter;
  palette: Palette;
  camera: Camera;
  /** Omitted for a lift without a barbell. */
  plates?: PlateWeightKg[];
  equipment?: Model[];
  isMirrored?: boolean;
};

const STANDING_CAMERA: Camera = { eyeHeight: 1.2, center: [-0.05, 0.84], viewWidth: 1.68 };
const OVERHEAD_CAMERA: Camera = { eyeHeight: 1.3, center: [-0.04, 1.12], viewWidth: 1.95 };
const BENCH_CAMERA: Camera = { eyeHeight: 2.1, center: [-0.02, 0.66], viewWidth: 1.98 };
const PULL_UP_CAMERA: Camera = { eyeHeight: 1.5, center: [-0.04, 1.46], viewWidth: 1.85 };

export const SCENES: Scene[] = [
  {
    name: 'squat',
    exercise: 'Squat',
    timeline: HEAVY_SQUAT,
    lifter: LIFTERS.heavySquat,
    palette: PALETTES.cobalt,
    camera: STANDING_CAMERA,
    plates: [25, 25, 25],
  },
  {
    name: 'squat-2',
    exercise: 'Squat',
    timeline: LIGHT_SQUAT,
    lifter: LIFTERS.lightSquat,
    palette: PALETTES.sandstone,
    camera: STANDING_CAMERA,
    plates: [15, 10],
  },
  {
    name: 'deadlift',
    exercise: 'Deadlift',
    timeline: DEADLIFT,
    lifter: LIFTERS.deadlift,
    palette: PALETTES.ember,
    camera: STANDING_CAMERA,
    plates: [20, 20, 20],
  },
  {
    name: 'bench-press',
    exercise: 'Bench press',
    timeline: BENCH_PRESS,
    lifter: LIFTERS.benchPress,
    palette: PALETTES.violet,
    camera: BENCH_CAMERA,
    plates: [25],
    equipment: createBench(),
    isMirrored: true,
  },
  {
    name: 'overhead-press',
    exercise: 'Overhead press',
    timeline: OVERHEAD_PRESS,
    lifter: LIFTERS.overheadPress,
    palette: PALETTES.forest,
    camera: OVERHEAD_CAMERA,
    plates: [25],
    isMirrored: true,
  },
  {
    name: 'clean',
    exercise: 'Clean',
    timeline: CLEAN,
    lifter: LIFTERS.clean,
    palette: PALETTES.crimson,
    camera: STANDING_CAMERA,
    plates: [20, 15],
    isMirrored: true,
  },
  {
    name: 'snatch',
    exercise: 'Snatch',
    timeline: SNATCH,
    lifter: LIFTERS.snatch,
    palette: PALETTES.teal,
    camera: { ...OVERHEAD_CAMERA, center: [-0.04, 1.08] },
    plates: [15],
  },
  {
    name: 'clean-and-jerk',
    exercise: 'Clean and jerk',
    timeline: CLEAN_AND_JERK,
    lifter: LIFTERS.cleanAndJerk,
    palette: PALETTES.graphite,
    camera: OVERHEAD_CAMERA,
    plates: [25, 25],
  },
  {
    name: 'pull-up',
    exercise: 'Pull-up',
    timeline: PULL_UP,
    lifter: LIFTERS.pullUp,
    palette: PALETTES.rose,
    camera: PULL_UP_CAMERA,
    equipment: createPullUpStation(),
  },
  {
    name: 'row',
    exercise: 'Row',
    timeline: ROW,
    lifter: LIFTERS.row,
    palette: PALETTES.ochre,
    camera: STANDING_CAMERA,
    plates: [20, 10],
    isMirrored: true,
  },
];
