import type { WeatherSnapshot } from '../schemas/weatherSnapshot';

import { getLocalDayNumber } from './localDate';

export interface PressurePoint {
  observedAt: number;
  pressureHpa: number;
}

/** Splits `snapshots`, oldest first, into segments. A day without a pressure reading is a gap. */
export function buildPressureSegments(snapshots: readonly WeatherSnapshot[]): PressurePoint[][] {
  const segments: PressurePoint[][] = [];
  let previousDayNumber = -Infinity;
  for (const { observedAt, utcOffsetMinutes, pressureHpa } of snapshots) {
    if (pressureHpa === null) continue;
    const dayNumber = getLocalDayNumber(observedAt, utcOffsetMinutes);
    if (dayNumber - previousDayNumber > 1) segments.push([]);
    segments.at(-1)?.push({ observedAt, pressureHpa });
    previousDayNumber = dayNumber;
  }
  return segments;
}

const AXIS_STEP_HPA = 5;
const MIN_AXIS_SPAN_HPA = 10;

/** Multiples of 5 hPa at least 10 apart, so that a small change does not look like a drop. */
export function getPressureAxisBounds(minHpa: number, maxHpa: number): [number, number] {
  const upperBound = Math.ceil(maxHpa / AXIS_STEP_HPA) * AXIS_STEP_HPA;
  const lowerBound = Math.floor(minHpa / AXIS_STEP_HPA) * AXIS_STEP_HPA;
  return [Math.min(lowerBound, upperBound - MIN_AXIS_SPAN_HPA), upperBound];
}
