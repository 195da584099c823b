import { createCanvas } from '@napi-rs/canvas';

import { FRAME_HEIGHT, FRAME_WIDTH, projectPoint, type Camera } from '../graphics/camera';
import { getClampedItem } from '../graphics/interpolation';
import type { Model } from '../graphics/mesh';
import { transformPoint, type Vector } from '../graphics/vector';

const OPACITY = 0.5;
/** Only the rows below `MASK_TOP` show the floor, so only they are blurred. */
const MASK_TOP = FRAME_HEIGHT * 0.375;
const MASK_HEIGHT = FRAME_HEIGHT - MASK_TOP;

function getHalfHull(sortedPoints: Vector[]): Vector[] {
  const hull: Vector[] = [];
  for (const point of sortedPoints) {
    while (hull.length > 1) {
      const a = getClampedItem(hull, hull.length - 2);
      const b = getClampedItem(hull, hull.length - 1);
      if ((b[0] - a[0]) * (point[1] - a[1]) > (b[1] - a[1]) * (point[0] - a[0])) break;
      hull.pop();
    }
    hull.push(point);
  }
  return hull;
}

/** The convex hull, in pixels, of the model projected along the light onto the floor. */
function getShadowOutline(camera: Camera, { mesh, transform }: Model): Vector[] {
  const points = mesh
    .filter((_, row) => row % 2 === 0)
    .flatMap((ring) => ring.filter((_, column) => column % 2 === 0))
    .map(({ position }) => {
      const [x, y, z] = transformPoint(transform, position);
      return projectPoint(camera, [x - 0.12 * y, 0, z + 0.42 * y]);
    })
    .sort((a, b) => a[0] - b[0]);
  return [...getHalfHull(points), ...getHalfHull(points.reverse())];
}

/** Darkens the RGBA frame in `pixels` where `models` cast a shadow on the floor. */
export function applyFloorShadows(
  pixels: Uint8ClampedArray,
  camera: Camera,
  models: Model[],
): void {
  const context = createCanvas(FRAME_WIDTH, MASK_HEIGHT).getContext('2d');
  for (const model of models) {
    getShadowOutline(camera, model).forEach(([x, y], index) => {
      if (index === 0) context.moveTo(x, y - MASK_TOP);
      else context.lineTo(x, y - MASK_TOP);
    });
  }
  context.filter = 'blur(3px)';
  context.fill();
  const mask = context.getImageData(0, 0, FRAME_WIDTH, MASK_HEIGHT).data;
  const floorPixels = pixels.subarray(MASK_TOP * FRAME_WIDTH * 4);
  for (let offset = 0; offset < mask.length; offset += 4) {
    const alpha = mask[offset + 3];
    if (!alpha) continue;
    for (let index = offset; index < offset + 3; index++) {
      floorPixels[index] = (floorPixels[index] ?? 0) * (1 - (OPACITY * alpha) / 255);
    }
  }
}
