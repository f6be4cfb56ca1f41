import { greatest, group, mean } from 'd3-array';

import { fromDayNumber, getLocalDayNumber } from './localDate';
import type { ValuesByDate } from './trendSeries';
import type { LocalDate } from '../schemas/primitives';
import type { SleepNight } from '../schemas/sleepNight';
import type { WeatherReading, WeatherSnapshot } from '../schemas/weatherSnapshot';

/** Of several records with the same `nightOf`, keeps the one with the most sleep. */
export function selectLongestNights(nights: readonly SleepNight[]): SleepNight[] {
  return [...group(nights, (night) => night.nightOf).values()].flatMap(
    (candidates) => greatest(candidates, (night) => night.totalSleepMin) ?? [],
  );
}

/** The mean of each local date's snapshots. A snapshot whose `field` is null is ignored. */
export function averageWeatherByDate(
  snapshots: readonly WeatherSnapshot[],
  field: keyof WeatherReading,
): ValuesByDate {
  const snapshotsByDayNumber = group(snapshots, ({ observedAt, utcOffsetMinutes }) =>
    getLocalDayNumber(observedAt, utcOffsetMinutes),
  );
  const valuesByDate = new Map<LocalDate, number>();
  for (const [dayNumber, daySnapshots] of snapshotsByDayNumber) {
    const value = mean(daySnapshots, (snapshot) => snapshot[field]);
    if (value !== undefined) valuesByDate.set(fromDayNumber(dayNumber), value);
  }
  return valuesByDate;
}
