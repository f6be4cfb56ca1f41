import type { CrashReporter } from '../ports/CrashReporter';

/** Reports the failure of a `task` that no caller awaits. */
export function runInBackground(
  { crashReporter }: { crashReporter: CrashReporter },
  operation: string,
  task: Promise<unknown>,
): void {
  task.catch((error: unknown) => {
    crashReporter.reportError(error, operation);
  });
}
