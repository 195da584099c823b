import { BLACK, mixColors, type Color } from '../graphics/color';
import { createCylinder, createLathe, type Model } from '../graphics/mesh';
import {
  createTransform,
  translateTransform,
  type Transform,
  type Vector,
} from '../graphics/vector';

export const PLATE_RADIUS = 0.225;
export const PLATE_COLORS = { 25: 0xe8343c, 20: 0x2478ee, 15: 0xffc629, 10: 0x25b563 };
export const STEEL: Color = 0xc9d1de;

export type PlateWeightKg = keyof typeof PLATE_COLORS;

const SLEEVE_START = 0.58;
const PLATE_SPACING = 0.054;
const SHAFT = createCylinder(0, SLEEVE_START, 0.015);
const SLEEVE = createLathe(
  [
    [-0.025, 0.038],
    [0, 0.038],
    [0, 0.024],
    [0.25, 0.024],
  ],
  20,
);
const COLLAR = createCylinder(0, 0.035, 0.043);
const PLATE = createLathe([
  [0, 0.07],
  [0.01, 0.076],
  [0.01, 0.182],
  [0, 0.194],
  [0, 0.218],
  [0.007, PLATE_RADIUS],
  [0.041, PLATE_RADIUS],
  [0.048, 0.218],
  [0.048, 0.194],
  [0.038, 0.182],
  [0.038, 0.076],
  [0.048, 0.07],
]);

function getPlateColor(color: Color, hubColor: Color, x: number, z: number): Color {
  const radius = Math.sqrt(x * x + z * z);
  if (radius < 0.074) return hubColor;
  const isStripe = Math.abs(radius - 0.135) < 0.007 && Math.abs(z + 0.3 * x) > 0.085;
  if (isStripe) return mixColors(color, hubColor, 0.9);
  return radius < 0.184 ? mixColors(color, BLACK, 0.08) : color;
}

export function createPlate(transform: Transform, color: Color, hubColor: Color): Model {
  return { mesh: PLATE, transform, material: (x, _, z) => getPlateColor(color, hubColor, x, z) };
}

/** `plates` lists one side's load, from the innermost plate outward. */
export function createBarbell(center: Vector, plates: readonly PlateWeightKg[]): Model[] {
  return [1, -1].flatMap((side) => {
    const half = createTransform(center, [0, 0, side]);
    const getSlot = (index: number): Transform =>
      translateTransform(half, [0, SLEEVE_START + index * PLATE_SPACING, 0]);
    return [
      { mesh: SHAFT, transform: half, material: STEEL },
      { mesh: SLEEVE, transform: getSlot(0), material: STEEL },
      { mesh: COLLAR, transform: getSlot(plates.length), material: 0x2a2d38 },
      ...plates.map((weightKg, index) =>
        createPlate(getSlot(index), PLATE_COLORS[weightKg], STEEL),
      ),
    ];
  });
}
