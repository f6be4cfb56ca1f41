import type { DeviceStatus } from '../schemas/deviceProtocol';
import type { StatusSnapshot } from '../schemas/statusSnapshot';

import { MS_PER_SECOND } from './timeUnits';

/** A status has whole seconds and arrives late, so smaller shifts of a deadline are noise. */
const DEADLINE_JITTER_MS = 2000;

export function toStatusSnapshot(
  { remainingSec, nextStartSec, ...fields }: DeviceStatus,
  receivedAt: number,
  previous: StatusSnapshot | null,
): StatusSnapshot {
  function toDeadline(
    seconds: number | null,
    previousDeadline: number | null = null,
  ): number | null {
    if (seconds === null) return null;
    const deadline = receivedAt + seconds * MS_PER_SECOND;
    const isJitter =
      previousDeadline !== null && Math.abs(deadline - previousDeadline) < DEADLINE_JITTER_MS;
    return isJitter ? previousDeadline : deadline;
  }

  return {
    ...fields,
    receivedAt,
    endsAt: toDeadline(fields.state === 'running' ? remainingSec : null, previous?.endsAt),
    nextStartAt: toDeadline(fields.state === 'idle' ? nextStartSec : null, previous?.nextStartAt),
  };
}

/** Compares every field except `receivedAt`. */
export function isSameStatus(first: StatusSnapshot, second: StatusSnapshot): boolean {
  const fieldNames = Object.keys(first) as (keyof StatusSnapshot)[];
  return fieldNames.every((name) => name === 'receivedAt' || first[name] === second[name]);
}

/** The end of the running session, or else the start of the next one. */
export function getDeadline(status: StatusSnapshot | null): number | null {
  return status?.endsAt ?? status?.nextStartAt ?? null;
}

/** True when no session is running and none is scheduled. */
export function isTherapyStopped(status: StatusSnapshot): boolean {
  return getDeadline(status) === null;
}
