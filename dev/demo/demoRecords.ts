import { range } from 'd3-array';

import { computeUtcOffsetMinutes } from '../../src/adapters/timeZoneOffset';
import { addDays, getLocalDate, toDayNumber } from '../../src/domain/localDate';
import { getProfileId, getTriggerTagId } from '../../src/domain/recordIds';
import type { LocalDate } from '../../src/schemas/primitives';

import { CUSTOM_TAGS } from './demoCheckIns';
import { buildDemoDay, CURRENT_UNIT, type DemoDay, getInstantMs } from './demoDay';
import { type DemoPairing, generateDeviceRecords } from './demoDevices';
import { generateDayRecords, type RecordsByTable } from './demoHistory';

const MINNEAPOLIS_ZIP_CODE = '55401';

export interface DemoOptions {
  uid: string;
  timeZone: string;
  /** The length of the history at `anchorMs`, that day included. */
  dayCount: number;
  /** The instant of the first seeding. While it is fixed, a later `nowMs` only adds history. */
  anchorMs: number;
  nowMs: number;
}

export function generateDemoRecords(options: DemoOptions): RecordsByTable {
  const { uid, timeZone, dayCount, anchorMs, nowMs } = options;
  const userId = getProfileId(uid);
  const today = getDateInZone(nowMs, timeZone);
  const anchorDate = getDateInZone(anchorMs, timeZone);
  const timeline = { uid, timeZone, anchorDate };
  const days = range(1 - dayCount, toDayNumber(today) - toDayNumber(anchorDate) + 1)
    .map((dayOffset) => buildDemoDay(timeline, addDays(anchorDate, dayOffset)))
    .filter(({ isGap }) => !isGap);
  const dailyRecords = days.map((day) => generateDayRecords(timeline, day));

  function isComplete({ updatedAt }: { updatedAt: number }): boolean {
    return updatedAt <= nowMs;
  }
  const sessions = dailyRecords.flatMap((records) => records.therapySessions).filter(isComplete);
  const createdAt = days[0] ? getInstantMs(days[0], 0) : anchorMs;
  const pairings = days[0] ? listPairings(days) : [{ unit: CURRENT_UNIT, pairedAt: createdAt }];

  return {
    profiles: [
      {
        id: userId,
        authSubject: uid,
        createdAt,
        timezone: timeZone,
        zipCode: dayCount > 0 ? MINNEAPOLIS_ZIP_CODE : null,
        reminderTime: null,
        disclaimerAcceptedAt: createdAt,
        updatedAt: createdAt,
      },
    ],
    ...generateDeviceRecords({ userId, pairings, sessions, nowMs }),
    triggerTags: (dayCount > 0 ? CUSTOM_TAGS : []).map(({ label }) => ({
      id: getTriggerTagId(userId, label),
      userId,
      label,
      updatedAt: createdAt,
    })),
    deletions: [],
    severityEntries: dailyRecords
      .flatMap((records) => records.severityEntries)
      .filter(({ date }) => date < today),
    therapySessions: sessions,
    sleepNights: dailyRecords.flatMap((records) => records.sleepNights).filter(isComplete),
    weatherSnapshots: dailyRecords
      .flatMap((records) => records.weatherSnapshots)
      .filter(isComplete),
  };
}

function getDateInZone(instantMs: number, timeZone: string): LocalDate {
  return getLocalDate(instantMs, computeUtcOffsetMinutes(timeZone, instantMs));
}

function listPairings(days: readonly DemoDay[]): DemoPairing[] {
  return days
    .filter((day, index) => day.unit !== days[index - 1]?.unit)
    .map((day) => ({ unit: day.unit, pairedAt: getInstantMs(day, 0) }));
}
