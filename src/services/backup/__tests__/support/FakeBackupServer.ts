import { delay } from 'es-toolkit';
import { randomUUID } from 'node:crypto';

import {
  buildProfile,
  buildServerClip,
  buildSyncPage,
} from '@/src/api/__tests__/support/apiFactories';
import type { Profile, Schemas } from '@/src/api/types';

type ServerClip = Schemas['Clip'];
type Reply = [status: number, body?: unknown];

const UUID_PATTERN = /[0-9a-f-]{36}/;

export function createErrorReply(status: number, code: string): Reply {
  return [status, { code, message: code }];
}

/** One account's side of the API, reduced to what backup calls. Processing finishes at once. */
export class FakeBackupServer {
  readonly clips = new Map<string, ServerClip>();
  /** The clips whose PUT reached the object store. */
  readonly storedClipIds = new Set<string>();
  /** Replies that replace the regular ones, by route, such as `POST /clips/{id}/uploaded`. */
  readonly overrides = new Map<string, Reply>();
  notifications: Schemas['Notification'][] = [];
  isReachable = true;
  latencyMs = 0;
  profile: Profile;
  private revision = 0;
  private epoch = 0;

  constructor(profile: Partial<Profile> = {}) {
    this.profile = buildProfile({ id: randomUUID(), backupEnabled: true, ...profile });
  }

  updateClip(id: string, changes: Partial<ServerClip>) {
    const clip = buildServerClip({ ...this.clips.get(id), ...changes, id });
    this.clips.set(id, clip);
    this.revision += 1;
    return clip;
  }

  /** Adds a clip that another device backed up, and returns its id. */
  addBackedUpClip(fields: Partial<ServerClip> = {}) {
    return this.updateClip(randomUUID(), { cloudState: 'backedUp', ...fields }).id;
  }

  removeCloudCopies() {
    this.clips.clear();
    this.epoch += 1;
    this.profile.backupEnabled = false;
  }

  async handleRequest(request: Request) {
    if (this.latencyMs > 0) await delay(this.latencyMs);
    if (!this.isReachable) throw new TypeError('Network request failed');
    const { pathname } = new URL(request.url);
    const route = `${request.method} ${pathname.replace(UUID_PATTERN, '{id}')}`;
    const id = UUID_PATTERN.exec(pathname)?.[0] ?? '';
    const requestBody = JSON.parse((await request.text()) || '{}') as object;
    const [status, body] = this.overrides.get(route) ?? this.createReply(route, id, requestBody);
    return new Response(body === undefined ? null : JSON.stringify(body), { status });
  }

  private createReply(route: string, id: string, body: object): Reply {
    const clips = [...this.clips.values()];
    switch (route) {
      case 'POST /auth/signin':
        return [200, { accessToken: 'access', refreshToken: 'refresh', user: this.profile }];
      case 'GET /account':
      case 'PATCH /account':
        return [200, Object.assign(this.profile, body)];
      case 'GET /sync':
        return [200, buildSyncPage({ clips, cursor: this.revision, syncEpoch: this.epoch })];
      case 'PUT /clips/{id}':
      case 'PATCH /clips/{id}':
        return [200, this.updateClip(id, body)];
      case 'POST /clips/{id}/upload-url':
        this.updateClip(id, { cloudState: 'none' });
        return [200, { url: id, headers: {} }];
      case 'POST /clips/{id}/uploaded':
        if (!this.storedClipIds.has(id)) return createErrorReply(409, 'upload_missing');
        return [200, this.updateClip(id, { cloudState: 'backedUp' })];
      case 'GET /clips/{id}/download-url':
        return [200, { url: id, fileName: `${id}.mov`, sizeBytes: 1_000_000 }];
      case 'POST /poster-urls':
        return [200, { results: this.listPosters(body as Schemas['PosterUrlsInputRequest']) }];
      case 'GET /account/storage':
        return [200, this.getStorageUsage(clips)];
      case 'DELETE /account/cloud-copies':
        this.removeCloudCopies();
        return [204];
      case 'GET /notifications':
        return [200, { results: this.notifications }];
      default:
        return createErrorReply(404, 'not_found');
    }
  }

  private listPosters({ clipIds }: Schemas['PosterUrlsInputRequest']) {
    return clipIds.map((clipId) => ({ ...this.clips.get(clipId), clipId, url: clipId }));
  }

  private getStorageUsage(clips: ServerClip[]): Schemas['StorageUsage'] {
    const backedUpClipCount = clips.filter((clip) => clip.cloudState === 'backedUp').length;
    return {
      backedUpClipCount,
      sharedClipCount: clips.filter((clip) => clip.shared).length,
      usedBytes: backedUpClipCount * 48 * 1024 ** 2,
      quotaBytes: 200 * 1024 ** 3,
      maxClipBytes: 4 * 1024 ** 3,
      maxClipDurationSec: 3600,
    };
  }
}
