import { createPlate, PLATE_COLORS, STEEL } from './barbell';
import type { Palette } from './palettes';
import { BLACK, mixColors, type Color } from '../graphics/color';
import { createBox, createCylinder, createLathe, createSphere, type Model } from '../graphics/mesh';
import { createTransform, FORWARD, UP, type Vector } from '../graphics/vector';

export const PULL_UP_BAR_HEIGHT = 2.2;

const POWDER_COAT: Color = 0x363b4c;
const LATERAL: Vector = [0, 0, 1];
const DUMBBELL = createLathe(
  [
    [-0.17, 0.075],
    [-0.07, 0.075],
    [-0.07, 0.018],
    [0.07, 0.018],
    [0.07, 0.075],
    [0.17, 0.075],
  ],
  16,
);

function createBlock(base: Vector, size: Vector, material: Model['material']): Model {
  return { mesh: createBox(size), transform: createTransform(base), material };
}

function createUpright(base: Vector, height: number, color: Color): Model {
  return createBlock(base, [0.065, height, 0.065], (x, y, z) => {
    const isHole = Math.hypot(Math.min(Math.abs(x), Math.abs(z)), (y % 0.09) - 0.045) < 0.011;
    return isHole ? mixColors(color, BLACK, 0.7) : color;
  });
}

export function createBench(): Model[] {
  return [
    createBlock([-0.08, 0.37, 0], [1.16, 0.07, 0.29], 0x4a5068),
    ...[-0.52, 0.36].flatMap((x) => [
      createBlock([x, 0, 0], [0.06, 0.37, 0.06], STEEL),
      createBlock([x, 0, 0], [0.07, 0.04, 0.38], STEEL),
    ]),
    ...[-0.49, 0.49].flatMap((z) => [
      createUpright([-0.5, 0, z], 1.2, POWDER_COAT),
      createBlock([-0.44, 0.98, z], [0.1, 0.03, 0.05], STEEL),
      createBlock([-0.5, 0, z], [0.45, 0.05, 0.07], POWDER_COAT),
    ]),
  ];
}

export function createPullUpStation(): Model[] {
  return [
    {
      mesh: createCylinder(-0.72, 0.72, 0.017),
      transform: createTransform([0, PULL_UP_BAR_HEIGHT, 0], LATERAL),
      material: STEEL,
    },
    ...[-0.72, 0.72].flatMap((z) => [
      createUpright([0, 0, z], PULL_UP_BAR_HEIGHT + 0.1, POWDER_COAT),
      createBlock([0, 0, z], [0.7, 0.06, 0.075], POWDER_COAT),
    ]),
  ];
}

function createPowerRack(color: Color): Model[] {
  return [-1.75, -0.75].flatMap((z) => [
    createUpright([-3.5, 0, z], 2.3, color),
    createUpright([-2.7, 0, z], 2.3, color),
    createBlock([-3.1, 2.24, z], [0.8, 0.06, 0.06], color),
    createBlock([-3.1, 0.7, z], [0.8, 0.05, 0.05], color),
    createBlock([-2.7, 2.2, z / 2 - 0.625], [0.035, 0.035, 0.5], color),
  ]);
}

function createShelves(palette: Palette, color: Color): Model[] {
  const createItem = (x: number, y: number, index: number): Model =>
    palette.storage === 'dumbbells'
      ? {
          mesh: DUMBBELL,
          transform: createTransform([x, y + 0.11, -2.3], LATERAL),
          material: mixColors(color, palette.light, 0.2),
        }
      : {
          mesh: createSphere(0.125),
          transform: createTransform([x, y + 0.16, -2.3]),
          material: mixColors(color, palette.accent, index % 2 ? 0.55 : 0.15),
        };
  return [
    ...[-1.85, -0.35].map((x) => createBlock([x, 0, -2.3], [0.05, 0.8, 0.26], color)),
    ...[0.25, 0.66].flatMap((y) => [
      createBlock([-1.1, y, -2.3], [1.5, 0.035, 0.26], color),
      ...[-1.66, -1.38, -1.1, -0.82, -0.54].map((x, index) => createItem(x, y, index)),
    ]),
  ];
}

/** Colors are mixed with the wall's so that the equipment recedes behind the lifter. */
export function createBackgroundEquipment(palette: Palette): Model[] {
  const color = mixColors(palette.wall, BLACK, 0.5);
  const storedPlates = Object.values(PLATE_COLORS)
    .slice(0, 3)
    .map((plateColor, index) =>
      createPlate(
        createTransform([-3.45, 0.45 + index * 0.6, -1.75], FORWARD, UP),
        mixColors(color, plateColor, 0.08),
        mixColors(color, palette.wall, 0.6),
      ),
    );
  return [...createPowerRack(color), ...createShelves(palette, color), ...storedPlates];
}
