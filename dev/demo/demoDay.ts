import { computeUtcOffsetMinutes } from '../../src/adapters/timeZoneOffset';
import { toDayNumber } from '../../src/domain/localDate';
import { getDeviceId, getProfileId } from '../../src/domain/recordIds';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../src/domain/timeUnits';
import type { LocalDate } from '../../src/schemas/primitives';
import { DEFAULT_UNIT } from '../../test/fakes/simulatedUnit';

import { SeededRandom } from './seededRandom';

export interface DemoUnit {
  serial: string;
  firmware: string;
  thresholdLevel: number;
}

export const CURRENT_UNIT: DemoUnit = { ...DEFAULT_UNIT, thresholdLevel: 40 };
const REPLACED_UNIT: DemoUnit = { serial: 'SM-118342', firmware: '1.9.6', thresholdLevel: 36 };
const REPLACEMENT_DAY_OFFSET = -290;

/** Recurs every year. The bounds are inclusive, as `MM-DD`. */
const HOLIDAY = { start: '07-10', gapStart: '07-14', gapEnd: '07-20', end: '07-23' };
const HOLIDAY_TIME_ZONE = 'Pacific/Honolulu';

const UNWORN_DAY_PROBABILITY = 0.04;
const ANCHOR_MARGIN_DAYS = 3;

export interface DemoTimeline {
  uid: string;
  timeZone: string;
  /** The date of the first seeding. The device replacement and the improvement count from it. */
  anchorDate: LocalDate;
}

export interface DemoDay {
  date: LocalDate;
  /** Days after `anchorDate`; negative before it. */
  dayOffset: number;
  utcOffsetMinutes: number;
  userId: string;
  unit: DemoUnit;
  deviceId: string;
  /** True on the holiday dates that have no record in any table. */
  isGap: boolean;
  isDeviceWorn: boolean;
}

/** Such days have no missing record, early stop or storm, so that Home opens in a known state. */
export function isNearAnchor(dayOffset: number): boolean {
  return Math.abs(dayOffset) <= ANCHOR_MARGIN_DAYS;
}

export function buildDemoDay(timeline: DemoTimeline, date: LocalDate): DemoDay {
  const dayOffset = toDayNumber(date) - toDayNumber(timeline.anchorDate);
  const monthDay = date.slice(5);
  const isHoliday =
    !isNearAnchor(dayOffset) && monthDay >= HOLIDAY.start && monthDay <= HOLIDAY.end;
  const timeZone = isHoliday ? HOLIDAY_TIME_ZONE : timeline.timeZone;
  const userId = getProfileId(timeline.uid);
  const unit = dayOffset < REPLACEMENT_DAY_OFFSET ? REPLACED_UNIT : CURRENT_UNIT;
  // Sessions on the return day could overlap those of the next morning in `timeline.timeZone`.
  const isReturnDay = monthDay === HOLIDAY.end;
  const isSkipped = new SeededRandom(`unworn/${date}`).drawBoolean(UNWORN_DAY_PROBABILITY);
  return {
    date,
    dayOffset,
    utcOffsetMinutes: computeUtcOffsetMinutes(timeZone, Date.parse(date) + MS_PER_DAY / 2),
    userId,
    unit,
    deviceId: getDeviceId(userId, unit.serial),
    isGap: isHoliday && monthDay >= HOLIDAY.gapStart && monthDay <= HOLIDAY.gapEnd,
    isDeviceWorn: isNearAnchor(dayOffset) || !(isReturnDay || isSkipped),
  };
}

export function getInstantMs(day: DemoDay, minuteOfDay: number): number {
  return Date.parse(day.date) + (minuteOfDay - day.utcOffsetMinutes) * MS_PER_MINUTE;
}
