import { createCanvas } from '@napi-rs/canvas';

import { createFigure } from './figure/figure';
import { solveSkeleton } from './figure/rig';
import { FRAME_HEIGHT, FRAME_WIDTH } from './graphics/camera';
import { createGeometryBuffer, rasterizeModels, type GeometryBuffer } from './graphics/rasterizer';
import { compositeBuffer } from './graphics/shading';
import { createBarbell } from './gym/barbell';
import { createBackgroundEquipment } from './gym/equipment';
import { drawRoom, drawVignette } from './gym/room';
import { applyFloorShadows } from './gym/shadows';
import { drawLightShafts } from './gym/windows';
import { samplePose } from './motion/timeline';
import type { Scene } from './scenes';

const HAIR_LAG_SEC = 0.2;

function renderBackground({ camera, palette }: Scene, buffer: GeometryBuffer): Uint8ClampedArray {
  const canvas = createCanvas(FRAME_WIDTH, FRAME_HEIGHT);
  const context = canvas.getContext('2d');
  const target = { context, camera, palette };
  drawRoom(target);

  const image = context.getImageData(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
  const equipment = createBackgroundEquipment(palette);
  applyFloorShadows(image.data, camera, equipment);
  rasterizeModels(buffer, camera, equipment);
  compositeBuffer(image.data, buffer, { ...palette, light: palette.wall });
  context.putImageData(image, 0, 0);

  // A shallow depth of field separates the lifter from the gym and shrinks the keyframes.
  context.filter = 'blur(1.2px)';
  context.drawImage(canvas, 0, 0);
  context.filter = 'none';
  drawLightShafts(target);
  drawVignette(target);
  return context.getImageData(0, 0, FRAME_WIDTH, FRAME_HEIGHT).data;
}

/** Draws the static gym once and returns a function that renders the RGBA frame at `timeSec`. */
export function createFrameRenderer(scene: Scene): (timeSec: number) => Uint8Array {
  const { camera, equipment = [], lifter, palette, plates, timeline } = scene;
  const buffer = createGeometryBuffer();
  const background = renderBackground(scene, buffer).slice();
  return (timeSec) => {
    const pose = samplePose(timeline, timeSec);
    const skeleton = solveSkeleton(pose);
    const hairSway = samplePose(timeline, timeSec - HAIR_LAG_SEC).hipY - pose.hipY;
    const barbell = plates ? createBarbell(skeleton.bar, plates) : [];
    const models = [...createFigure(lifter, skeleton, hairSway), ...barbell, ...equipment];
    const pixels = background.slice();
    applyFloorShadows(pixels, camera, models);
    rasterizeModels(buffer, camera, models);
    compositeBuffer(pixels, buffer, palette);
    return new Uint8Array(pixels.buffer);
  };
}
