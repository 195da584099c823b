import { expect, type Locator, type Page } from '@playwright/test';

import { locateClipTiles } from './library';

export interface VideoState {
  currentTime: number;
  playbackRate: number;
  isPaused: boolean;
  isMuted: boolean;
}

/** Returns the state of each video on screen, without the pager's preloaded neighbors. */
export function getVisibleVideos(phone: Page): Promise<VideoState[]> {
  return phone.locator('video').evaluateAll((videos: HTMLVideoElement[]) =>
    videos
      .filter((video) => !video.closest('[aria-hidden="true"]'))
      .map(({ currentTime, playbackRate, paused, muted }) => ({
        currentTime,
        playbackRate,
        isPaused: paused,
        isMuted: muted,
      })),
  );
}

export async function getVisibleVideo(phone: Page): Promise<VideoState | undefined> {
  return (await getVisibleVideos(phone))[0];
}

export async function getPlaybackTime(phone: Page): Promise<number> {
  return (await getVisibleVideo(phone))?.currentTime ?? NaN;
}

export async function expectPlaying(phone: Page, videoCount = 1): Promise<void> {
  const isPlaying = (video: VideoState) => !video.isPaused && video.currentTime > 0;
  await expect
    .poll(async () => (await getVisibleVideos(phone)).filter(isPlaying))
    .toHaveLength(videoCount);
}

/** Opens the Player from the tile at `tileIndex` of the visible grid. */
export async function openClip(phone: Page, tileIndex = 0): Promise<void> {
  await locateClipTiles(phone).nth(tileIndex).click();
  await expect(phone.getByRole('switch', { name: 'Favorite' })).toBeVisible();
}

export async function chooseMenuAction(phone: Page, name: string): Promise<void> {
  await phone.getByRole('button', { name: 'More', exact: true }).click();
  await phone.getByRole('button', { name }).click();
}

export async function pausePlayback(phone: Page): Promise<void> {
  await phone.getByRole('button', { name: 'Pause', exact: true }).click();
  await expect.poll(() => getVisibleVideo(phone)).toMatchObject({ isPaused: true });
}

/** Drags from the center of `target` by the given distance. */
export async function dragBy(target: Locator, { x = 0, y = 0 }): Promise<void> {
  const { mouse } = target.page();
  await target.hover();
  const box = (await target.boundingBox())!;
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 12 });
  await mouse.up();
}

export function getVideoSurface(phone: Page): Locator {
  return phone.getByRole('button', { name: /^Video(, paused)?$/ });
}

export function swipeToClip(phone: Page, direction: 'next' | 'previous'): Promise<void> {
  return dragBy(getVideoSurface(phone), { y: direction === 'next' ? -300 : 300 });
}

/** Taps `slider` at `fraction` of its width. */
export async function tapSlider(slider: Locator, fraction: number): Promise<void> {
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: width * fraction, y: height / 2 } });
}

export function seekToFraction(phone: Page, fraction: number): Promise<void> {
  return tapSlider(phone.getByRole('slider', { name: 'Playback position' }), fraction);
}
