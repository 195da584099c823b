import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { REPOSITORY_ROOT } from '@/dev/launcher/stack';
import { unwrapResponse } from '@/src/api/client';
import type { Schemas } from '@/src/api/types';

import { PROCESSING_TIMEOUT_MS } from './backup';
import { createUser, type TestUser } from './users';

type ClipFields = Partial<
  Pick<Schemas['Clip'], 'tagIds' | 'weight' | 'weightUnit' | 'reps' | 'note' | 'isPR'>
>;

const SAMPLE_VIDEO_PATH = path.join(REPOSITORY_ROOT, 'dev/samples/squat-2.mp4');
const SAMPLE_VIDEO_METADATA = { durationSec: 5, width: 540, height: 960 };

/** Pairs the two users by code, and returns the id of their active friendship. */
export async function createFriendship(first: TestUser, second: TestUser): Promise<string> {
  const { code } = unwrapResponse(await first.api.POST('/pairing-codes'));
  const { friendshipId: id } = unwrapResponse(
    await second.api.POST('/pairing-codes/redeem', { body: { code } }),
  );
  for (const { api } of [first, second]) {
    unwrapResponse(await api.POST('/friendships/{id}/confirm', { params: { path: { id } } }));
  }
  return id;
}

export async function createFriend(user: TestUser, displayName: string): Promise<TestUser> {
  const friend = await createUser({ displayName });
  await createFriendship(user, friend);
  return friend;
}

/** Uploads a sample video, waits for the worker to process it, and returns the clip's id. */
export async function createBackedUpClip(
  { api }: TestUser,
  fields: ClipFields = {},
): Promise<string> {
  const params = { path: { id: randomUUID() } };
  const video = await readFile(SAMPLE_VIDEO_PATH);
  const body = {
    recordedAt: '2026-03-14T18:00:00Z',
    sessionDate: '2026-03-14',
    ...SAMPLE_VIDEO_METADATA,
    ...fields,
  };
  unwrapResponse(await api.PUT('/clips/{id}', { params, body }));
  const { url, headers } = unwrapResponse(
    await api.POST('/clips/{id}/upload-url', {
      params,
      body: { sizeBytes: video.length, contentType: 'video/mp4' },
    }),
  );
  expect((await fetch(url, { method: 'PUT', headers, body: video })).ok).toBe(true);
  unwrapResponse(await api.POST('/clips/{id}/uploaded', { params }));
  await expect
    .poll(async () => (await api.GET('/clips/{id}/play-url', { params })).response.status, {
      timeout: PROCESSING_TIMEOUT_MS,
    })
    .toBe(200);
  return params.path.id;
}

/** Returns the id of a new clip that the owner's friends can play. */
export async function createSharedClip(owner: TestUser, fields: ClipFields = {}): Promise<string> {
  const id = await createBackedUpClip(owner, fields);
  unwrapResponse(await owner.api.PUT('/clips/{id}/share', { params: { path: { id } } }));
  return id;
}
