import { MAX_LEVEL, MIN_LEVEL } from '../schemas/primitives';

import { LOW_NIGHT_LEVEL_PCT } from './assumedDeviceValues';
import { clampNumber } from './numbers';

/** `thresholdLevel` × 1.3 + `intensityOffset` × 2, rounded half up and clamped to 1..100. */
export function computeTherapyLevel(thresholdLevel: number, intensityOffset: number): number {
  // Tenths keep the sum exact, so that a half always rounds up.
  const levelInTenths = thresholdLevel * 13 + intensityOffset * 20;
  return clampNumber(Math.round(levelInTenths / 10), MIN_LEVEL, MAX_LEVEL);
}

export function computeLowNightLevel(level: number): number {
  return Math.round((level * LOW_NIGHT_LEVEL_PCT) / 100);
}
