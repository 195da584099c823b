import type { SKRSContext2D } from '@napi-rs/canvas';

import type { Palette } from './palettes';
import { projectPoint, type Camera } from '../graphics/camera';
import type { Vector } from '../graphics/vector';

export const WINDOW_WALL_Z = -2.6;
export const SIDE_WALL_X = -4.3;

export type DrawingTarget = { context: SKRSContext2D; camera: Camera; palette: Palette };

type FillStyle = SKRSContext2D['fillStyle'];

export function tracePolygon({ context, camera }: DrawingTarget, points: Vector[]): void {
  context.beginPath();
  points.forEach((point, index) => {
    const [x, y] = projectPoint(camera, point);
    if (index === 0) context.moveTo(x, y);
    else context.lineTo(x, y);
  });
  context.closePath();
}

export function fillPolygon(target: DrawingTarget, points: Vector[], style: FillStyle): void {
  tracePolygon(target, points);
  target.context.fillStyle = style;
  target.context.fill();
}

export function strokePolygon(
  target: DrawingTarget,
  points: Vector[],
  style: string,
  lineWidth: number,
): void {
  tracePolygon(target, points);
  target.context.strokeStyle = style;
  target.context.lineWidth = lineWidth;
  target.context.stroke();
}

/** A linear gradient between two world points, with evenly spaced `colors`. */
export function createGradient(
  { context, camera }: DrawingTarget,
  start: Vector,
  end: Vector,
  colors: string[],
): FillStyle {
  const [startX, startY] = projectPoint(camera, start);
  const [endX, endY] = projectPoint(camera, end);
  const gradient = context.createLinearGradient(startX, startY, endX, endY);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

export function createWallRectangle(
  left: number,
  bottom: number,
  width: number,
  height: number,
): Vector[] {
  return [
    [left, bottom, WINDOW_WALL_Z],
    [left + width, bottom, WINDOW_WALL_Z],
    [left + width, bottom + height, WINDOW_WALL_Z],
    [left, bottom + height, WINDOW_WALL_Z],
  ];
}

export function createFloorRectangle(x: number, z: number, sizeX: number, sizeZ: number): Vector[] {
  return [
    [x, 0, z],
    [x + sizeX, 0, z],
    [x + sizeX, 0, z + sizeZ],
    [x, 0, z + sizeZ],
  ];
}

/** A deterministic pseudo-random value in [0, 1), so that every run draws the same gym. */
export function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 127.1) * 43758.5453) % 1;
}
