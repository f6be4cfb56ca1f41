import Bugsnag from '@bugsnag/expo';

import type { CrashReporter } from '../../ports/CrashReporter';

import { sanitizeEvent } from './sanitizeEvent';

const EVERY_KEY = /^/;
const DISABLED_REPORTER: CrashReporter = { reportError: () => undefined };

/** Starts Bugsnag, which then also reports unhandled errors. With a null `apiKey` it sends nothing. */
export function createCrashReporter(apiKey: string | null): CrashReporter {
  if (apiKey === null) return DISABLED_REPORTER;
  ignoreFailure(() =>
    Bugsnag.start({
      apiKey,
      logger: null,
      autoTrackSessions: false,
      // Breadcrumbs hold console output and request URLs, and with those the user's coordinates.
      enabledBreadcrumbTypes: [],
      // Bugsnag copies a thrown value that is not an Error into the metadata.
      redactedKeys: [EVERY_KEY],
      onError: sanitizeEvent,
    }),
  );
  if (!Bugsnag.isStarted()) return DISABLED_REPORTER;
  return {
    reportError: (error, operation) =>
      ignoreFailure(() =>
        Bugsnag.notify(error as Error, (event) => {
          event.context = operation;
        }),
      ),
  };
}

/** Crash reporting must never be the cause of a crash. */
function ignoreFailure(action: () => unknown): void {
  try {
    action();
  } catch {
    // There is nowhere left to report this error.
  }
}
