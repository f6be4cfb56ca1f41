import { range, sum } from 'd3-array';

import { toDayNumber } from '../../src/domain/localDate';
import { clampNumber, roundToDecimals } from '../../src/domain/numbers';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../src/domain/timeUnits';
import type { WeatherSnapshot } from '../../src/schemas/weatherSnapshot';

import { type DemoDay, getInstantMs, isNearAnchor } from './demoDay';
import { createDemoId, SeededRandom } from './seededRandom';

// An `epochDay` is a day number with the local time of day as its fraction.

const OBSERVATION_HOURS = [7, 13, 19];
const STORM_PROBABILITY = 0.11;
const STORM_WIDTH_DAYS = 0.8;
const STORM_REACH_DAYS = 3;

interface Storm {
  centerEpochDay: number;
  depthHpa: number;
}

/** Follows the climate of Minneapolis. */
export function generateWeatherSnapshots(day: DemoDay): WeatherSnapshot[] {
  const random = new SeededRandom(`weather/${day.date}`);
  const storms = listNearbyStorms(day);
  return OBSERVATION_HOURS.map((hour) => {
    const minuteOfDay = hour * MINUTES_PER_HOUR + random.drawInteger(0, 50);
    const observedAt = getInstantMs(day, minuteOfDay);
    const epochDay = toDayNumber(day.date) + minuteOfDay / MINUTES_PER_DAY;
    const pressureHpa = computePressure(epochDay, storms);
    const humidityPct =
      62 +
      8 * computeWave(epochDay, 365.25) +
      10 * computeWave(epochDay - 0.2, 1) +
      1.5 * sumStormDepth(epochDay, storms) +
      random.drawNumber(-6, 6);
    return {
      id: createDemoId(`weather/${day.userId}/${day.date}/${hour}`),
      userId: day.userId,
      observedAt,
      utcOffsetMinutes: day.utcOffsetMinutes,
      tempC: roundToDecimals(computeTemperature(epochDay) + random.drawNumber(-1.5, 1.5), 1),
      humidityPct: Math.round(clampNumber(humidityPct, 20, 99)),
      pressureHpa: roundToDecimals(pressureHpa, 1),
      pressureChange24h: roundToDecimals(pressureHpa - computePressure(epochDay - 1, storms), 1),
      updatedAt: observedAt,
    };
  });
}

function listNearbyStorms(day: DemoDay): Storm[] {
  return range(-STORM_REACH_DAYS, STORM_REACH_DAYS).flatMap((distanceDays) => {
    const dayNumber = toDayNumber(day.date) + distanceDays;
    const random = new SeededRandom(`storm/${dayNumber}`);
    return random.drawBoolean(STORM_PROBABILITY) && !isNearAnchor(day.dayOffset + distanceDays)
      ? { centerEpochDay: dayNumber + random.drawNumber(0, 1), depthHpa: random.drawNumber(7, 18) }
      : [];
  });
}

function sumStormDepth(epochDay: number, storms: readonly Storm[]): number {
  return sum(
    storms,
    ({ centerEpochDay, depthHpa }) =>
      depthHpa * Math.exp(-(((epochDay - centerEpochDay) / STORM_WIDTH_DAYS) ** 2)),
  );
}

function computePressure(epochDay: number, storms: readonly Storm[]): number {
  const fairWeatherHpa = 1018 + 2 * computeWave(epochDay, 365.25) + 3.5 * computeWave(epochDay, 25);
  return fairWeatherHpa - sumStormDepth(epochDay, storms);
}

/** Lowest in mid-January and at 03:00, with warm and cold spells of about ten days. */
function computeTemperature(epochDay: number): number {
  return (
    8 -
    16 * computeWave(epochDay - 17, 365.25) -
    4 * computeWave(epochDay - 0.125, 1) +
    3.5 * computeWave(epochDay, 9.7)
  );
}

function computeWave(epochDay: number, periodDays: number): number {
  return Math.cos((2 * Math.PI * epochDay) / periodDays);
}
