import type { Insights } from '../../domain/insights';
import type { MetricId } from '../../domain/metrics';
import type { ReportMonthCount, ReportPeriod } from '../../domain/reportPeriod';
import type { TherapyUse } from '../../domain/therapyUse';
import type { ValuesByDate } from '../../domain/trendSeries';
import type { DateRange } from '../../schemas/primitives';
import type { SeverityEntry } from '../../schemas/severityEntry';
import type { DeviceState } from '../../stores/deviceStore';

/** Each section lists the metrics of its `group` and charts `mainMetricId`. */
export const REPORT_SECTIONS = [
  { group: 'therapy', mainMetricId: 'therapyMinutes' },
  { group: 'severity', mainMetricId: 'total' },
  { group: 'sleep', mainMetricId: 'totalSleepMin' },
] as const;

export type ReportSection = (typeof REPORT_SECTIONS)[number];

export interface RangeData {
  range: DateRange;
  valuesByMetric: ReadonlyMap<MetricId, ValuesByDate>;
  therapyUse: TherapyUse;
}

export interface ReportData {
  monthCount: ReportMonthCount;
  interval: ReportPeriod['interval'];
  current: RangeData;
  /** Null if the previous period has no data. */
  previous: RangeData | null;
  /** True if the records were read during a restore. */
  isIncomplete: boolean;
  insights: Insights;
  /** Empty unless the user chose to include notes. */
  entriesWithNotes: SeverityEntry[];
  deviceState: DeviceState;
  uses24HourClock: boolean;
}
