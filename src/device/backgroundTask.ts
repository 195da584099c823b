/** One background run. `signal` aborts when the system is about to end it. */
export type BackgroundTaskHandler = (signal: AbortSignal) => Promise<void>;

/** Schedules the handler that the entry point defines. Both methods are idempotent. */
export interface BackgroundTask {
  /** Requests periodic runs, at least 15 minutes apart; the system chooses the times. */
  register(): Promise<void>;
  unregister(): Promise<void>;
}
