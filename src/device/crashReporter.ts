export interface CrashReporter {
  setUserId(userId: string | null): void;
  setEnabled(isEnabled: boolean): void;
  reportError(error: unknown): void;
}
