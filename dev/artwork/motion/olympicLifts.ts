import { alignToBar, BAR_AT_KNEES, BAR_ON_FLOOR, FRONT_RACK, OVERHEAD, STANDING } from './poses';
import type { Timeline } from './timeline';
import type { Pose } from '../figure/rig';
import { PLATE_RADIUS } from '../gym/barbell';

const CLEAN_GRIP = STANDING.gripHalfWidth;
const SNATCH_GRIP = 0.48;

/** From the setup to the top of the pull, which is 1.05 s after `liftOffSec`. */
function createPull(liftOffSec: number, gripHalfWidth: number): Timeline {
  const start = { ...BAR_ON_FLOOR, gripHalfWidth, torsoPitch: 52, headPitch: 6, barX: 0.11 };
  const extension = {
    ...STANDING,
    gripHalfWidth,
    shoulderX: -0.06,
    hipY: 1,
    torsoPitch: -10,
    headPitch: -8,
    shrug: 0.04,
    barX: 0.14,
    barReach: -0.94,
    elbowAngle: -130,
    elbowFlare: 1,
    heelAngle: 26,
  };
  return [
    [0, alignToBar({ ...start, torsoPitch: 74, headPitch: 45 }, PLATE_RADIUS)],
    [liftOffSec - 0.2, alignToBar(start, PLATE_RADIUS)],
    [liftOffSec, alignToBar(start, PLATE_RADIUS)],
    [liftOffSec + 0.55, { ...BAR_AT_KNEES, gripHalfWidth, hipY: 0.79, barX: 0.1 }],
    [liftOffSec + 0.87, extension],
    [
      liftOffSec + 1.05,
      {
        ...extension,
        hipY: 0.82,
        torsoPitch: -2,
        barReach: -0.25,
        elbowAngle: -90,
        elbowFlare: 2,
        footY: 0.025,
        heelAngle: 12,
        stanceHalfWidth: 0.17,
      },
    ],
  ];
}

const RACK_STANDING: Pose = { ...FRONT_RACK, stanceHalfWidth: 0.2 };
const RACK_CATCH: Pose = {
  ...RACK_STANDING,
  shoulderX: -0.02,
  hipY: 0.62,
  torsoPitch: 17,
  barX: 0.075,
  elbowAngle: 100,
};
const RACK_BOTTOM: Pose = { ...RACK_CATCH, hipY: 0.38 };

export const CLEAN: Timeline = [
  ...createPull(1, CLEAN_GRIP),
  [2.27, RACK_CATCH],
  [2.65, RACK_BOTTOM],
  [3.4, { ...RACK_CATCH, torsoPitch: 22 }],
  [4.2, RACK_STANDING],
  [4.8, { ...RACK_STANDING, headPitch: -2 }],
];

const JERK_SPLIT: Pose = {
  ...OVERHEAD,
  hipY: 0.76,
  footSplit: 0.38,
  footX: -0.06,
  stanceHalfWidth: 0.17,
};
const JERK_FINISH: Pose = { ...OVERHEAD, stanceHalfWidth: 0.17 };

export const CLEAN_AND_JERK: Timeline = [
  ...createPull(0.6, CLEAN_GRIP),
  [1.85, RACK_CATCH],
  [2.1, RACK_BOTTOM],
  [2.4, RACK_CATCH],
  [2.75, RACK_STANDING],
  [2.92, RACK_STANDING],
  [3.25, { ...RACK_STANDING, hipY: 0.81, torsoPitch: 0 }],
  [
    3.47,
    {
      ...RACK_STANDING,
      shoulderX: -0.07,
      hipY: 0.98,
      headPitch: -18,
      barX: 0.07,
      barReach: 0.3,
      heelAngle: 20,
    },
  ],
  [3.59, { ...JERK_SPLIT, hipY: 0.88, barX: 0.04, barReach: 0.72, footSplit: 0.22, footY: 0.04 }],
  [3.73, JERK_SPLIT],
  [4.6, JERK_SPLIT],
  [5.2, { ...JERK_SPLIT, hipY: 0.87, footSplit: 0.28, footX: -0.12, footY: 0.01 }],
  [5.6, { ...JERK_SPLIT, hipY: 0.9, footSplit: 0.19, footX: -0.16 }],
  [6.3, JERK_FINISH],
  [7.5, { ...JERK_FINISH, headPitch: -8 }],
];

const SNATCH_FINISH: Pose = {
  ...OVERHEAD,
  gripHalfWidth: SNATCH_GRIP,
  stanceHalfWidth: 0.22,
  elbowAngle: 0,
};
const SNATCH_BOTTOM: Pose = {
  ...SNATCH_FINISH,
  shoulderX: 0.05,
  hipY: 0.39,
  torsoPitch: 26,
  barX: 0.01,
};

export const SNATCH: Timeline = [
  ...createPull(1.1, SNATCH_GRIP),
  [
    2.28,
    { ...SNATCH_BOTTOM, shoulderX: -0.03, hipY: 0.62, torsoPitch: 10, barX: 0.13, barReach: 0.55 },
  ],
  [2.43, { ...SNATCH_BOTTOM, hipY: 0.49 }],
  [2.75, SNATCH_BOTTOM],
  [3.2, SNATCH_BOTTOM],
  [3.95, { ...SNATCH_BOTTOM, hipY: 0.68 }],
  [4.7, SNATCH_FINISH],
  [5.8, { ...SNATCH_FINISH, headPitch: -8 }],
];
