/**
 * Regenerates the sample clips, the Sign-in stills and the icons. Requires ffmpeg on PATH.
 * Usage, from the repository root: npx tsx dev/artwork/render.ts [scene name ...]
 */
import { mkdir, writeFile } from 'node:fs/promises';

import { BRAND_IMAGES, renderBrandImage } from './brand';
import { writeClip, writeStill } from './encoder';
import { FRAME_HEIGHT, FRAME_WIDTH } from './graphics/camera';
import { getDurationSec } from './motion/timeline';
import { SCENES, type Scene } from './scenes';

const SAMPLES_DIRECTORY = 'dev/samples';
const ASSETS_DIRECTORY = 'assets';
const STILLS_DIRECTORY = `${ASSETS_DIRECTORY}/sign-in`;
const STILL_SCENE_NAMES = ['squat', 'deadlift', 'bench-press'];

function getScene(name: string): Scene {
  const scene = SCENES.find((candidate) => candidate.name === name);
  if (scene) return scene;
  const validNames = SCENES.map((candidate) => candidate.name).join(', ');
  throw new Error(`Unknown scene name "${name}"; expected one of: ${validNames}`);
}

async function writeManifest(): Promise<void> {
  const entries = SCENES.map(({ name, exercise, timeline }) => ({
    file: `${name}.mp4`,
    exercise,
    durationSec: getDurationSec(timeline),
    width: FRAME_WIDTH,
    height: FRAME_HEIGHT,
  }));
  await writeFile(`${SAMPLES_DIRECTORY}/manifest.json`, `${JSON.stringify(entries, null, 2)}\n`);
}

async function renderArtwork(sceneNames: string[]): Promise<void> {
  const scenes = sceneNames.length > 0 ? sceneNames.map(getScene) : SCENES;
  await mkdir(SAMPLES_DIRECTORY, { recursive: true });
  await mkdir(STILLS_DIRECTORY, { recursive: true });
  await writeManifest();
  for (const image of BRAND_IMAGES) {
    await writeFile(`${ASSETS_DIRECTORY}/${image.file}`, renderBrandImage(image));
  }
  for (const scene of scenes) {
    if (STILL_SCENE_NAMES.includes(scene.name))
      await writeStill(scene, `${STILLS_DIRECTORY}/${scene.name}.jpg`);
    await writeClip(scene, `${SAMPLES_DIRECTORY}/${scene.name}.mp4`);
    process.stdout.write(`Rendered ${scene.name}\n`);
  }
}

renderArtwork(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
