import type { Event } from '@bugsnag/expo';

import { AuthError } from '../../ports/AuthClient';

const REDACTED = '[REDACTED]';

const ALLOWED_ERROR_CLASSES = new Set([
  'AuthError',
  'BleError',
  'CloudStoreError',
  'DeviceLinkError',
  'FirebaseError',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'TimeoutError',
  'TypeError',
  'ZodError',
]);

/** The stack parser takes a line of a multi-line message for a frame, so frames are checked too. */
const ALLOWED_FRAME_FILE = /\.(bundle|jsbundle|[jt]sx?)($|[?/])/;

/**
 * Reduces `event` to known error classes, code locations, and the app's and phone's versions. Any
 * message can quote a record, so no message is sent.
 */
export function sanitizeEvent(event: Event): void {
  const originalError: unknown = event.originalError;
  event.errors = event.errors.map(({ errorClass, stacktrace, type }) => ({
    type,
    errorClass: ALLOWED_ERROR_CLASSES.has(errorClass) ? errorClass : 'Error',
    errorMessage: (originalError instanceof AuthError && originalError.code) || REDACTED,
    stacktrace: stacktrace.filter(
      ({ file, columnNumber }) => columnNumber !== undefined && ALLOWED_FRAME_FILE.test(file),
    ),
  }));
  event.breadcrumbs = [];
  // Both ids default to one that lasts as long as the installation.
  event.setUser(REDACTED);
  event.device.id = REDACTED;
  event.request = { clientIp: REDACTED };
}
