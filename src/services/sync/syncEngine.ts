import { Mutex } from 'async-mutex';

import type { Transaction } from '@/src/db/connection';
import { findClipsByIds } from '@/src/db/repositories/clipRepository';
import { findCollectionById } from '@/src/db/repositories/collectionRepository';
import { findOldestEntry } from '@/src/db/repositories/outboxRepository';
import {
  enqueueClipCreations,
  enqueueCollectionCreation,
  enqueueCreation,
  findLocalOnlyEntity,
} from '@/src/db/repositories/sync/publicationRepository';
import { getSyncState } from '@/src/db/repositories/sync/syncStateRepository';
import type { Clip, Collection } from '@/src/types/library';
import type { EntityReference } from '@/src/types/outbox';

import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import type { SyncContext, SyncEngineDependencies } from './syncContext';

/** Splits a first backup into runs, so that changes from other devices keep arriving meanwhile. */
const MAX_CREATIONS_PER_PUSH = 100;

/**
 * Exchanges the library with the server. Pulls and pushes never overlap: a page that was read before
 * a push and applied after it would revert the pushed edit.
 */
export class SyncEngine {
  private readonly mutex = new Mutex();
  private readonly context: SyncContext;

  constructor(dependencies: SyncEngineDependencies) {
    this.context = { ...dependencies, mergedClipIds: new Map(), rejectedCreations: new Map() };
  }

  pullChanges(): Promise<void> {
    return this.mutex.runExclusive(() => pullChanges(this.context));
  }

  /** Sends the outbox and then, while backup is active, a batch of the rows that the server lacks. */
  async pushChanges(): Promise<void> {
    // The lock is released after each row, so that sharing does not wait for the whole batch.
    for (let rowCount = 0; rowCount < MAX_CREATIONS_PER_PUSH; rowCount += 1) {
      if (!(await this.mutex.runExclusive(() => this.pushNextRow()))) return;
    }
  }

  async hasUnsentChanges(): Promise<boolean> {
    const change = (await findOldestEntry(this.context.database)) ?? (await this.findRowToBackUp());
    return change !== null;
  }

  async publishClips(clipIds: readonly string[]): Promise<Clip[]> {
    const { database, mergedClipIds } = this.context;
    const getCurrentIds = (): string[] => clipIds.map((id) => mergedClipIds.get(id) ?? id);
    await this.publishRows((transaction) => enqueueClipCreations(transaction, getCurrentIds()));
    return this.filterPublishedRows(await findClipsByIds(database, getCurrentIds()));
  }

  async publishCollection(collectionId: string): Promise<Collection | null> {
    await this.publishRows((transaction) => enqueueCollectionCreation(transaction, collectionId));
    const collection = await findCollectionById(this.context.database, collectionId);
    return this.filterPublishedRows(collection ? [collection] : [])[0] ?? null;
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

  private publishRows(enqueue: (transaction: Transaction) => Promise<void>): Promise<void> {
    const { database } = this.context;
    return this.mutex.runExclusive(async () => {
      const { epoch } = await getSyncState(database);
      await pullChanges(this.context);
      const wereCloudCopiesRemoved =
        epoch !== null && epoch !== (await getSyncState(database)).epoch;
      if (!wereCloudCopiesRemoved) await this.enqueueAndPush(enqueue);
    });
  }

  private async enqueueAndPush(
    enqueue: (transaction: Transaction) => Promise<void>,
  ): Promise<void> {
    await this.context.database.runTransaction(enqueue, { isSilent: true });
    await pushChanges(this.context);
  }

  /** Throws the server's error for a row that it refused to create. */
  private filterPublishedRows<Row extends Clip | Collection>(rows: Row[]): Row[] {
    for (const row of rows) {
      const rejection = this.context.rejectedCreations.get(row.id);
      if (rejection && !row.existsOnServer) throw rejection;
    }
    return rows.filter((row) => row.existsOnServer);
  }
}
