import type { Database, Transaction } from '@/src/db/connection';
import type { CrashReporter } from '@/src/device/crashReporter';
import { reportUnexpectedError } from '@/src/services/reportUnexpectedError';

import type { SyncService } from './syncService';

export interface CommandDependencies {
  database: Database;
  sync: SyncService;
  crashReporter: CrashReporter;
}

/**
 * Pulls the effects of a command that the server has accepted. A failed pull must not read as a
 * failed command, so `storeKnownEffects` then stands in for it until the next sync.
 */
export async function pullCommandResult(
  { database, sync, crashReporter }: CommandDependencies,
  storeKnownEffects: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  try {
    await sync.pullChanges();
  } catch (error) {
    reportUnexpectedError(crashReporter, error);
    await database.runTransaction(storeKnownEffects);
  }
}
