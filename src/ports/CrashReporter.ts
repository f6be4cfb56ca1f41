export interface CrashReporter {
  /** Never throws. `operation` is a constant such as `sync.pull` and holds no user data. */
  reportError(error: unknown, operation: string): void;
}
