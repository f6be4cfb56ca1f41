import { isInDateRange, toDayNumber } from '../domain/localDate';
import { getPlannedEnd } from '../domain/provisionalSession';
import { MS_PER_DAY, MS_PER_MINUTE } from '../domain/timeUnits';
import type { DateRange } from '../schemas/primitives';
import type { HistoryTableName, RecordByTable } from '../schemas/tables';

type RecordFilters = { [T in HistoryTableName]: (record: RecordByTable[T]) => boolean };

/** A record matches by its own local date. A session matches if any part of it is in `range`. */
export function createDateRangeFilters(range: DateRange): RecordFilters {
  const localStartMs = toDayNumber(range.startDate) * MS_PER_DAY;
  const localEndMs = (toDayNumber(range.endDate) + 1) * MS_PER_DAY;
  return {
    severityEntries: (entry) => isInDateRange(entry.date, range),
    sleepNights: (night) => isInDateRange(night.nightOf, range),
    therapySessions: (session) => {
      const offsetMs = session.utcOffsetMinutes * MS_PER_MINUTE;
      const endedAt = session.endedAt ?? getPlannedEnd(session);
      return session.startedAt + offsetMs < localEndMs && endedAt + offsetMs > localStartMs;
    },
    weatherSnapshots: (snapshot) => {
      const localMs = snapshot.observedAt + snapshot.utcOffsetMinutes * MS_PER_MINUTE;
      return localMs >= localStartMs && localMs < localEndMs;
    },
  };
}
