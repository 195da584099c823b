import { expect, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { unwrapResponse } from '@/src/api/client';
import type { Schemas } from '@/src/api/types';

import type { TestUser } from './users';

type ServerClip = Pick<Schemas['Clip'], 'sessionDate'> &
  Partial<Pick<Schemas['Clip'], 'tagIds' | 'weight' | 'weightUnit' | 'reps' | 'note'>>;

/** Stores clips without videos on the server, from where a phone pulls them at sign-in. */
export async function createServerClips(user: TestUser, clips: ServerClip[]) {
  for (const clip of clips) {
    const body = { recordedAt: `${clip.sessionDate}T18:00:00Z`, durationSec: 12, ...clip };
    unwrapResponse(
      await user.api.PUT('/clips/{id}', { params: { path: { id: randomUUID() } }, body }),
    );
  }
}

/** Locates the tiles of the active screen by their accessible name, which ends with a duration. */
export function locateClipTiles(page: Page, role: 'button' | 'checkbox' = 'button') {
  return page.getByRole(role, { name: /, \d+:\d\d$/ });
}

export async function startSelection(tile: Locator) {
  const page = tile.page();
  await tile.hover();
  await page.mouse.down();
  await expect(page.getByRole('heading', { name: '1 selected' })).toBeVisible();
  await page.mouse.up();
}
