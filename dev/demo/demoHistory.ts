import { addDays } from '../../src/domain/localDate';
import { isPressureDrop } from '../../src/domain/pressureDrop';
import type { HistoryTableName, RecordByTable, TableName } from '../../src/schemas/tables';

import { generateSeverityEntry } from './demoCheckIns';
import { buildDemoDay, type DemoDay, type DemoTimeline } from './demoDay';
import { generateSessions, generateSleepNight } from './demoDeviceLog';
import { computeSymptoms } from './demoSymptoms';
import { generateWeatherSnapshots } from './demoWeather';

export type RecordsByTable<Name extends TableName = TableName> = {
  [T in Name]: RecordByTable[T][];
};

/** Every record of one whole day, with the night that follows it. */
export function generateDayRecords(
  timeline: DemoTimeline,
  day: DemoDay,
): RecordsByTable<HistoryTableName> {
  const weatherSnapshots = generateWeatherSnapshots(day);
  const previousSnapshots = generateWeatherSnapshots(buildDemoDay(timeline, addDays(day.date, -1)));
  const isAfterPressureDrop = [...previousSnapshots, ...weatherSnapshots].some(
    ({ pressureChange24h }) => isPressureDrop(pressureChange24h ?? 0),
  );
  const symptoms = computeSymptoms(day, isAfterPressureDrop);
  const entry = generateSeverityEntry(day, symptoms);
  return {
    weatherSnapshots,
    severityEntries: entry ? [entry] : [],
    therapySessions: day.isDeviceWorn ? generateSessions(day, symptoms) : [],
    sleepNights: day.isDeviceWorn ? [generateSleepNight(day, symptoms)] : [],
  };
}
