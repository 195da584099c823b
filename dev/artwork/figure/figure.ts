import { createHead } from './head';
import type { Lifter } from './lifters';
import {
  getForearmColor,
  getShinColor,
  getThighColor,
  getTorsoColor,
  getUpperArmColor,
} from './outfit';
import type { Skeleton } from './rig';
import { BLACK, mixColors, type Color } from '../graphics/color';
import { createLoft, type Model } from '../graphics/mesh';
import { createTransform } from '../graphics/vector';

const SOLE: Color = 0xf6f4ef;

/** The fist's x axis runs along the bar. */
const FIST = createLoft(
  [
    [-0.05, 0.028, 0.028, 0.022],
    [-0.015, 0.043, 0.043, 0.034],
    [0.012, 0.043, 0.043, 0.035],
  ],
  { capRatio: 0.7 },
);

/** The shoe's y axis runs from heel to toe and its x axis points up; the sole is flattened. */
const SHOE = createLoft(
  [
    [-0.012, 0.022, 0.125, 0.045],
    [0.04, 0.02, 0.125, 0.049],
    [0.11, -0.02, 0.112, 0.054],
    [0.172, -0.036, 0.098, 0.043],
  ],
  { displace: ([x, y, z]) => [Math.max(x, -0.085), y, z] },
);

function getShoeColor({ shoes }: Lifter, x: number, y: number, z: number): Color {
  const isLace = y > 0.04 && y < 0.125 && Math.abs(z) < 0.021 && y % 0.022 < 0.009;
  if (isLace || x < -0.06 - 0.06 * y) return SOLE;
  return y < -0.01 || y > 0.165 ? mixColors(shoes, BLACK, 0.25) : shoes;
}

function getFistColor({ skin }: Lifter, x: number, y: number): Color {
  const isFingerGap = y > -0.008 && Math.abs(x) < 0.03 && (Math.abs(x) + 0.0015) % 0.021 < 0.003;
  return isFingerGap ? mixColors(skin, BLACK, 0.35) : skin;
}

export function createFigure(lifter: Lifter, skeleton: Skeleton, hairSway: number): Model[] {
  const { physique } = lifter;
  const body: Model[] = [
    {
      mesh: physique.torso,
      transform: skeleton.torso,
      material: (x, y, z) => getTorsoColor(lifter, x, y, z),
    },
    { mesh: physique.neck, transform: skeleton.neck, material: lifter.skin },
    ...skeleton.legs.flatMap(({ upper, lower, foot }): Model[] => [
      { mesh: physique.thigh, transform: upper, material: (x, y) => getThighColor(lifter, x, y) },
      { mesh: physique.shin, transform: lower, material: (x, y) => getShinColor(lifter, x, y) },
      { mesh: SHOE, transform: foot, material: (x, y, z) => getShoeColor(lifter, x, y, z) },
    ]),
    ...skeleton.arms.flatMap(({ upper, lower, end }): Model[] => [
      {
        mesh: physique.upperArm,
        transform: upper,
        material: (_, y) => getUpperArmColor(lifter, y),
      },
      { mesh: physique.forearm, transform: lower, material: (_, y) => getForearmColor(lifter, y) },
      {
        mesh: FIST,
        transform: createTransform(end, lower.axis, [0, 0, 1]),
        material: (x, y) => getFistColor(lifter, x, y),
      },
    ]),
  ];
  return [
    ...body.map((model) => ({ ...model, isOrganic: true })),
    ...createHead(lifter, skeleton.head, hairSway),
  ];
}
