import { Mutex } from 'async-mutex';

import type { Transaction } from '@/src/db/connection';
import { findClipsByIds } from '@/src/db/repositories/clipRepository';
import { findCollectionById } from '@/src/db/repositories/collectionRepository';
import {
  enqueueClipCreations,
  enqueueCollectionCreation,
  enqueueCreation,
  findLocalOnlyEntity,
} from '@/src/db/repositories/sync/publicationRepository';
import type { Clip, Collection } from '@/src/types/library';
import type { EntityReference } from '@/src/types/outbox';

import { pullChanges } from './pullChanges';
import { findNextEntry, pushChanges } from './pushChanges';
import type { SyncContext, SyncEngineDependencies } from './syncContext';

/** Splits a first backup into runs, so that changes from other devices keep arriving meanwhile. */
const MAX_CREATIONS_PER_PUSH = 100;

type EnqueueFunction = (transaction: Transaction) => Promise<void>;

/**
 * Exchanges the library with the server. Pulls and pushes never overlap: a page that was read before
 * a push and applied after it would revert the pushed edit.
 */
export class SyncEngine {
  private readonly mutex = new Mutex();
  private readonly context: SyncContext;

  constructor(dependencies: SyncEngineDependencies) {
    this.context = {
      ...dependencies,
      mergedClipIds: new Map(),
      rejectedCreations: new Map(),
      deferredRows: [],
    };
  }

  pullChanges(): Promise<void> {
    return this.mutex.runExclusive(() => this.startExchange());
  }

  /** Sends the outbox and then, while backup is active, a batch of the rows that the server lacks. */
  async pushChanges(): Promise<void> {
    // The lock is released after each row, so that sharing does not wait for the whole batch.
    for (let rowCount = 0; rowCount < MAX_CREATIONS_PER_PUSH; rowCount += 1) {
      if (!(await this.mutex.runExclusive(() => this.pushNextRow()))) return;
    }
  }

  async hasUnsentChanges(): Promise<boolean> {
    const change = (await findNextEntry(this.context)) ?? (await this.findRowToBackUp());
    return change !== null;
  }

  /** `mayCreate` is evaluated after the pull, which can reveal that the cloud copies were removed. */
  publishClips(clipIds: readonly string[], mayCreate = (): boolean => true): Promise<Clip[]> {
    const { database, mergedClipIds } = this.context;
    return this.mutex.runExclusive(async () => {
      const getCurrentIds = (): string[] => clipIds.map((id) => mergedClipIds.get(id) ?? id);
      await this.startExchange();
      await this.enqueueAndPush((transaction) =>
        enqueueClipCreations(transaction, mayCreate() ? getCurrentIds() : []),
      );
      const clips = await findClipsByIds(database, getCurrentIds());
      clips.forEach((clip) => this.assertAccepted(clip));
      return clips.filter((clip) => clip.existsOnServer);
    });
  }

  publishCollection(collectionId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.startExchange();
      await this.enqueueAndPush((transaction) =>
        enqueueCollectionCreation(transaction, collectionId),
      );
      const collection = await findCollectionById(this.context.database, collectionId);
      if (collection) this.assertAccepted(collection);
    });
  }

  /** Every exchange begins with a pull, and gives the deferred rows another attempt. */
  private startExchange(): Promise<void> {
    this.context.deferredRows = [];
    return pullChanges(this.context);
  }

  private async findRowToBackUp(): Promise<EntityReference | null> {
    const { database, isBackupActive, rejectedCreations } = this.context;
    return isBackupActive() ? findLocalOnlyEntity(database, [...rejectedCreations.keys()]) : null;
  }

  private async pushNextRow(): Promise<boolean> {
    await pushChanges(this.context);
    const entity = await this.findRowToBackUp();
    if (entity) await this.enqueueAndPush((transaction) => enqueueCreation(transaction, entity));
    return entity !== null;
  }

  private async enqueueAndPush(enqueue: EnqueueFunction): Promise<void> {
    await this.context.database.runTransaction(enqueue, { isSilent: true });
    await pushChanges(this.context);
  }

  /** Throws the server's error if it refused to create `row`, or failed on one of its entries. */
  private assertAccepted({ id, existsOnServer }: Clip | Collection): void {
    const { deferredRows, rejectedCreations } = this.context;
    const error = existsOnServer
      ? deferredRows.find(({ entityId }) => entityId === id)?.error
      : rejectedCreations.get(id);
    if (error) throw error;
  }
}
