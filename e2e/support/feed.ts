import type { Locator, Page } from '@playwright/test';

import { pressButton } from './controls';
import { expectPlaying } from './player';
import type { TestUser } from './users';

export function locateFeedCards(phone: Page): Locator {
  return phone.getByRole('article');
}

export function locateStory(phone: Page, ownerName: string): Locator {
  return phone.getByRole('button', { name: `${ownerName}’s story` });
}

/** `name` is the reaction with its count, such as "Fire, 1". */
export function locateReaction(phone: Page, name: string): Locator {
  return phone.getByRole('checkbox', { name });
}

export async function openFeedClip(phone: Page): Promise<void> {
  await locateFeedCards(phone).getByRole('button', { name: /^Play/ }).first().click();
  await expectPlaying(phone);
}

export function toggleClipSharing(phone: Page): Promise<void> {
  return phone.getByRole('switch', { name: 'Share', exact: true }).click();
}

/** Shares the clip in the Player, accepting the notice that precedes an account's first share. */
export async function shareFirstClip(phone: Page): Promise<void> {
  await toggleClipSharing(phone);
  await pressButton(phone.getByRole('dialog', { name: 'Share with your crew?' }), 'Share');
}

export async function getPlayUrlStatus({ api }: TestUser, id: string): Promise<number> {
  const { response } = await api.GET('/clips/{id}/play-url', { params: { path: { id } } });
  return response.status;
}
