import { solveSkeleton, type Pose } from '../figure/rig';
import { PLATE_RADIUS } from '../gym/barbell';

/** Adjusts `hipY` so that the bar is at `barY`. */
export function alignToBar(pose: Pose, barY: number): Pose {
  return { ...pose, hipY: pose.hipY + barY - solveSkeleton(pose).bar[1] };
}

export const STANDING: Pose = {
  shoulderX: -0.02,
  hipY: 0.948,
  torsoPitch: -2,
  headPitch: 0,
  shrug: 0,
  barX: 0.105,
  barReach: -1,
  gripHalfWidth: 0.28,
  elbowAngle: -90,
  elbowFlare: 0.4,
  footX: -0.03,
  footY: 0,
  footSplit: 0,
  stanceHalfWidth: 0.14,
  heelAngle: 0,
};

export const BAR_ON_FLOOR = alignToBar(
  { ...STANDING, shoulderX: 0.1, torsoPitch: 60, headPitch: 22, barX: 0.085 },
  PLATE_RADIUS,
);

export const BAR_AT_KNEES: Pose = { ...BAR_ON_FLOOR, hipY: 0.83, torsoPitch: 50, headPitch: 14 };

export const FRONT_RACK: Pose = {
  ...STANDING,
  shoulderX: -0.04,
  torsoPitch: -4,
  headPitch: -8,
  barX: 0.045,
  barReach: 0.1,
  elbowAngle: 75,
  elbowFlare: 0.75,
};

export const OVERHEAD: Pose = {
  ...FRONT_RACK,
  shoulderX: 0.01,
  torsoPitch: 2,
  headPitch: 2,
  shrug: 0.035,
  barX: -0.01,
  barReach: 1,
  elbowFlare: 1.6,
};
