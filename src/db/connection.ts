import { Mutex } from 'async-mutex';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqliteDriver {
  execAsync(sql: string): Promise<void>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  isInTransactionAsync(): Promise<boolean>;
  closeAsync(): Promise<void>;
}

export interface Queryable {
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  getFirst<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null>;
}

export interface Transaction extends Queryable {
  /** Runs one statement and returns the number of rows that it changed. */
  run(sql: string, parameters?: SqlValue[]): Promise<number>;
}

export interface TransactionOptions {
  /** Skips the subscribers, for bookkeeping that no screen shows. */
  isSilent?: boolean;
}

export interface Database extends Queryable {
  /**
   * Commits when `operation` resolves and rolls back when it rejects. The connection is locked
   * meanwhile: `operation` must query through `transaction`, since using the database deadlocks.
   */
  runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
    options?: TransactionOptions,
  ): Promise<Result>;
  /** Calls `listener` after each committed transaction that changed rows. */
  subscribe(listener: () => void): () => void;
  /** Calls the subscribers, after a series of silent transactions. */
  notifySubscribers(): void;
  /** Waits for queued statements first. */
  close(): Promise<void>;
}

/** Wraps `operation` in a transaction. The caller must have exclusive use of `driver`. */
export async function runAtomically<Result>(
  driver: SqliteDriver,
  operation: () => Promise<Result>,
): Promise<Result> {
  await driver.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await driver.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk; a second rollback would hide that error.
    if (await driver.isInTransactionAsync()) await driver.execAsync('ROLLBACK');
    throw error;
  }
}

function createQueryable(getAll: Queryable['getAll']): Queryable {
  return {
    getAll,
    async getFirst<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null> {
      const [row] = await getAll<Row>(sql, parameters);
      return row ?? null;
    },
  };
}

/**
 * Serializes all access to one driver, because expo-sqlite lets any query join an open transaction.
 * A failed call always rejects; `replaceDriver` may then supply the driver for later calls.
 */
export function createDatabase(
  initialDriver: SqliteDriver,
  replaceDriver?: (driver: SqliteDriver, error: unknown) => Promise<SqliteDriver | null>,
): Database {
  let driver = initialDriver;
  const mutex = new Mutex();
  const listeners = new Set<() => void>();
  const unlocked = createQueryable((sql, parameters = []) => driver.getAllAsync(sql, parameters));

  function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      try {
        return await operation();
      } catch (error) {
        const replacement = await replaceDriver?.(driver, error);
        if (replacement) {
          driver = replacement;
          notifySubscribers();
        }
        throw error;
      }
    });
  }

  function notifySubscribers(): void {
    listeners.forEach((listener) => listener());
  }

  return {
    notifySubscribers,
    ...createQueryable((sql, parameters) => runExclusive(() => unlocked.getAll(sql, parameters))),

    async runTransaction(operation, { isSilent = false } = {}) {
      let changedRowCount = 0;
      const transaction: Transaction = {
        ...unlocked,
        async run(sql, parameters = []) {
          const { changes } = await driver.runAsync(sql, parameters);
          changedRowCount += changes;
          return changes;
        },
      };
      const result = await runExclusive(() => runAtomically(driver, () => operation(transaction)));
      if (changedRowCount > 0 && !isSilent) notifySubscribers();
      return result;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    close: () => mutex.runExclusive(() => driver.closeAsync()),
  };
}
