import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { pipeline } from 'node:stream/promises';

import { createFrameRenderer } from './frame';
import { FRAME_HEIGHT, FRAME_WIDTH } from './graphics/camera';
import { getDurationSec } from './motion/timeline';
import type { Scene } from './scenes';

const FRAME_RATE = 30;
const INPUT_OPTIONS = `-y -v error -f rawvideo -pix_fmt rgba -s ${FRAME_WIDTH}x${FRAME_HEIGHT} -r ${FRAME_RATE} -i -`;
/** The CRF keeps the ten clips under 3 MB in total. */
const H264_OPTIONS = `-c:v libx264 -preset veryslow -tune animation -crf 27 -g ${FRAME_RATE} -sc_threshold 0 -pix_fmt yuv420p -movflags +faststart`;
const COLOR_OPTIONS = '-colorspace bt709 -color_primaries bt709 -color_trc bt709';

type EncodingJob = {
  scene: Scene;
  timesSec: number[];
  filter: string;
  options: string;
  outputPath: string;
};

async function encodeFrames({
  scene,
  timesSec,
  filter,
  options,
  outputPath,
}: EncodingJob): Promise<void> {
  const renderFrame = createFrameRenderer(scene);
  function* generateFrames(): Generator<Uint8Array> {
    for (const timeSec of timesSec) yield renderFrame(timeSec);
  }
  const filters = scene.isMirrored ? `hflip,${filter}` : filter;
  const ffmpeg = spawn(
    'ffmpeg',
    [...`${INPUT_OPTIONS} -vf ${filters} ${options}`.split(' '), outputPath],
    { stdio: ['pipe', 'inherit', 'inherit'] },
  );
  await Promise.all([once(ffmpeg, 'close'), pipeline(generateFrames(), ffmpeg.stdin)]);
  if (ffmpeg.exitCode !== 0)
    throw new Error(`ffmpeg exited with code ${ffmpeg.exitCode} for outputPath ${outputPath}`);
}

export function writeClip(scene: Scene, outputPath: string): Promise<void> {
  const frameCount = Math.round(getDurationSec(scene.timeline) * FRAME_RATE);
  const timesSec = Array.from({ length: frameCount }, (_, index) => index / FRAME_RATE);
  return encodeFrames({
    scene,
    timesSec,
    filter: 'scale=out_color_matrix=bt709',
    options: `${H264_OPTIONS} ${COLOR_OPTIONS}`,
    outputPath,
  });
}

/** Writes the central 3:4 area of the scene's midpoint as a JPEG. */
export function writeStill(scene: Scene, outputPath: string): Promise<void> {
  const timesSec = [getDurationSec(scene.timeline) / 2];
  return encodeFrames({
    scene,
    timesSec,
    filter: 'crop=iw:iw*4/3,scale=450:600:flags=lanczos',
    options: '-q:v 3',
    outputPath,
  });
}
