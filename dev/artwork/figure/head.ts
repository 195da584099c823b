import type { Lifter } from './lifters';
import { BLACK, mixColors, type Color } from '../graphics/color';
import { getSmoothstep } from '../graphics/interpolation';
import { createLoft, createSphere, type Mesh, type Model } from '../graphics/mesh';
import {
  createTransform,
  transformPoint,
  translateTransform,
  type Transform,
  type Vector,
} from '../graphics/vector';

const EYE: Color = 0x1d1418;
const SCLERA: Color = 0xf6ece4;
const LIPS: Color = 0x8e2a30;

const NOSE = createLoft(
  [
    [-0.022, 0.02, 0.01, 0.014],
    [0.008, 0.003, 0.01, 0.006],
  ],
  { capRatio: 0.6 },
);
const EAR = createLoft([
  [-0.012, 0.009, 0.009, 0.008],
  [0.01, 0.013, 0.016, 0.01],
]);
const HAIR_CROWN = createLoft(
  [
    [0.055, 0.085, 0.11, 0.083],
    [0.088, 0.084, 0.096, 0.075],
  ],
  { capRatio: 0.58 },
);
const HAIR_LOCK = createLoft([
  [-0.075, -0.008, 0.036, 0.02],
  [0, 0.022, 0.028, 0.028],
  [0.055, 0.026, 0.03, 0.026],
  [0.082, 0.016, 0.018, 0.016],
]);
const CURL = createSphere(0.024);
const BUN = createSphere(0.058);
const HAIR_TIE = createSphere(0.026);
const PONYTAIL = createLoft([
  [0, 0.022, 0.022, 0.02],
  [0.06, 0.07, 0.002, 0.035],
  [0.15, 0.068, -0.012, 0.028],
  [0.27, 0.028, -0.02, 0.005],
]);
const CURL_COUNT = 60;
const GOLDEN_ANGLE = 2.39996;

function getFaceColor({ skin, hair, hasBeard }: Lifter, x: number, y: number, z: number): Color {
  const hairline =
    -0.06 + 0.065 * getSmoothstep(-0.05, -0.01, x) + 0.064 * getSmoothstep(0.015, 0.06, x);
  if (y > hairline) return hair;
  if (x > 0.05) {
    const eyeOffset = Math.abs(z) - 0.035;
    if (
      Math.abs(eyeOffset) < 0.02 &&
      Math.abs(y - 0.029 - 0.05 * eyeOffset + 9 * eyeOffset ** 2) < 0.0036
    )
      return mixColors(hair, BLACK, 0.3);
    if (Math.hypot(eyeOffset / 0.016, (y - 0.009) / 0.007) < 1)
      return Math.abs(eyeOffset) < 0.007 || y > 0.0115 ? EYE : SCLERA;
    if (Math.hypot(z / 0.023, (y + 0.053 - 7 * z * z) / 0.006) < 1)
      return mixColors(skin, LIPS, 0.55);
  }
  const beardLine = -0.038 + 0.055 * getSmoothstep(0.055, 0.01, x);
  return hasBeard && x > 0 && y < beardLine ? mixColors(skin, hair, 0.85) : skin;
}

function getCurlOffset(index: number): Vector {
  const height = index / CURL_COUNT;
  const radius = Math.sqrt(1 - height ** 2);
  const x = 0.088 * radius * Math.cos(index * GOLDEN_ANGLE);
  return [
    x - 0.01,
    0.06 + 0.062 * height + 0.28 * x,
    0.068 * radius * Math.sin(index * GOLDEN_ANGLE),
  ];
}

function createHair({ hair, hairStyle, top }: Lifter, head: Transform, sway: number): Model[] {
  const attachMesh = (mesh: Mesh, offset: Vector, material = hair): Model => ({
    mesh,
    transform: translateTransform(head, offset),
    material,
  });
  switch (hairStyle) {
    case 'quiff':
      return [-0.046, -0.016, 0.016, 0.046].map((z) => ({
        mesh: HAIR_LOCK,
        transform: createTransform(
          transformPoint(head, [0.008 - Math.abs(z) * 0.3, 0.115 - Math.abs(z) * 0.35, z]),
          head.front,
          head.axis,
        ),
        material: hair,
      }));
    case 'curls':
      return Array.from({ length: CURL_COUNT }, (_, index) =>
        attachMesh(CURL, getCurlOffset(index)),
      );
    case 'bun':
      return [attachMesh(BUN, [-0.075, 0.145, 0])];
    case 'ponytail': {
      const root: Vector = [-0.108, 0.085, 0];
      const transform = createTransform(
        transformPoint(head, root),
        [-0.4 - sway, -1, 0.25],
        [-1, 0, 0.3],
      );
      return [attachMesh(HAIR_TIE, root, top), { mesh: PONYTAIL, transform, material: hair }];
    }
  }
}

export function createHead(lifter: Lifter, head: Transform, hairSway: number): Model[] {
  const flushedSkin = mixColors(lifter.skin, LIPS, 0.08);
  return [
    {
      mesh: lifter.physique.skull,
      transform: head,
      material: (x, y, z) => getFaceColor(lifter, x, y, z),
    },
    { mesh: NOSE, transform: translateTransform(head, [0.092, 0, 0]), material: flushedSkin },
    ...[-0.078, 0.078].map((z) => ({
      mesh: EAR,
      transform: translateTransform(head, [-0.008, -0.006, z]),
      material: flushedSkin,
    })),
    { mesh: HAIR_CROWN, transform: head, material: lifter.hair },
    ...createHair(lifter, head, hairSway),
  ];
}
