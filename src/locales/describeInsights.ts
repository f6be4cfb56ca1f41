import { type GroupComparison, MIN_GROUP_SIZE } from '../domain/groupComparison';
import {
  HIGH_SEVERITY_TOTAL,
  type Insights,
  MIN_INSIGHT_ENTRY_COUNT,
  type TagInsight,
} from '../domain/insights';
import { MAX_SCORE } from '../schemas/severityEntry';

import { getText } from '.';
import { formatNumber, formatPercent } from './format';

const INSIGHT_NAMES = ['therapy', 'pressure', 'tags'] as const;
const THRESHOLDS = { minGroupSize: MIN_GROUP_SIZE, highTotal: HIGH_SEVERITY_TOTAL };

type InsightName = (typeof INSIGHT_NAMES)[number];
type GroupName = 'first' | 'second';

export interface InsightBar {
  /** For example `More · 38 days`. */
  label: string;
  valueText: string;
  /** From 0 to 1: a share of days, or a mean score divided by the maximum score. */
  fraction: number;
}

interface InsightFinding {
  heading: string;
  /** What is missing, or how to read the result. */
  detail: string | null;
  /** One untitled pair for therapy and for pressure; one pair per tag, titled with its label. */
  barPairs: { title: string | null; first: InsightBar; second: InsightBar }[];
}

export interface InsightDescription extends InsightFinding {
  label: string;
  methodParagraphs: string[];
}

function describeMissingEntries(name: InsightName, entryCount: number): InsightFinding {
  return {
    heading: getText('insights.moreDataNeeded'),
    detail: getText('insights.remainingEntries', {
      count: MIN_INSIGHT_ENTRY_COUNT - entryCount,
      topic: getText(`insights.${name}.topic`),
    }),
    barPairs: [],
  };
}

function describeComparison(
  name: 'therapy' | 'pressure',
  comparison: GroupComparison,
): InsightFinding {
  function describeGroup(groupName: GroupName): InsightBar {
    const { dayCount, meanScore } = comparison[groupName];
    return {
      label: getText('insights.groupLabel', {
        name: getText(`insights.${name}.${groupName}`),
        days: getText('common.dayCount', { count: dayCount }),
      }),
      valueText: meanScore === null ? getText('insights.noValue') : formatNumber(meanScore, 1),
      fraction: (meanScore ?? 0) / MAX_SCORE,
    };
  }

  const { first, second, outcome } = comparison;
  const barPairs = [
    { title: null, first: describeGroup('first'), second: describeGroup('second') },
  ];
  if (outcome !== 'unclear') {
    const heading = getText(`insights.${name}.${outcome}`);
    return { heading, detail: getText(`insights.${name}.caution`), barPairs };
  }
  const hasSmallGroup = Math.min(first.dayCount, second.dayCount) < MIN_GROUP_SIZE;
  return {
    heading: getText('insights.unclear'),
    detail: hasSmallGroup ? getText(`insights.${name}.smallGroup`, THRESHOLDS) : null,
    barPairs,
  };
}

function describeTagShare(groupName: GroupName, taggedCount: number, dayCount: number): InsightBar {
  const fraction = dayCount === 0 ? 0 : taggedCount / dayCount;
  return {
    label: getText(`insights.tags.${groupName}`, { taggedCount, dayCount }),
    valueText: dayCount === 0 ? getText('insights.noValue') : formatPercent(fraction * 100),
    fraction,
  };
}

function describeTags({ highDayCount, otherDayCount, topTags }: TagInsight): InsightFinding {
  const emptyHeadingName = highDayCount === 0 ? 'noHighDays' : 'noTags';
  return {
    heading: getText(`insights.tags.${topTags.length > 0 ? 'heading' : emptyHeadingName}`),
    detail: getText('insights.tags.definition', THRESHOLDS),
    barPairs: topTags.map((tag) => ({
      title: tag.label,
      first: describeTagShare('first', tag.highDayCount, highDayCount),
      second: describeTagShare('second', tag.otherDayCount, otherDayCount),
    })),
  };
}

function describeFinding(name: InsightName, insights: Insights): InsightFinding {
  if (insights.kind === 'insufficientData')
    return describeMissingEntries(name, insights.entryCount);
  return name === 'tags' ? describeTags(insights.tags) : describeComparison(name, insights[name]);
}

/** The therapy, pressure and tag insights in that order, worded for Trends and for the report. */
export function describeInsights(insights: Insights): InsightDescription[] {
  return INSIGHT_NAMES.map((name) => ({
    label: getText(`insights.${name}.label`),
    ...describeFinding(name, insights),
    methodParagraphs: [
      getText(`insights.${name}.grouping`, THRESHOLDS),
      getText(
        name === 'tags' ? 'insights.tags.comparison' : 'insights.method.threshold',
        THRESHOLDS,
      ),
      getText(`insights.${name}.caution`),
    ],
  }));
}
