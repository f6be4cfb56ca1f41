import { cross, range, sum } from 'd3-array';

import type { TherapyProgram } from '../schemas/therapySettings';

import { THERAPY_HOURS_PER_FULL_CHARGE } from './assumedDeviceValues';
import { ELECTRODE_LIFE_DAYS, ELECTRODE_LIFE_MINUTES } from './electrodeLife';
import { type MinuteSpan, parseTimeHHmm, wrapMinuteOfDay } from './timeOfDay';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from './timeUnits';

export interface DayPreview {
  nightSpans: MinuteSpan[];
  fullLevelSpans: MinuteSpan[];
  lowLevelSpans: MinuteSpan[];
  sessionCount: number;
  therapyMinutes: number;
  /** The part of `therapyMinutes` inside the night window. */
  nightTherapyMinutes: number;
  daysPerCharge: number;
  daysPerElectrode: number;
}

/**
 * The 24 hours that `program` gives if every session runs to its end. The first session starts at
 * `nightEnd` in sleep mode `none`, as the device does it, and otherwise at midnight.
 */
export function buildDayPreview(program: TherapyProgram): DayPreview {
  const { sleepMode, sessionMinutes, gapMinutes } = program;
  const nightStartMinute = parseTimeHHmm(program.nightStart);
  const nightEndMinute = parseTimeHHmm(program.nightEnd);
  const daytimeMinutes = wrapMinuteOfDay(nightStartMinute - nightEndMinute);
  const daytimeSpans = splitAtMidnight(nightEndMinute, daytimeMinutes);
  const nightSpans = splitAtMidnight(nightStartMinute, MINUTES_PER_DAY - daytimeMinutes);

  const [firstStartMinute, startableMinutes] =
    sleepMode === 'none' ? [nightEndMinute, daytimeMinutes] : [0, MINUTES_PER_DAY];
  const startOffsets = range(0, startableMinutes, sessionMinutes + gapMinutes);
  const sessionSpans = startOffsets.flatMap((offset) =>
    splitAtMidnight(firstStartMinute + offset, Math.min(sessionMinutes, MINUTES_PER_DAY - offset)),
  );
  const nightSessionSpans = intersectSpans(sessionSpans, nightSpans);
  const therapyMinutes = sumSpanMinutes(sessionSpans);

  return {
    nightSpans,
    fullLevelSpans: sleepMode === 'low' ? intersectSpans(sessionSpans, daytimeSpans) : sessionSpans,
    lowLevelSpans: sleepMode === 'low' ? nightSessionSpans : [],
    sessionCount: startOffsets.length,
    therapyMinutes,
    nightTherapyMinutes: sumSpanMinutes(nightSessionSpans),
    daysPerCharge: (THERAPY_HOURS_PER_FULL_CHARGE * MINUTES_PER_HOUR) / therapyMinutes,
    daysPerElectrode: Math.min(ELECTRODE_LIFE_DAYS, ELECTRODE_LIFE_MINUTES / therapyMinutes),
  };
}

function splitAtMidnight(unwrappedStartMinute: number, minuteCount: number): MinuteSpan[] {
  const startMinute = wrapMinuteOfDay(unwrappedStartMinute);
  const endMinute = startMinute + minuteCount;
  if (endMinute <= MINUTES_PER_DAY) return [{ startMinute, endMinute }];
  return [
    { startMinute, endMinute: MINUTES_PER_DAY },
    { startMinute: 0, endMinute: endMinute - MINUTES_PER_DAY },
  ];
}

function intersectSpans(firstSpans: MinuteSpan[], secondSpans: MinuteSpan[]): MinuteSpan[] {
  return cross(firstSpans, secondSpans, (first, second) => ({
    startMinute: Math.max(first.startMinute, second.startMinute),
    endMinute: Math.min(first.endMinute, second.endMinute),
  })).filter(({ startMinute, endMinute }) => startMinute < endMinute);
}

function sumSpanMinutes(spans: MinuteSpan[]): number {
  return sum(spans, ({ startMinute, endMinute }) => endMinute - startMinute);
}
