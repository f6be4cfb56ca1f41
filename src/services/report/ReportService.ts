import { METRIC_IDS, METRICS } from '../../domain/metrics';
import { getReportPeriod, type ReportMonthCount } from '../../domain/reportPeriod';
import { summarizeTherapyUse } from '../../domain/therapyUse';
import { computeRangeMean, type RangeMean } from '../../domain/trendSeries';
import type { DateRange } from '../../schemas/primitives';
import type { SeverityEntry } from '../../schemas/severityEntry';
import { getToday } from '../currentTime';
import type { DeviceServices } from '../device/DeviceServices';
import type { HistoryService } from '../history/HistoryService';
import type { InsightService } from '../insights/InsightService';
import type { UserContext } from '../userContext';

import { renderReport } from './renderReport';
import { type RangeData, REPORT_SECTIONS, type ReportSection } from './reportData';

const REPORT_METRIC_IDS = METRIC_IDS.filter((metricId) => METRICS[metricId].group !== 'weather');

export interface ReportOptions {
  monthCount: ReportMonthCount;
  includesNotes: boolean;
}

export interface ReportSummary {
  sections: (ReportSection & RangeMean)[];
  noteCount: number;
}

/** Creates the physician report. */
export class ReportService {
  constructor(
    private readonly context: UserContext,
    private readonly device: DeviceServices,
    private readonly history: HistoryService,
    private readonly insights: InsightService,
  ) {}

  /** The main figure of each section, which the user sees before sharing. */
  async getSummary(range: DateRange): Promise<ReportSummary> {
    const sections = await Promise.all(
      REPORT_SECTIONS.map(async (section) => ({
        ...section,
        ...computeRangeMean(await this.history.getDailyValues(section.mainMetricId, range), range),
      })),
    );
    return { sections, noteCount: (await this.listEntriesWithNotes(range)).length };
  }

  async shareReport({ monthCount, includesNotes }: ReportOptions): Promise<void> {
    const { clock, documentSharer } = this.context;
    const { range, previousRange, interval } = getReportPeriod(getToday(clock), monthCount);
    const isIncomplete = this.history.isRestorePending();
    const [current, previous, insights, entriesWithNotes] = await Promise.all([
      this.readRangeData(range),
      previousRange && this.readRangeData(previousRange),
      this.insights.getInsights(range),
      includesNotes ? this.listEntriesWithNotes(range) : [],
    ]);
    const html = renderReport({
      monthCount,
      interval,
      current,
      previous: previous && hasValues(previous) ? previous : null,
      isIncomplete,
      insights,
      entriesWithNotes,
      deviceState: this.device.store.getState(),
      uses24HourClock: clock.uses24HourClock(),
    });
    await documentSharer.sharePdf(
      `Stillmere-report-${range.startDate}-to-${range.endDate}.pdf`,
      html,
    );
  }

  private async readRangeData(range: DateRange): Promise<RangeData> {
    const metricEntries = await Promise.all(
      REPORT_METRIC_IDS.map(
        async (metricId) => [metricId, await this.history.getDailyValues(metricId, range)] as const,
      ),
    );
    return {
      range,
      valuesByMetric: new Map(metricEntries),
      therapyUse: summarizeTherapyUse(await this.device.sessions.listSessions(range), range),
    };
  }

  private async listEntriesWithNotes(range: DateRange): Promise<SeverityEntry[]> {
    return (await this.history.listSeverityEntries(range)).filter(({ note }) => note !== '');
  }
}

function hasValues({ valuesByMetric }: RangeData): boolean {
  return [...valuesByMetric.values()].some(({ size }) => size > 0);
}
