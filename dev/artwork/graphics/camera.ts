import type { Vector } from './vector';

export const FRAME_WIDTH = 540;
export const FRAME_HEIGHT = 960;

const CAMERA_DISTANCE = 4.6;

/** All values are in meters. `center` projects to the middle of the frame. */
export type Camera = {
  eyeHeight: number;
  center: readonly [x: number, y: number];
  viewWidth: number;
};

/** The camera stands 45 degrees off the lifter's side, so the near plate never hides the face. */
export function rotateToView(vector: Vector): Vector {
  return [
    (vector[0] - vector[2]) * Math.SQRT1_2,
    vector[1],
    (vector[0] + vector[2]) * Math.SQRT1_2,
  ];
}

/** Returns pixel x, pixel y and depth in meters. Lens shift replaces pitch to keep verticals parallel. */
export function projectPoint({ eyeHeight, center, viewWidth }: Camera, point: Vector): Vector {
  const view = rotateToView(point);
  const depth = CAMERA_DISTANCE - view[2];
  const perspective = CAMERA_DISTANCE / depth;
  const scale = FRAME_WIDTH / viewWidth;
  return [
    FRAME_WIDTH / 2 + (view[0] * perspective - center[0]) * scale,
    FRAME_HEIGHT / 2 - ((view[1] - eyeHeight) * perspective + eyeHeight - center[1]) * scale,
    depth,
  ];
}
