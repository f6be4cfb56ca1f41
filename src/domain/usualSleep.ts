import { median } from 'd3-array';

import type { DateRange, LocalDate } from '../schemas/primitives';
import { SLEEP_DIMENSIONS, type SleepDimension, type SleepNight } from '../schemas/sleepNight';

import { addDays, isInDateRange } from './localDate';

export const USUAL_NIGHT_COUNT = 30;
export const MIN_USUAL_NIGHT_COUNT = 3;

export type UsualSleep = Record<SleepDimension, number>;

/** The 30 nights before `nightOf`. */
export function getUsualSleepRange(nightOf: LocalDate): DateRange {
  return { startDate: addDays(nightOf, -USUAL_NIGHT_COUNT), endDate: addDays(nightOf, -1) };
}

/**
 * The median of each dimension over the 30 nights before `nightOf`, rounded to an integer.
 * Null if fewer than `MIN_USUAL_NIGHT_COUNT` of them were recorded.
 */
export function computeUsualSleep(
  nights: readonly SleepNight[],
  nightOf: LocalDate,
): UsualSleep | null {
  const range = getUsualSleepRange(nightOf);
  const previousNights = nights.filter((night) => isInDateRange(night.nightOf, range));
  if (previousNights.length < MIN_USUAL_NIGHT_COUNT) return null;

  return Object.fromEntries(
    SLEEP_DIMENSIONS.map((dimension) => [
      dimension,
      Math.round(median(previousNights, (night) => night[dimension]) ?? 0),
    ]),
  ) as UsualSleep;
}
