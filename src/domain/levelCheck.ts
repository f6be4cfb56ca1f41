import type { TherapyProgram } from '../schemas/therapySettings';

import { isInNightWindow } from './nightWindow';
import { computeLowNightLevel, computeTherapyLevel } from './therapyLevel';
import { toTimeHHmm } from './timeOfDay';

/** One gesture that raises the offset by more than this needs a confirmation. */
const MAX_UNCONFIRMED_INCREASE = 3;
/** The device's clock may differ from the phone's at the edges of the night window. */
const NIGHT_EDGE_TOLERANCE_MINUTES = 2;

export interface LevelReport {
  level: number;
  minuteOfDay: number;
  thresholdLevel: number;
  /** Every program that the device may be running: the confirmed one and a pending edit. */
  programs: readonly TherapyProgram[];
}

/**
 * True if `intensityOffset` yields the reported level. The low night level counts only during a
 * low-intensity night: by day it would hide a lower offset, and minus would raise the current.
 */
export function isLevelOfOffset(report: LevelReport, intensityOffset: number): boolean {
  const level = computeTherapyLevel(report.thresholdLevel, intensityOffset);
  return (
    report.level === level ||
    (isLowNightPossible(report) && report.level === computeLowNightLevel(level))
  );
}

export function isLargeIncrease(currentOffset: number, nextOffset: number): boolean {
  return nextOffset - currentOffset > MAX_UNCONFIRMED_INCREASE;
}

function isLowNightPossible({ minuteOfDay, programs }: LevelReport): boolean {
  const times = [-NIGHT_EDGE_TOLERANCE_MINUTES, 0, NIGHT_EDGE_TOLERANCE_MINUTES].map((shift) =>
    toTimeHHmm(minuteOfDay + shift),
  );
  return programs.some(
    (program) =>
      program.sleepMode === 'low' && times.some((time) => isInNightWindow(time, program)),
  );
}
