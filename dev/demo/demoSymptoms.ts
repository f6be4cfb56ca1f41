import { max, range } from 'd3-array';

import { HISTORY_DAY_COUNT } from '../../src/domain/historyRange';
import { addDays } from '../../src/domain/localDate';
import { clampNumber } from '../../src/domain/numbers';
import type { LocalDate } from '../../src/schemas/primitives';

import type { DemoDay } from './demoDay';
import { SeededRandom } from './seededRandom';

const INITIAL_SEVERITY = 5.2;
const FINAL_SEVERITY = 3.4;
const PRESSURE_DROP_SEVERITY = 1.6;
const FLARE_PEAK_SEVERITY = 3.2;
const FLARE_START_PROBABILITY = 0.035;
const MIN_FLARE_DAYS = 4;
const MAX_FLARE_DAYS = 8;

export interface DemoSymptoms {
  /** On the scale of a check-in score, neither rounded nor clamped. */
  severity: number;
  isFlare: boolean;
  isAfterPressureDrop: boolean;
}

export function computeSymptoms(day: DemoDay, isAfterPressureDrop: boolean): DemoSymptoms {
  const progress = clampNumber(1 + day.dayOffset / HISTORY_DAY_COUNT, 0, 1);
  const flareIntensity = computeFlareIntensity(day.date);
  return {
    severity:
      INITIAL_SEVERITY +
      (FINAL_SEVERITY - INITIAL_SEVERITY) * progress +
      FLARE_PEAK_SEVERITY * flareIntensity +
      (isAfterPressureDrop ? PRESSURE_DROP_SEVERITY : 0) +
      new SeededRandom(`severity/${day.date}`).drawNumber(-0.9, 0.9),
    isFlare: flareIntensity > 0,
    isAfterPressureDrop,
  };
}

/** 0 outside a flare; within one, it rises to 1 and falls again. */
function computeFlareIntensity(date: LocalDate): number {
  const intensities = range(MAX_FLARE_DAYS).map((elapsedDays) => {
    const random = new SeededRandom(`flare/${addDays(date, -elapsedDays)}`);
    if (!random.drawBoolean(FLARE_START_PROBABILITY)) return 0;
    const durationDays = random.drawInteger(MIN_FLARE_DAYS, MAX_FLARE_DAYS);
    return elapsedDays < durationDays
      ? Math.sin((Math.PI * (elapsedDays + 1)) / (durationDays + 1))
      : 0;
  });
  return max(intensities) ?? 0;
}
