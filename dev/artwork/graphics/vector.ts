/** World coordinates in meters: the lifter faces +x, +y is up, and the bar runs along z. */
export type Vector = readonly [x: number, y: number, z: number];

/** A right-handed local coordinate system: `front`, `axis` and `side` are its x, y and z. */
export type Transform = { origin: Vector; front: Vector; axis: Vector; side: Vector };

export const FORWARD: Vector = [1, 0, 0];
export const UP: Vector = [0, 1, 0];

export function addScaled(base: Vector, offset: Vector, factor: number): Vector {
  return [base[0] + offset[0] * factor, base[1] + offset[1] * factor, base[2] + offset[2] * factor];
}

export function subtractVectors(a: Vector, b: Vector): Vector {
  return addScaled(a, b, -1);
}

function getDotProduct(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function getCrossProduct(a: Vector, b: Vector): Vector {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function normalizeVector(vector: Vector): Vector {
  const length = Math.sqrt(getDotProduct(vector, vector)) || 1;
  return [vector[0] / length, vector[1] / length, vector[2] / length];
}

/** Returns the unit vector nearest to `hint` that is perpendicular to the unit vector `axis`. */
export function getPerpendicular(axis: Vector, hint: Vector): Vector {
  return normalizeVector(addScaled(hint, axis, -getDotProduct(hint, axis)));
}

export function createTransform(origin: Vector, direction = UP, frontHint = FORWARD): Transform {
  const axis = normalizeVector(direction);
  const front = getPerpendicular(axis, frontHint);
  return { origin, front, axis, side: getCrossProduct(front, axis) };
}

/** Positive `degrees` tilt the axis from +y toward +x. */
export function createPitchedTransform(origin: Vector, degrees: number): Transform {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  return createTransform(origin, [sine, cosine, 0], [cosine, -sine, 0]);
}

export function transformDirection({ front, axis, side }: Transform, local: Vector): Vector {
  return [
    front[0] * local[0] + axis[0] * local[1] + side[0] * local[2],
    front[1] * local[0] + axis[1] * local[1] + side[1] * local[2],
    front[2] * local[0] + axis[2] * local[1] + side[2] * local[2],
  ];
}

export function transformPoint(transform: Transform, local: Vector): Vector {
  return addScaled(transform.origin, transformDirection(transform, local), 1);
}

export function translateTransform(transform: Transform, local: Vector): Transform {
  return { ...transform, origin: transformPoint(transform, local) };
}
