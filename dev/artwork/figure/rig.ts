import { clamp } from 'es-toolkit';

import {
  addScaled,
  createPitchedTransform,
  createTransform,
  getCrossProduct,
  getPerpendicular,
  normalizeVector,
  subtractVectors,
  transformPoint,
  type Transform,
  type Vector,
} from '../graphics/vector';

const TORSO_LENGTH = 0.5;

const LEG_LENGTHS = [0.44, 0.43] as const;
const ARM_LENGTHS = [0.3, 0.33] as const;
const SHOULDER_HALF_WIDTH = 0.185;
const HIP_HALF_WIDTH = 0.088;
const ANKLE_HEIGHT = 0.085;
const TOE_DISTANCE = 0.16;

/** Distances are in meters and angles in degrees. */
export type Pose = {
  shoulderX: number;
  hipY: number;
  torsoPitch: number;
  headPitch: number;
  shrug: number;
  barX: number;
  /** Bar height from the shoulders as a ratio of the arms' reach: -1 hangs, 1 is locked out. */
  barReach: number;
  gripHalfWidth: number;
  /** The direction in which the elbows point: 0 is down, 90 forward, -90 backward. */
  elbowAngle: number;
  elbowFlare: number;
  footX: number;
  footY: number;
  footSplit: number;
  stanceHalfWidth: number;
  heelAngle: number;
};

export type Limb = { upper: Transform; lower: Transform; end: Vector };
export type Skeleton = {
  torso: Transform;
  neck: Transform;
  head: Transform;
  arms: Limb[];
  legs: (Limb & { foot: Transform })[];
  bar: Vector;
};

/** Two-bone inverse kinematics. The middle joint, and each bone's front, point toward `pole`. */
function solveLimb(
  root: Vector,
  target: Vector,
  pole: Vector,
  [upperLength, lowerLength]: readonly [number, number],
): Limb {
  const offset = subtractVectors(target, root);
  const direction = normalizeVector(offset);
  const distance = Math.min(Math.hypot(...offset), upperLength + lowerLength);
  const axialDistance = (upperLength ** 2 - lowerLength ** 2 + distance ** 2) / (2 * distance);
  const bendDistance = Math.sqrt(Math.max(0, upperLength ** 2 - axialDistance ** 2));
  const bendDirection = getPerpendicular(direction, pole);
  const joint = addScaled(addScaled(root, direction, axialDistance), bendDirection, bendDistance);
  const hinge = getCrossProduct(bendDirection, direction);
  const createBone = (start: Vector, end: Vector): Transform => {
    const axis = subtractVectors(end, start);
    return createTransform(start, axis, getCrossProduct(axis, hinge));
  };
  return {
    upper: createBone(root, joint),
    lower: createBone(joint, target),
    end: addScaled(root, direction, distance),
  };
}

function solveLeg(pose: Pose, torso: Transform, side: number): Skeleton['legs'][number] {
  // The rear foot of a split stance rests on its toes.
  const heelDegrees = pose.heelAngle + clamp(side * pose.footSplit * 110, 0, 45);
  const heelRadians = (heelDegrees * Math.PI) / 180;
  const sine = Math.sin(heelRadians);
  const cosine = Math.cos(heelRadians);
  const ankle: Vector = [
    pose.footX - side * pose.footSplit + TOE_DISTANCE * (1 - cosine) + ANKLE_HEIGHT * sine,
    pose.footY + ANKLE_HEIGHT * cosine + TOE_DISTANCE * sine,
    side * pose.stanceHalfWidth,
  ];
  const toeOut = side * pose.stanceHalfWidth * 1.7;
  const hip = transformPoint(torso, [0, 0, side * HIP_HALF_WIDTH]);
  const leg = solveLimb(hip, ankle, [1, 0.4, toeOut], LEG_LENGTHS);
  return { ...leg, foot: createTransform(leg.end, [cosine, -sine, toeOut], [sine, cosine, 0]) };
}

/** The vertical distance from shoulders to bar when the elbows are straight. */
function getVerticalReach(pose: Pose): number {
  const armLength = ARM_LENGTHS[0] + ARM_LENGTHS[1];
  return Math.sqrt(
    armLength ** 2 -
      (pose.barX - pose.shoulderX) ** 2 -
      (pose.gripHalfWidth - SHOULDER_HALF_WIDTH) ** 2,
  );
}

export function solveSkeleton(pose: Pose): Skeleton {
  const hipX = pose.shoulderX - TORSO_LENGTH * Math.sin((pose.torsoPitch * Math.PI) / 180);
  const torso = createPitchedTransform([hipX, pose.hipY, 0], pose.torsoPitch);
  const neck = createPitchedTransform(
    transformPoint(torso, [-0.008, 0.545, 0]),
    (pose.torsoPitch + pose.headPitch) / 2 + 6,
  );
  const head = createPitchedTransform(transformPoint(neck, [0.006, 0.152, 0]), pose.headPitch);
  const shoulderY = transformPoint(torso, [0, TORSO_LENGTH, 0])[1] + pose.shrug;
  const barY = shoulderY + pose.barReach * getVerticalReach(pose);
  const elbowRadians = (pose.elbowAngle * Math.PI) / 180;
  const arms = [-1, 1].map((side) =>
    solveLimb(
      [pose.shoulderX, shoulderY, side * SHOULDER_HALF_WIDTH],
      [pose.barX, barY, side * pose.gripHalfWidth],
      [Math.sin(elbowRadians), -Math.cos(elbowRadians), side * pose.elbowFlare],
      ARM_LENGTHS,
    ),
  );
  const legs = [-1, 1].map((side) => solveLeg(pose, torso, side));
  return { torso, neck, head, arms, legs, bar: [pose.barX, barY, 0] };
}
