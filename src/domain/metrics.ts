import { MAX_SCORE, type ScoreName } from '../schemas/severityEntry';
import type { SleepDimension } from '../schemas/sleepNight';
import type { HistoryTableName } from '../schemas/tables';
import type { WeatherReading } from '../schemas/weatherSnapshot';

interface MetricIdByTable {
  therapySessions: 'therapyMinutes';
  severityEntries: 'total' | ScoreName;
  sleepNights: SleepDimension;
  weatherSnapshots: keyof WeatherReading;
}

/** Except for `therapyMinutes`, an id is also the name of a field in the metric's table. */
export type MetricId = MetricIdByTable[HistoryTableName];

export const METRIC_GROUPS = ['therapy', 'severity', 'sleep', 'weather'] as const;
export type MetricGroup = (typeof METRIC_GROUPS)[number];

export type MetricUnit =
  'minutes' | 'score' | 'percent' | 'count' | 'celsius' | 'hectopascals' | 'hectopascalChange';

interface Metric {
  group: MetricGroup;
  table: HistoryTableName;
  unit: MetricUnit;
  mark: 'bar' | 'line';
  /** The smallest value axis, in `unit`. The axis widens to include values outside it. */
  scale: readonly [min: number, max: number];
}

const THERAPY = { group: 'therapy', table: 'therapySessions' } as const;
const SLEEP = { group: 'sleep', table: 'sleepNights' } as const;
const WEATHER = { group: 'weather', table: 'weatherSnapshots' } as const;
const SEVERITY_SCORE: Metric = {
  group: 'severity',
  table: 'severityEntries',
  unit: 'score',
  mark: 'line',
  scale: [0, MAX_SCORE],
};

export const METRICS: Record<MetricId, Metric> = {
  therapyMinutes: { ...THERAPY, unit: 'minutes', mark: 'bar', scale: [0, 60] },
  total: SEVERITY_SCORE,
  pain: SEVERITY_SCORE,
  fatigue: SEVERITY_SCORE,
  sleep: SEVERITY_SCORE,
  activity: SEVERITY_SCORE,
  mood: SEVERITY_SCORE,
  totalSleepMin: { ...SLEEP, unit: 'minutes', mark: 'bar', scale: [0, 480] },
  efficiencyPct: { ...SLEEP, unit: 'percent', mark: 'line', scale: [80, 100] },
  latencyMin: { ...SLEEP, unit: 'minutes', mark: 'bar', scale: [0, 30] },
  wasoMin: { ...SLEEP, unit: 'minutes', mark: 'bar', scale: [0, 30] },
  awakenings: { ...SLEEP, unit: 'count', mark: 'bar', scale: [0, 4] },
  legMovements: { ...SLEEP, unit: 'count', mark: 'bar', scale: [0, 20] },
  positionChanges: { ...SLEEP, unit: 'count', mark: 'bar', scale: [0, 20] },
  outOfBedMin: { ...SLEEP, unit: 'minutes', mark: 'bar', scale: [0, 10] },
  tempC: { ...WEATHER, unit: 'celsius', mark: 'line', scale: [10, 15] },
  humidityPct: { ...WEATHER, unit: 'percent', mark: 'line', scale: [0, 100] },
  pressureHpa: { ...WEATHER, unit: 'hectopascals', mark: 'line', scale: [1010, 1020] },
  pressureChange24h: { ...WEATHER, unit: 'hectopascalChange', mark: 'bar', scale: [-2, 2] },
};

export const METRIC_IDS = Object.keys(METRICS) as MetricId[];

export const MAIN_METRIC_IDS: Record<MetricGroup, MetricId> = {
  therapy: 'therapyMinutes',
  severity: 'total',
  sleep: 'totalSleepMin',
  weather: 'pressureHpa',
};

export function listMetricIds(group: MetricGroup): MetricId[] {
  return METRIC_IDS.filter((metricId) => METRICS[metricId].group === group);
}

export function isMetricOfTable<T extends HistoryTableName>(
  metricId: MetricId,
  table: T,
): metricId is MetricIdByTable[T] {
  return METRICS[metricId].table === table;
}

export function toFahrenheit(celsius: number): number {
  return (celsius * 9) / 5 + 32;
}
