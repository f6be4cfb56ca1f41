import { MS_PER_MINUTE } from '../domain/timeUnits';

// Android scans every zone identifier when it constructs a formatter.
const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Reads numeric fields from the formatted text, because Hermes on iOS can mislabel parts. */
export function computeUtcOffsetMinutes(timeZone: string, instantMs: number): number {
  const formatter = formatterByTimeZone.get(timeZone) ?? createFormatter(timeZone);
  formatterByTimeZone.set(timeZone, formatter);
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = formatter
    .format(instantMs)
    .split(/\D+/)
    .map(Number);
  // With hour12 false, some engines write midnight as hour 24.
  const localMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return localMs / MS_PER_MINUTE - Math.floor(instantMs / MS_PER_MINUTE);
}

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  // Hermes on iOS can reject an alias such as US/Pacific until it has read it as the default zone.
  new Intl.DateTimeFormat('en-US');
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
}
