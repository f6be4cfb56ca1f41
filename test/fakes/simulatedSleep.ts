import { randomLcg } from 'd3-random';

import { toDayNumber } from '../../src/domain/localDate';
import type { LoggedSleepNight } from '../../src/schemas/deviceProtocol';
import type { LocalDate } from '../../src/schemas/primitives';

/** A plausible night that depends only on its arguments. `restlessness` runs from 0 to 1. */
export function simulateSleepNight(
  nightOf: LocalDate,
  restlessness = 0.4,
): Omit<LoggedSleepNight, 'id'> {
  // Consecutive integer seeds would give nearly equal first values.
  const getRandom = randomLcg(Math.abs(Math.sin(toDayNumber(nightOf)) * 10_000) % 1);
  function pickValue(calmValue: number, restlessValue: number): number {
    const fraction = restlessness * 0.6 + getRandom() * 0.4;
    return Math.round(calmValue + (restlessValue - calmValue) * fraction);
  }

  const totalSleepMin = pickValue(490, 280);
  const latencyMin = pickValue(6, 62);
  const wasoMin = pickValue(10, 96);
  return {
    nightOf,
    totalSleepMin,
    efficiencyPct: Math.round((100 * totalSleepMin) / (totalSleepMin + latencyMin + wasoMin)),
    latencyMin,
    wasoMin,
    awakenings: pickValue(0, 8),
    legMovements: pickValue(10, 80),
    positionChanges: pickValue(8, 32),
    outOfBedMin: Math.min(wasoMin, pickValue(0, 26)),
  };
}
