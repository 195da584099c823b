import { createLoft, type Mesh, type Section } from '../graphics/mesh';
import type { Vector } from '../graphics/vector';

export type Physique = Record<
  'torso' | 'skull' | 'neck' | 'upperArm' | 'forearm' | 'thigh' | 'shin',
  Mesh
>;

/** A Gaussian bulge, mirrored across z = 0. */
type Muscle = { center: Vector; radii: Vector; height: number };

function createBodyPart(sections: Section[], muscles: Muscle[], girth = 1): Mesh {
  const displace = ([x, y, z]: Vector): Vector => {
    const bulge = muscles.reduce((sum, { center, radii, height }) => {
      const distance = Math.hypot(
        (x - center[0]) / radii[0],
        (y - center[1]) / radii[1],
        (Math.abs(z) - center[2]) / radii[2],
      );
      return sum + height * Math.exp(-(distance ** 3));
    }, 0);
    const scale = girth * (1 + bulge / Math.max(Math.hypot(x, z), 0.03));
    return [x * scale, y, z * scale];
  };
  return createLoft(sections, { displace, segmentCount: 32, capRatio: 0.9 * girth });
}

const GLUTES: Muscle = { center: [-0.11, -0.005, 0.07], radii: [0.09, 0.09, 0.07], height: 0.018 };
const ABDOMINALS: Muscle = { center: [0.1, 0.22, 0.035], radii: [0.06, 0.11, 0.03], height: 0.006 };

/** An arm's front is its elbow side and a leg's front is its knee side. */
function createLimbs(armGirth: number, legGirth: number): Omit<Physique, 'torso' | 'skull'> {
  return {
    neck: createBodyPart(
      [
        [-0.01, 0.058, 0.07, 0.072],
        [0.05, 0.054, 0.058, 0.057],
        [0.12, 0.05, 0.058, 0.056],
      ],
      [],
      armGirth,
    ),
    upperArm: createBodyPart(
      [
        [0.005, 0.067, 0.067, 0.068],
        [0.05, 0.069, 0.068, 0.071],
        [0.115, 0.06, 0.052, 0.053],
        [0.19, 0.053, 0.058, 0.05],
        [0.26, 0.042, 0.044, 0.043],
        [0.3, 0.039, 0.036, 0.04],
      ],
      [
        { center: [-0.055, 0.19, 0], radii: [0.04, 0.065, 0.04], height: 0.011 },
        { center: [0.045, 0.15, 0.03], radii: [0.03, 0.06, 0.035], height: 0.008 },
      ],
      armGirth,
    ),
    forearm: createBodyPart(
      [
        [0, 0.04, 0.037, 0.041],
        [0.065, 0.046, 0.052, 0.051],
        [0.16, 0.034, 0.035, 0.039],
        [0.25, 0.024, 0.024, 0.03],
        [0.28, 0.024, 0.024, 0.032],
      ],
      [],
      armGirth,
    ),
    thigh: createBodyPart(
      [
        [0, 0.088, 0.104, 0.09],
        [0.12, 0.103, 0.098, 0.096],
        [0.25, 0.093, 0.082, 0.084],
        [0.37, 0.064, 0.058, 0.062],
        [0.44, 0.054, 0.05, 0.055],
      ],
      [{ center: [0.05, 0.33, 0.05], radii: [0.045, 0.065, 0.035], height: 0.009 }],
      legGirth,
    ),
    shin: createBodyPart(
      [
        [0, 0.054, 0.05, 0.055],
        [0.06, 0.047, 0.056, 0.052],
        [0.15, 0.045, 0.074, 0.059],
        [0.28, 0.035, 0.045, 0.04],
        [0.37, 0.031, 0.033, 0.03],
        [0.43, 0.034, 0.035, 0.032],
      ],
      [{ center: [-0.055, 0.16, 0.035], radii: [0.04, 0.07, 0.035], height: 0.008 }],
      legGirth,
    ),
  };
}

function createSkull(jaw: Section[]): Mesh {
  const cranium: Section[] = [
    [0.01, 0.094, 0.098, 0.08],
    [0.045, 0.096, 0.1, 0.08],
    [0.085, 0.074, 0.082, 0.064],
  ];
  return createLoft([...jaw, ...cranium], { capRatio: 0.4, segmentCount: 32 });
}

export const MALE_PHYSIQUE: Physique = {
  ...createLimbs(1.1, 1.1),
  skull: createSkull([
    [-0.102, 0.092, -0.02, 0.036],
    [-0.076, 0.097, 0.025, 0.064],
    [-0.04, 0.098, 0.07, 0.075],
  ]),
  torso: createBodyPart(
    [
      [-0.01, 0.092, 0.115, 0.16],
      [0.08, 0.098, 0.108, 0.158],
      [0.18, 0.098, 0.085, 0.142],
      [0.3, 0.112, 0.102, 0.168],
      [0.41, 0.118, 0.12, 0.194],
      [0.5, 0.084, 0.105, 0.195],
      [0.55, 0.048, 0.082, 0.14],
      [0.59, 0.02, 0.062, 0.066],
    ],
    [
      GLUTES,
      ABDOMINALS,
      { center: [0.11, 0.415, 0.082], radii: [0.08, 0.066, 0.07], height: 0.018 },
    ],
  ),
};

export const FEMALE_PHYSIQUE: Physique = {
  ...createLimbs(0.87, 1.03),
  skull: createSkull([
    [-0.088, 0.084, -0.036, 0.022],
    [-0.066, 0.093, 0.012, 0.052],
    [-0.03, 0.096, 0.068, 0.074],
  ]),
  torso: createBodyPart(
    [
      [-0.01, 0.086, 0.12, 0.165],
      [0.08, 0.087, 0.108, 0.156],
      [0.21, 0.078, 0.068, 0.116],
      [0.31, 0.094, 0.08, 0.134],
      [0.41, 0.1, 0.096, 0.158],
      [0.495, 0.068, 0.086, 0.178],
      [0.54, 0.04, 0.066, 0.12],
      [0.575, 0.018, 0.05, 0.052],
    ],
    [GLUTES, ABDOMINALS, { center: [0.1, 0.385, 0.058], radii: [0.07, 0.06, 0.066], height: 0.03 }],
  ),
};
