import { alignToBar, BAR_AT_KNEES, BAR_ON_FLOOR, FRONT_RACK, OVERHEAD, STANDING } from './poses';
import type { Timeline } from './timeline';
import type { Pose } from '../figure/rig';
import { PLATE_RADIUS } from '../gym/barbell';
import { PULL_UP_BAR_HEIGHT } from '../gym/equipment';

const SQUAT_TOP: Pose = {
  ...STANDING,
  shoulderX: 0.06,
  torsoPitch: 9,
  barX: -0.02,
  barReach: 0.115,
  gripHalfWidth: 0.35,
  elbowAngle: -25,
  elbowFlare: 0.2,
  stanceHalfWidth: 0.2,
};
const SQUAT_MIDDLE: Pose = {
  ...SQUAT_TOP,
  shoulderX: 0.065,
  hipY: 0.7,
  torsoPitch: 32,
  headPitch: 8,
  barX: 0.02,
  barReach: 0.16,
  elbowAngle: -45,
};
const SQUAT_BOTTOM: Pose = { ...SQUAT_MIDDLE, hipY: 0.43, torsoPitch: 35, headPitch: 4 };

export const HEAVY_SQUAT: Timeline = [
  [0, SQUAT_TOP],
  [0.5, { ...SQUAT_TOP, shrug: 0.012, headPitch: -5 }],
  [1, SQUAT_TOP],
  [2, SQUAT_MIDDLE],
  [2.85, SQUAT_BOTTOM],
  [3.5, { ...SQUAT_MIDDLE, hipY: 0.61, torsoPitch: 38 }],
  [4.1, SQUAT_MIDDLE],
  [5, SQUAT_TOP],
  [5.5, { ...SQUAT_TOP, headPitch: -6 }],
  [6, SQUAT_TOP],
];

export const LIGHT_SQUAT: Timeline = [
  [0, SQUAT_TOP],
  [0.4, { ...SQUAT_TOP, headPitch: 8 }],
  [0.8, SQUAT_TOP],
  [1.7, SQUAT_MIDDLE],
  [2.5, { ...SQUAT_BOTTOM, hipY: 0.53, torsoPitch: 41, headPitch: 12 }],
  [3.3, { ...SQUAT_MIDDLE, torsoPitch: 38 }],
  [4.3, SQUAT_TOP],
  [5, SQUAT_TOP],
];

const DEADLIFT_SETUP = alignToBar({ ...BAR_ON_FLOOR, torsoPitch: 78, headPitch: 50 }, PLATE_RADIUS);

export const DEADLIFT: Timeline = [
  [0, DEADLIFT_SETUP],
  [0.8, BAR_ON_FLOOR],
  [1.4, DEADLIFT_SETUP],
  [2.1, BAR_ON_FLOOR],
  [3.2, BAR_AT_KNEES],
  [4.1, STANDING],
  [4.8, STANDING],
  [5.4, BAR_AT_KNEES],
  [5.9, BAR_ON_FLOOR],
  [6.5, DEADLIFT_SETUP],
];

const BENCH_TOP: Pose = {
  ...STANDING,
  shoulderX: -0.2,
  hipY: 0.56,
  torsoPitch: -92,
  headPitch: -78,
  barX: -0.18,
  barReach: 1,
  gripHalfWidth: 0.37,
  elbowAngle: 50,
  elbowFlare: 0.9,
  footX: 0.52,
  stanceHalfWidth: 0.26,
};
const BENCH_BOTTOM: Pose = { ...BENCH_TOP, barX: -0.07, barReach: 0.29 };

export const BENCH_PRESS: Timeline = [
  [0, BENCH_TOP],
  [0.3, BENCH_TOP],
  [1.5, BENCH_BOTTOM],
  [1.9, BENCH_BOTTOM],
  [3, BENCH_TOP],
  [3.2, BENCH_TOP],
  [4.1, BENCH_BOTTOM],
  [4.25, BENCH_BOTTOM],
  [5.3, BENCH_TOP],
  [5.5, BENCH_TOP],
];

const PRESS_START: Pose = { ...FRONT_RACK, barX: 0.09, elbowAngle: 40, elbowFlare: 0.45 };
const PRESS_MIDDLE: Pose = {
  ...PRESS_START,
  shoulderX: -0.07,
  torsoPitch: -9,
  headPitch: -16,
  barX: 0.07,
  barReach: 0.48,
  elbowAngle: 60,
  elbowFlare: 0.7,
};

const PRESS_ABOVE_HEAD: Pose = {
  ...PRESS_MIDDLE,
  headPitch: -10,
  barX: 0.04,
  barReach: 0.7,
  elbowFlare: 1,
};

export const OVERHEAD_PRESS: Timeline = [
  [0, PRESS_START],
  [0.35, { ...PRESS_START, shrug: 0.012 }],
  [0.7, PRESS_START],
  [1.5, PRESS_MIDDLE],
  [2.1, PRESS_ABOVE_HEAD],
  [2.7, OVERHEAD],
  [3.1, OVERHEAD],
  [3.55, PRESS_ABOVE_HEAD],
  [3.75, PRESS_MIDDLE],
  [4.3, PRESS_START],
  [4.5, PRESS_START],
];

const PULL_UP_HANG = alignToBar(
  {
    ...OVERHEAD,
    shoulderX: 0,
    barX: 0,
    gripHalfWidth: 0.35,
    footX: -0.36,
    footY: 0.34,
    footSplit: 0.03,
    stanceHalfWidth: 0.06,
    heelAngle: 85,
  },
  PULL_UP_BAR_HEIGHT,
);
const PULL_UP_TOP = alignToBar(
  {
    ...PULL_UP_HANG,
    shoulderX: -0.16,
    torsoPitch: -14,
    headPitch: -14,
    shrug: -0.01,
    barReach: 0.12,
    elbowAngle: 10,
    elbowFlare: 0.7,
    footX: -0.27,
    footY: 0.9,
  },
  PULL_UP_BAR_HEIGHT,
);
const PULL_UP_MIDDLE = alignToBar(
  { ...PULL_UP_TOP, barReach: 0.58, elbowAngle: 45, elbowFlare: 1, footY: 0.62 },
  PULL_UP_BAR_HEIGHT,
);

export const PULL_UP: Timeline = [
  ...[0, 2.3, 4.6].flatMap((startSec): Timeline => [
    [startSec, PULL_UP_HANG],
    [startSec + 0.55, PULL_UP_MIDDLE],
    [startSec + 1.15, PULL_UP_TOP],
    [startSec + 1.75, PULL_UP_MIDDLE],
  ]),
  [7, PULL_UP_HANG],
];

const ROW_HANG: Pose = {
  ...BAR_AT_KNEES,
  shoulderX: 0.18,
  hipY: 0.86,
  torsoPitch: 58,
  headPitch: 26,
  barX: 0.16,
  elbowAngle: -120,
  elbowFlare: 0.35,
};
const ROW_TOP: Pose = {
  ...ROW_HANG,
  shoulderX: 0.16,
  torsoPitch: 53,
  headPitch: 20,
  shrug: 0.02,
  barX: 0.05,
  barReach: -0.44,
};

export const ROW: Timeline = [
  [0, ROW_HANG],
  [0.55, ROW_TOP],
  [1.35, ROW_HANG],
  [1.95, ROW_TOP],
  [2.7, ROW_HANG],
  [3.3, ROW_TOP],
  [4, ROW_HANG],
];
