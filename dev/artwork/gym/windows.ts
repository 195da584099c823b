import {
  createGradient,
  createWallRectangle,
  fillPolygon,
  getNoise,
  strokePolygon,
  tracePolygon,
  WINDOW_WALL_Z,
  type DrawingTarget,
} from './drawing';
import type { Palette } from './palettes';
import { projectPoint } from '../graphics/camera';
import { BLACK, formatColor, mixColors } from '../graphics/color';
import type { Vector } from '../graphics/vector';

type WindowLayout = { outlines: Vector[][]; paneWidth: number; paneHeight: number };

const CENTER_X = -2.3;
const SILL_HEIGHT = 1.15;

function createArc(x: number, y: number, radius: number, sweep: number): Vector[] {
  return Array.from({ length: 49 }, (_, index) => [
    x + radius * Math.cos((sweep * index) / 48),
    y + radius * Math.sin((sweep * index) / 48),
    WINDOW_WALL_Z,
  ]);
}

function createArch(x: number): Vector[] {
  return [
    [x - 0.55, SILL_HEIGHT, WINDOW_WALL_Z],
    [x + 0.55, SILL_HEIGHT, WINDOW_WALL_Z],
    ...createArc(x, 2.5, 0.55, Math.PI),
  ];
}

const LAYOUTS: Record<Palette['windowStyle'], WindowLayout> = {
  factory: {
    outlines: [createWallRectangle(CENTER_X - 1.2, SILL_HEIGHT, 2.4, 1.8)],
    paneWidth: 0.4,
    paneHeight: 0.45,
  },
  arched: {
    outlines: [createArch(CENTER_X - 0.72), createArch(CENTER_X + 0.72)],
    paneWidth: 0.72,
    paneHeight: 0.45,
  },
  round: {
    outlines: [createArc(CENTER_X, 2.05, 1.05, 2 * Math.PI)],
    paneWidth: 0.6,
    paneHeight: 0.9,
  },
  panorama: {
    outlines: [createWallRectangle(CENTER_X - 1.6, SILL_HEIGHT, 4, 1.75)],
    paneWidth: 0.8,
    paneHeight: 1.35,
  },
};

function drawSun({ context, camera, palette }: DrawingTarget): void {
  const [x, y] = projectPoint(camera, [-1.7, 1.95 + 0.5 * getNoise(palette.wall), WINDOW_WALL_Z]);
  for (const [radius, alpha] of [
    [70, 0.12],
    [48, 0.2],
    [30, 0.95],
  ] as const) {
    context.fillStyle = formatColor(palette.light, alpha);
    context.beginPath();
    context.arc(x, y, radius, 0, 2 * Math.PI);
    context.fill();
  }
}

function drawSkyline(target: DrawingTarget): void {
  const { sky, wall } = target.palette;
  const gradient = createGradient(
    target,
    [CENTER_X, 3.2, WINDOW_WALL_Z],
    [CENTER_X, 1.5, WINDOW_WALL_Z],
    sky.map((color) => formatColor(color)),
  );
  fillPolygon(target, createWallRectangle(-4.5, 0, 5, 4), gradient);
  drawSun(target);
  for (const layer of [1, 2]) {
    const color = formatColor(mixColors(sky[1], mixColors(sky[0], wall, 0.5), layer * 0.32));
    for (let x = -4.2; x < 0.2; x += 0.17 + layer * 0.04) {
      const height = 0.3 + (getNoise(x + layer + (wall % 97)) * 0.8) / layer;
      fillPolygon(target, createWallRectangle(x, 0.95, 0.22, height), color);
    }
  }
}

export function drawWindows(target: DrawingTarget): void {
  const { context, palette } = target;
  const { outlines, paneWidth, paneHeight } = LAYOUTS[palette.windowStyle];
  const mullionColor = formatColor(mixColors(palette.wall, palette.sky[0], 0.25));
  for (const outline of outlines) {
    context.save();
    tracePolygon(target, outline);
    context.clip();
    drawSkyline(target);
    for (let index = -4; index <= 4; index++) {
      fillPolygon(
        target,
        createWallRectangle(CENTER_X + index * paneWidth - 0.015, 0, 0.03, 4),
        mullionColor,
      );
      fillPolygon(
        target,
        createWallRectangle(-4.5, SILL_HEIGHT + index * paneHeight, 5, 0.022),
        mullionColor,
      );
    }
    context.restore();
    strokePolygon(target, outline, formatColor(mixColors(palette.wall, BLACK, 0.4)), 8);
  }
}

export function drawLightShafts(target: DrawingTarget): void {
  const { context, palette } = target;
  context.save();
  context.globalCompositeOperation = 'screen';
  context.filter = 'blur(7px)';
  for (const x of [-2.7, -1.95, -1.35]) {
    const top: Vector = [x, 2.8, WINDOW_WALL_Z];
    const bottom: Vector = [x + 1, 0, 0.5];
    const colors = [0, 0.2, 0.1, 0].map((alpha) => formatColor(palette.sky[1], alpha));
    fillPolygon(
      target,
      [top, [x + 0.3, 2.7, WINDOW_WALL_Z], [x + 1.3, 0, 0.2], bottom],
      createGradient(target, top, bottom, colors),
    );
  }
  context.filter = 'blur(40px)';
  for (const outline of LAYOUTS[palette.windowStyle].outlines) {
    fillPolygon(target, outline, formatColor(palette.sky[0], 0.3));
  }
  context.restore();
}
