import Mustache from 'mustache';

import { type Insights, MIN_INSIGHT_ENTRY_COUNT } from '../../domain/insights';
import { getText } from '../../locales';
import { describeInsights, type InsightDescription } from '../../locales/describeInsights';
import { formatDate } from '../../locales/format';
import { formatMetricValue } from '../../locales/formatMetric';
import { formatReportRange } from '../../locales/formatTrend';

import { REPORT_SECTIONS, type ReportData } from './reportData';
import { buildSectionView } from './reportSections';
import { buildSettingsView } from './reportSettings';
import { REPORT_TEMPLATE } from './reportTemplate';

const LABEL_NAMES = [
  'title',
  'patient',
  'birthDate',
  'incomplete',
  'settings',
  'settingsPending',
  'current',
  'previous',
  'previousMean',
  'empty',
  'insights',
  'insightsSource',
  'disclaimer',
  'notes',
  'notesSource',
  'date',
  'severity',
  'note',
  'tags',
] as const;

/** One self-contained HTML document: it loads no script, font or image. */
export function renderReport(data: ReportData): string {
  const { insights } = data;
  return Mustache.render(REPORT_TEMPLATE, {
    appName: getText('common.appName'),
    labels: Object.fromEntries(
      LABEL_NAMES.map((name) => [name, getText(`report.document.labels.${name}`)]),
    ),
    period: getText('report.document.period', {
      range: formatReportRange(data.current.range),
      months: getText('report.monthCount', { count: data.monthCount }),
    }),
    previousPeriod:
      data.previous &&
      getText('report.document.previousPeriod', { range: formatReportRange(data.previous.range) }),
    isIncomplete: data.isIncomplete,
    settings: buildSettingsView(data.deviceState, data.uses24HourClock),
    sections: REPORT_SECTIONS.map((section) => buildSectionView(section, data)),
    insights: insights.kind === 'ready' ? buildInsightViews(insights) : [],
    missingInsightsReason:
      insights.kind === 'insufficientData' &&
      getText('report.document.missingInsights', {
        entryCount: insights.entryCount,
        requiredCount: MIN_INSIGHT_ENTRY_COUNT,
      }),
    notes: data.entriesWithNotes.map(({ date, total, note, triggerTags }) => ({
      date: formatDate(date, 'weekdayMonthDayYear'),
      severity: formatMetricValue('total', total),
      note,
      tags: triggerTags.join(', '),
    })),
  });
}

/** The therapy and pressure insights define their groups, which on Trends a sheet explains. */
function buildInsightViews(
  insights: Insights,
): (InsightDescription & { groupDefinition?: string })[] {
  const groupDefinitions = [
    getText('report.document.insightGroups.therapy'),
    getText('report.document.insightGroups.pressure'),
  ];
  return describeInsights(insights).map((description, index) => ({
    ...description,
    groupDefinition: groupDefinitions[index],
  }));
}
