import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand';

import { createApiClient, unwrapResponse } from '@/src/api/client';
import { NetworkError } from '@/src/api/errors';
import type { Profile } from '@/src/api/types';
import { insertTestClip } from '@/src/db/__tests__/support/clipFactory';
import { createTestDatabase } from '@/src/db/__tests__/support/testDatabase';
import type { Database, Transaction } from '@/src/db/connection';
import { findClipById, updateClips } from '@/src/db/repositories/clipRepository';
import { createCollection } from '@/src/db/repositories/collectionRepository';
import { createTag } from '@/src/db/repositories/tagRepository';
import { createProfileService } from '@/src/services/account/profileService';
import { createSyncService, type SyncService } from '@/src/services/sync/syncService';
import type { Preferences } from '@/src/store/preferencesStore';
import type { ProfileState } from '@/src/store/profileStore';
import type { ClipChanges, NewClip } from '@/src/types/library';

import { API_URL } from '../../support/stackConfig';
import type { TestUser } from '../../support/users';

type RequestHook = (request: Request) => Promise<void> | void;

/** One phone without its screens: the app's database, API client and sync service, in Node. */
export class SyncClient {
  sync: SyncService;
  /** The hooks see every library request. Throwing drops the request or its response. */
  beforeRequest?: RequestHook;
  afterResponse?: (request: Request, response: Response, body: unknown) => Promise<void> | void;

  /** The method and path of each write that was sent. */
  readonly sentWrites: string[] = [];
  readonly deletedFilePaths: string[] = [];
  readonly reportedErrors: unknown[] = [];
  readonly preferencesStore = createStore(() => ({ uploadConsent: 'granted' }) as Preferences);
  private readonly profileStore;

  private constructor(
    private readonly user: TestUser,
    readonly database: Database,
    profile: Profile,
  ) {
    this.profileStore = createStore<ProfileState>(() => ({ profile, pendingChanges: {} }));
    this.sync = this.createService();
  }

  static async create(user: TestUser) {
    const profile = unwrapResponse(await user.api.GET('/account'));
    return new SyncClient(user, await createTestDatabase(), profile);
  }

  /** Discards the service's memory and keeps what is persisted. */
  restartApp() {
    this.sync = this.createService();
  }

  /** Calls a repository function in its own transaction. */
  runWrite<Arguments extends unknown[], Result>(
    write: (transaction: Transaction, ...args: Arguments) => Promise<Result>,
    ...args: Arguments
  ) {
    return this.database.runTransaction((transaction) => write(transaction, ...args));
  }

  async importClip(fields: Partial<NewClip> = {}) {
    return (await insertTestClip(this.database, fields)).id;
  }

  editClip(clipId: string, changes: ClipChanges) {
    return this.runWrite(updateClips, [clipId], changes);
  }

  findClip(clipId: string) {
    return findClipById(this.database, clipId);
  }

  async createTag(name: string) {
    return (await this.runWrite(createTag, { id: randomUUID(), name })).id;
  }

  async createCollection(clipIds: string[], name = 'Meet prep') {
    const id = randomUUID();
    await this.runWrite(createCollection, { id, name, kind: 'highlight', clipIds });
    return id;
  }

  /** Runs `action` after the next pull, just before the first write of the push. */
  runBeforeNextWrite(action: () => Promise<unknown>) {
    this.beforeRequest = async (request) => {
      if (request.method === 'GET') return;
      this.beforeRequest = undefined;
      await action();
    };
  }

  /** The server commits the next write, and its response never arrives. */
  dropNextWriteResponse() {
    this.afterResponse = (request) => {
      if (request.method === 'GET') return;
      this.afterResponse = undefined;
      throw new NetworkError('Response dropped');
    };
  }

  private createApi() {
    const getAccessToken = async () => this.user.accessToken;
    const api = createApiClient(API_URL, { getAccessToken, refreshAccessToken: getAccessToken });
    api.use({
      onRequest: async ({ request, schemaPath }) => {
        if (schemaPath === '/account') return;
        await this.beforeRequest?.(request);
        if (request.method !== 'GET') this.sentWrites.push(`${request.method} ${schemaPath}`);
      },
      onResponse: async ({ request, response, schemaPath }) => {
        if (schemaPath === '/account') return;
        await this.afterResponse?.(request, response, request.body && (await request.json()));
      },
    });
    return api;
  }

  private createService() {
    const { database, preferencesStore, profileStore } = this;
    const api = this.createApi();
    const crashReporter = {
      reportError: (error: unknown) => void this.reportedErrors.push(error),
      setUserId() {},
      setEnabled() {},
    };
    const deleteFile = async (path: string) => void this.deletedFilePaths.push(path);
    return createSyncService({
      api,
      database,
      preferencesStore,
      profileStore,
      crashReporter,
      device: { crashReporter, fileStorage: { deleteFile } },
      profile: createProfileService({ api, profileStore, crashReporter }),
      realtime: { subscribe: () => () => {} },
      appStateStore: createStore(() => ({ isForeground: true })),
      connectivityStore: createStore(() => ({ isOnline: true, isUnmetered: true })),
    });
  }
}

/** Syncs the clients one after the other. */
export async function syncInOrder(...clients: SyncClient[]) {
  for (const client of clients) await client.sync.syncAccount();
}
