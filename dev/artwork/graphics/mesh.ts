import type { Color } from './color';
import { getClampedItem, sampleSpline } from './interpolation';
import {
  getCrossProduct,
  normalizeVector,
  subtractVectors,
  type Transform,
  type Vector,
} from './vector';

/** An elliptical cross-section at `y`, spanning x from `-back` to `front`. */
export type Section = readonly [y: number, front: number, back: number, halfWidth: number];
export type Vertex = { position: Vector; normal: Vector };
/** Closed rings of vertices, ordered along the local y axis. */
export type Mesh = Vertex[][];
/** Maps a point in the mesh's local coordinates to its color. */
export type Texture = (x: number, y: number, z: number) => Color;
/** Models with `isOrganic` blend their normals where they meet, which hides the joints' seams. */
export type Model = {
  mesh: Mesh;
  transform: Transform;
  material: Color | Texture;
  isOrganic?: boolean;
};

const SEGMENT_COUNT = 20;
const RING_SPACING = 0.018;
const CAP_ANGLES = [0.4, 0.8, 1.2, 1.56];
const MINIMUM_RADIUS = 0.0001;

/** Normals come from central differences, so a repeated ring or column makes a hard edge. */
function createMesh(rings: Vector[][]): Mesh {
  return rings.map((ring, row) =>
    ring.map((position, column) => {
      const getNeighbor = (rowOffset: number, columnOffset: number): Vector =>
        getClampedItem(
          getClampedItem(rings, row + rowOffset),
          (column + columnOffset + ring.length) % ring.length,
        );
      const axial = subtractVectors(getNeighbor(1, 0), getNeighbor(-1, 0));
      const tangential = subtractVectors(getNeighbor(0, 1), getNeighbor(0, -1));
      return { position, normal: normalizeVector(getCrossProduct(axial, tangential)) };
    }),
  );
}

function createRing([y, front, back, halfWidth]: Section, segmentCount: number): Vector[] {
  return Array.from({ length: segmentCount }, (_, index) => {
    const angle = (index / segmentCount) * 2 * Math.PI;
    return [(front - back + (front + back) * Math.cos(angle)) / 2, y, halfWidth * Math.sin(angle)];
  });
}

function createCap([y, front, back, halfWidth]: Section, heightRatio: number): Section[] {
  const center = (front - back) / 2;
  const radius = (front + back) / 2;
  return CAP_ANGLES.map((angle) => [
    y + heightRatio * Math.min(radius, halfWidth) * Math.sin(angle),
    radius * Math.cos(angle) + center,
    radius * Math.cos(angle) - center,
    halfWidth * Math.cos(angle),
  ]);
}

type LoftOptions = {
  capRatio?: number;
  segmentCount?: number;
  displace?: (point: Vector) => Vector;
};

/** A smooth surface through `sections` with rounded ends; `capRatio` below 1 flattens the ends. */
export function createLoft(sections: readonly Section[], options: LoftOptions = {}): Mesh {
  const { capRatio = 1, segmentCount = SEGMENT_COUNT, displace } = options;
  const first = getClampedItem(sections, 0);
  const last = getClampedItem(sections, sections.length - 1);
  const stepCount = Math.ceil((last[0] - first[0]) / RING_SPACING);
  const body = Array.from({ length: stepCount + 1 }, (_, index): Section => {
    const y = first[0] + ((last[0] - first[0]) * index) / Math.max(stepCount, 1);
    const sampleColumn = (column: 1 | 2 | 3): number =>
      sampleSpline(
        sections.map((section) => [section[0], section[column]]),
        y,
      );
    return [y, sampleColumn(1), sampleColumn(2), sampleColumn(3)];
  });
  const rings = [
    ...createCap(first, -capRatio).reverse(),
    ...body,
    ...createCap(last, capRatio),
  ].map((section) => createRing(section, segmentCount));
  return createMesh(displace ? rings.map((ring) => ring.map(displace)) : rings);
}

export function createSphere(radius: number): Mesh {
  return createLoft([[0, radius, radius, radius]]);
}

/** A hard-edged, closed surface of revolution around the y axis. */
export function createLathe(
  profile: readonly (readonly [y: number, radius: number])[],
  segmentCount = 48,
): Mesh {
  const [startY] = getClampedItem(profile, 0);
  const [endY] = getClampedItem(profile, profile.length - 1);
  const closed: typeof profile = [[startY, MINIMUM_RADIUS], ...profile, [endY, MINIMUM_RADIUS]];
  const rings = closed.map(([y, radius]) => createRing([y, radius, radius, radius], segmentCount));
  return createMesh(rings.flatMap((ring) => [ring, ring]));
}

export function createCylinder(startY: number, endY: number, radius: number): Mesh {
  return createLathe(
    [
      [startY, radius],
      [endY, radius],
    ],
    SEGMENT_COUNT,
  );
}

/** A box that stands on the origin. */
export function createBox([sizeX, sizeY, sizeZ]: Vector): Mesh {
  const corners = [
    [1, 1],
    [-1, 1],
    [-1, -1],
    [1, -1],
  ] as const;
  const levels = [
    [0, MINIMUM_RADIUS],
    [0, 0.5],
    [sizeY, 0.5],
    [sizeY, MINIMUM_RADIUS],
  ] as const;
  const rings = levels.map(([y, scale]) =>
    corners.flatMap(([x, z]) => {
      const corner: Vector = [x * sizeX * scale, y, z * sizeZ * scale];
      return [corner, corner];
    }),
  );
  return createMesh(rings.flatMap((ring) => [ring, ring]));
}
