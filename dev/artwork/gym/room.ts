import {
  createFloorRectangle,
  createGradient,
  createWallRectangle,
  fillPolygon,
  getNoise,
  SIDE_WALL_X,
  strokePolygon,
  WINDOW_WALL_Z,
  type DrawingTarget,
} from './drawing';
import { drawWindows } from './windows';
import { FRAME_HEIGHT, FRAME_WIDTH } from '../graphics/camera';
import { BLACK, formatColor, mixColors } from '../graphics/color';
import type { Vector } from '../graphics/vector';

const WALL_HEIGHT = 6;
const WALL_TILES = {
  brick: { width: 0.34, height: 0.12, gap: 0.016, stagger: 0.5 },
  slats: { width: 0.14, height: WALL_HEIGHT, gap: 0.035, stagger: 0 },
  concrete: { width: 1.1, height: 0.56, gap: 0.016, stagger: 0 },
};

function drawWindowWall(target: DrawingTarget): void {
  const { context, palette } = target;
  const { width, height, gap, stagger } = WALL_TILES[palette.wallStyle];
  context.fillStyle = formatColor(mixColors(palette.wall, BLACK, 0.24));
  context.fillRect(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
  for (let row = 0; row * height < WALL_HEIGHT; row++) {
    for (let x = SIDE_WALL_X - (row % 2) * stagger * width; x < 1; x += width) {
      const color = mixColors(palette.wall, BLACK, 0.15 * getNoise(x + row * 7));
      fillPolygon(
        target,
        createWallRectangle(x, row * height, width - gap, height - gap),
        formatColor(color),
      );
    }
  }
}

function drawSideWall(target: DrawingTarget): void {
  const { context, palette } = target;
  const createBand = (bottom: number, top: number): Vector[] => [
    [SIDE_WALL_X, bottom, WINDOW_WALL_Z],
    [SIDE_WALL_X, top, WINDOW_WALL_Z],
    [SIDE_WALL_X, top, 2],
    [SIDE_WALL_X, bottom, 2],
  ];
  fillPolygon(
    target,
    createBand(0, WALL_HEIGHT),
    formatColor(mixColors(palette.wall, BLACK, 0.36)),
  );
  context.save();
  context.shadowColor = formatColor(palette.accent);
  context.shadowBlur = 24;
  for (const y of [2.62, 2.78])
    fillPolygon(target, createBand(y, y + 0.03), formatColor(palette.accent));
  context.restore();
}

function drawFloor(target: DrawingTarget): void {
  const { floor, wall } = target.palette;
  const colors = [mixColors(floor, wall, 0.45), floor].map((color) => formatColor(color));
  fillPolygon(target, createWallRectangle(SIDE_WALL_X, 0, 7, 0.1), formatColor(floor));
  fillPolygon(
    target,
    createFloorRectangle(SIDE_WALL_X, WINDOW_WALL_Z, 7.2, 5.5),
    createGradient(target, [-2.5, 0, -2.5], [1, 0, 1], colors),
  );
  for (let offset = 0; offset < 5.5; offset += 0.7) {
    strokePolygon(
      target,
      createFloorRectangle(SIDE_WALL_X + offset, WINDOW_WALL_Z, 0, 5.5),
      formatColor(BLACK, 0.25),
      1.5,
    );
    strokePolygon(
      target,
      createFloorRectangle(SIDE_WALL_X, WINDOW_WALL_Z + offset, 7, 0),
      formatColor(BLACK, 0.25),
      1.5,
    );
  }
}

function drawPlatform(target: DrawingTarget): void {
  const { context, palette } = target;
  const outline = createFloorRectangle(-0.95, -1.05, 1.95, 2.1);
  fillPolygon(
    target,
    outline.map(([x, , z]) => [x, -0.045, z]),
    formatColor(BLACK, 0.7),
  );
  fillPolygon(target, outline, formatColor(mixColors(palette.floor, 0x3a3d48, 0.5)));
  for (let index = 0; index < 8; index++) {
    const color = mixColors(palette.platform, palette.floor, 0.08 + 0.16 * getNoise(index + 1));
    const plank = createFloorRectangle(-0.95, -0.5 + index * 0.125, 1.95, 0.125);
    fillPolygon(target, plank, formatColor(color));
    strokePolygon(target, plank, formatColor(palette.floor, 0.2), 1);
  }
  strokePolygon(target, outline, formatColor(palette.accent, 0.45), 2);
  context.save();
  context.filter = 'blur(3px)';
  for (const x of [-0.9, -0.3, 0.3]) {
    for (const z of [-1.6, -0.8, 0])
      fillPolygon(target, createFloorRectangle(x, z, 0.53, 0.72), formatColor(palette.sky[1], 0.1));
  }
  context.restore();
}

export function drawRoom(target: DrawingTarget): void {
  drawWindowWall(target);
  drawWindows(target);
  drawSideWall(target);
  drawFloor(target);
  drawPlatform(target);
}

/** Darkens the top and bottom edges, where the app overlays white text and controls. */
export function drawVignette({ context, palette }: DrawingTarget): void {
  const color = mixColors(palette.floor, BLACK, 0.5);
  const gradient = context.createLinearGradient(0, 0, 0, FRAME_HEIGHT);
  gradient.addColorStop(0, formatColor(color, 0.75));
  gradient.addColorStop(0.26, formatColor(color, 0));
  gradient.addColorStop(0.72, formatColor(color, 0.05));
  gradient.addColorStop(1, formatColor(color, 0.8));
  context.fillStyle = gradient;
  context.fillRect(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
}
