import type { LocalDate } from '../schemas/primitives';
import type { SleepNight } from '../schemas/sleepNight';
import type { WeatherReading, WeatherSnapshot } from '../schemas/weatherSnapshot';

import { DailyTotals } from './DailyTotals';
import { getLocalDayNumber } from './localDate';
import type { ValuesByDate } from './trendSeries';

/** Of several records with the same `nightOf`, keeps the one with the most sleep. */
export function selectLongestNights(nights: readonly SleepNight[]): SleepNight[] {
  const nightsByDate = new Map<LocalDate, SleepNight>();
  for (const night of nights) {
    const longest = nightsByDate.get(night.nightOf);
    if (!longest || night.totalSleepMin > longest.totalSleepMin) {
      nightsByDate.set(night.nightOf, night);
    }
  }
  return [...nightsByDate.values()];
}

/** The mean of each local date's snapshots. A snapshot whose `field` is null is ignored. */
export function averageWeatherByDate(
  snapshots: readonly WeatherSnapshot[],
  field: keyof WeatherReading,
): ValuesByDate {
  const totals = new DailyTotals();
  for (const snapshot of snapshots) {
    const value = snapshot[field];
    if (value === null) continue;
    totals.addValue(getLocalDayNumber(snapshot.observedAt, snapshot.utcOffsetMinutes), value);
  }
  return totals.mapByDate(({ sum, count }) => sum / count);
}
