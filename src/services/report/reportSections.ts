import { listMetricIds, type MetricId, METRICS } from '../../domain/metrics';
import {
  buildRangeSeries,
  computeRangeMean,
  type RangeMean,
  type ValuesByDate,
} from '../../domain/trendSeries';
import { getText } from '../../locales';
import { formatNumber } from '../../locales/format';
import { formatMetricValue, getMetricLabel } from '../../locales/formatMetric';

import { buildChartView, type ChartView } from './reportChart';
import type { RangeData, ReportData, ReportSection } from './reportData';
import { TABLE_ROW_HEIGHT } from './reportStyles';

const THERAPY_USE_FIELDS = ['meanLevel', 'sessionCount', 'treatedDayCount'] as const;

interface RowDefinition {
  label: string;
  formatCell: (rangeData: RangeData) => string | null;
}

interface SectionView {
  title: string;
  source: string;
  hasPrevious: boolean;
  rows: { label: string; currentText: string; previousText: string }[];
  chart: ChartView | null;
}

/** A table of the section's figures for both periods, beside a chart of the same height. */
export function buildSectionView(section: ReportSection, data: ReportData): SectionView {
  const { group, mainMetricId: metricId } = section;
  const { interval } = data;
  const [current, previous] = [data.current, data.previous].map((rangeData) =>
    rangeData && getValues(rangeData, metricId).size > 0 ? rangeData : null,
  );
  const noValue = getText('report.document.noValue');
  const rows = listRowDefinitions(section).map(({ label, formatCell }) => ({
    label,
    currentText: (current && formatCell(current)) ?? noValue,
    previousText: (previous && formatCell(previous)) ?? noValue,
  }));
  return {
    title: getText(`report.document.sections.${group}.title`),
    source: getText(`report.document.sections.${group}.source`),
    hasPrevious: Boolean(previous),
    rows,
    chart: current
      ? buildChartView({
          metricId,
          interval,
          points: buildRangeSeries({
            valuesByDate: getValues(current, metricId),
            interval,
            range: current.range,
          }),
          previousMean: previous ? computeMean(previous, metricId).value : null,
          height: (rows.length + 1) * TABLE_ROW_HEIGHT,
        })
      : null,
  };
}

function listRowDefinitions({ group, mainMetricId }: ReportSection): RowDefinition[] {
  return [
    ...listMetricIds(group).map(defineMetricRow),
    ...(group === 'therapy' ? THERAPY_USE_FIELDS.map(defineTherapyUseRow) : []),
    {
      label: getText(`report.document.sections.${group}.dayCount`),
      formatCell: (rangeData) => formatNumber(getValues(rangeData, mainMetricId).size),
    },
  ];
}

function defineMetricRow(metricId: MetricId): RowDefinition {
  return {
    label:
      metricId === 'therapyMinutes'
        ? getText('report.document.therapyPerDay')
        : getMetricLabel(metricId),
    formatCell: (rangeData) => {
      const { value } = computeMean(rangeData, metricId);
      return value === null ? null : formatMean(metricId, value);
    },
  };
}

/** A score or a count always has one decimal, so that a column's decimal points align. */
function formatMean(metricId: MetricId, value: number): string {
  const { unit } = METRICS[metricId];
  return unit === 'score' || unit === 'count'
    ? formatNumber(value, 1)
    : formatMetricValue(metricId, value);
}

function defineTherapyUseRow(field: (typeof THERAPY_USE_FIELDS)[number]): RowDefinition {
  return {
    label: getText(`report.document.therapyUse.${field}`),
    formatCell: ({ therapyUse }) => {
      const value = therapyUse[field];
      return value === null ? null : formatNumber(value);
    },
  };
}

function getValues({ valuesByMetric }: RangeData, metricId: MetricId): ValuesByDate {
  return valuesByMetric.get(metricId) ?? new Map();
}

function computeMean(rangeData: RangeData, metricId: MetricId): RangeMean {
  return computeRangeMean(getValues(rangeData, metricId), rangeData.range);
}
