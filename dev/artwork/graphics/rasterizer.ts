import { FRAME_HEIGHT, FRAME_WIDTH, projectPoint, rotateToView, type Camera } from './camera';
import { getClampedItem, getSmoothstep } from './interpolation';
import type { Model, Vertex } from './mesh';
import { transformDirection, transformPoint, type Vector } from './vector';

export const SUPERSAMPLING = 2;
export const BUFFER_WIDTH = FRAME_WIDTH * SUPERSAMPLING;
export const EMPTY_DEPTH = 100;

const BUFFER_HEIGHT = FRAME_HEIGHT * SUPERSAMPLING;
const NORMAL_BLEND_DEPTH = 0.03;

/** Per-sample surface data. `normals` holds three view-space components per sample. */
export type GeometryBuffer = {
  depths: Float32Array;
  normals: Float32Array;
  colors: Int32Array;
  organicMask: Uint8Array;
};

type ScreenVertex = Vertex & { x: number; y: number; inverseDepth: number };

export function createGeometryBuffer(): GeometryBuffer {
  const sampleCount = BUFFER_WIDTH * BUFFER_HEIGHT;
  return {
    depths: new Float32Array(sampleCount),
    normals: new Float32Array(sampleCount * 3),
    colors: new Int32Array(sampleCount),
    organicMask: new Uint8Array(sampleCount),
  };
}

function rasterizeTriangle(
  buffer: GeometryBuffer,
  model: Model,
  a: ScreenVertex,
  b: ScreenVertex,
  c: ScreenVertex,
): void {
  const signedArea = (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
  if (signedArea >= 0) return;
  const { depths, normals, colors, organicMask } = buffer;
  const { material, isOrganic } = model;
  const left = Math.max(0, Math.ceil(Math.min(a.x, b.x, c.x)));
  const right = Math.min(BUFFER_WIDTH - 1, Math.max(a.x, b.x, c.x));
  const top = Math.max(0, Math.ceil(Math.min(a.y, b.y, c.y)));
  const bottom = Math.min(BUFFER_HEIGHT - 1, Math.max(a.y, b.y, c.y));

  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      const areaA = (b.x - x) * (c.y - y) - (b.y - y) * (c.x - x);
      const areaB = (c.x - x) * (a.y - y) - (c.y - y) * (a.x - x);
      const areaC = signedArea - areaA - areaB;
      if (areaA > 0 || areaB > 0 || areaC > 0) continue;

      const total = areaA * a.inverseDepth + areaB * b.inverseDepth + areaC * c.inverseDepth;
      const depth = signedArea / total;
      const index = y * BUFFER_WIDTH + x;
      const depthDelta = (depths[index] ?? EMPTY_DEPTH) - depth;
      const blendDepth = isOrganic && organicMask[index] ? NORMAL_BLEND_DEPTH : Number.EPSILON;
      if (depthDelta <= -blendDepth) continue;

      const u = (areaA * a.inverseDepth) / total;
      const v = (areaB * b.inverseDepth) / total;
      const w = 1 - u - v;
      const blend = getSmoothstep(-blendDepth, blendDepth, depthDelta);
      for (let axis = 0; axis < 3; axis++) {
        const normal = interpolateComponent(a.normal, b.normal, c.normal, axis, u, v, w);
        normals[index * 3 + axis] = normal * blend + (normals[index * 3 + axis] ?? 0) * (1 - blend);
      }
      if (depthDelta <= 0) continue;

      depths[index] = depth;
      organicMask[index] = isOrganic ? 1 : 0;
      colors[index] =
        typeof material === 'number'
          ? material
          : material(
              interpolateComponent(a.position, b.position, c.position, 0, u, v, w),
              interpolateComponent(a.position, b.position, c.position, 1, u, v, w),
              interpolateComponent(a.position, b.position, c.position, 2, u, v, w),
            );
    }
  }
}

/** `u`, `v` and `w` are the barycentric weights of `a`, `b` and `c`. */
function interpolateComponent(
  a: Vector,
  b: Vector,
  c: Vector,
  axis: number,
  u: number,
  v: number,
  w: number,
): number {
  return (a[axis] ?? 0) * u + (b[axis] ?? 0) * v + (c[axis] ?? 0) * w;
}

function projectVertex(
  camera: Camera,
  { transform }: Model,
  { position, normal }: Vertex,
): ScreenVertex {
  const projected = projectPoint(camera, transformPoint(transform, position));
  return {
    x: projected[0] * SUPERSAMPLING,
    y: projected[1] * SUPERSAMPLING,
    inverseDepth: 1 / projected[2],
    position,
    normal: rotateToView(transformDirection(transform, normal)),
  };
}

/** Replaces the contents of `buffer` with the visible surfaces of `models`. */
export function rasterizeModels(buffer: GeometryBuffer, camera: Camera, models: Model[]): void {
  buffer.depths.fill(EMPTY_DEPTH);
  for (const model of models) {
    const rings = model.mesh.map((ring) =>
      ring.map((vertex) => projectVertex(camera, model, vertex)),
    );
    rings.slice(0, -1).forEach((ring, row) => {
      const nextRing = getClampedItem(rings, row + 1);
      ring.forEach((vertex, column) => {
        const nextColumn = (column + 1) % ring.length;
        const above = getClampedItem(nextRing, column);
        const adjacent = getClampedItem(ring, nextColumn);
        rasterizeTriangle(buffer, model, vertex, above, adjacent);
        rasterizeTriangle(buffer, model, adjacent, above, getClampedItem(nextRing, nextColumn));
      });
    });
  }
}
