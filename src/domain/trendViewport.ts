import { bisector, least } from 'd3-array';

import type { DateRange, LocalDate } from '../schemas/primitives';

import { fromDayNumber, isInDateRange, toDayNumber } from './localDate';
import { clampNumber } from './numbers';
import {
  listDatesInRange,
  type TrendInterval,
  type TrendPoint,
  type ValuesByDate,
} from './trendSeries';

/** Held as dates, not indexes, so that it survives a change of metric, interval or today. */
export interface TrendPosition {
  interval: TrendInterval;
  /** Null keeps the viewport at the newest point. */
  centerDate: LocalDate | null;
  /** Null selects the newest visible point that has data. */
  selectedDate: LocalDate | null;
}

export interface TrendViewport {
  pointCount: number;
  visibleCount: number;
  firstIndex: number;
  maxFirstIndex: number;
  selectedIndex: number;
}

const MAX_VISIBLE_COUNTS: Record<TrendInterval, number> = {
  day: 14,
  week: 12,
  month: 12,
  quarter: Infinity,
};

export const FINER_INTERVALS = { quarter: 'month', month: 'week', week: 'day' } as const;

const endDateBisector = bisector((point: TrendPoint) => point.endDate);

export function getViewport(points: readonly TrendPoint[], position: TrendPosition): TrendViewport {
  const { interval, centerDate, selectedDate } = position;
  const pointCount = points.length;
  const visibleCount = Math.min(MAX_VISIBLE_COUNTS[interval], pointCount);
  const maxFirstIndex = pointCount - visibleCount;
  const centerIndex = centerDate === null ? pointCount : endDateBisector.left(points, centerDate);
  const firstIndex = clampNumber(centerIndex - Math.floor(visibleCount / 2), 0, maxFirstIndex);

  const visiblePoints = points.slice(firstIndex, firstIndex + visibleCount);
  const candidateOffsets = [
    visiblePoints.findIndex((point) => includesDate(point, selectedDate)),
    visiblePoints.map((point) => point.value !== null).lastIndexOf(true),
  ];
  const selectedOffset = candidateOffsets.find((offset) => offset >= 0) ?? visibleCount - 1;
  const selectedIndex = firstIndex + selectedOffset;
  return { pointCount, visibleCount, firstIndex, maxFirstIndex, selectedIndex };
}

/** Clamps `targetIndex` to the range, and drops a selection that is no longer visible. */
export function scrollToIndex(
  points: readonly TrendPoint[],
  position: TrendPosition,
  targetIndex: number,
): TrendPosition {
  const viewport = getViewport(points, position);
  const firstIndex = clampNumber(targetIndex, 0, viewport.maxFirstIndex);
  if (firstIndex === viewport.firstIndex) return position;

  const visiblePoints = points.slice(firstIndex, firstIndex + viewport.visibleCount);
  const centerPoint = visiblePoints[Math.floor(viewport.visibleCount / 2)];
  const { interval, selectedDate } = position;
  return {
    interval,
    centerDate: centerPoint && firstIndex < viewport.maxFirstIndex ? centerPoint.startDate : null,
    selectedDate: visiblePoints.some((point) => includesDate(point, selectedDate))
      ? selectedDate
      : null,
  };
}

/** Centers and selects the selected date, or else the date in the middle of the viewport. */
export function changeInterval(position: TrendPosition, interval: TrendInterval): TrendPosition {
  const date = position.selectedDate ?? position.centerDate;
  return { interval, centerDate: date, selectedDate: date };
}

/** Centers `range` at `interval`, and selects the date with data that is nearest its middle. */
export function zoomToRange(
  range: DateRange,
  interval: TrendInterval,
  valuesByDate: ValuesByDate,
): TrendPosition {
  const centerDayNumber = Math.floor(
    (toDayNumber(range.startDate) + toDayNumber(range.endDate)) / 2,
  );
  const centerDate = fromDayNumber(centerDayNumber);
  const nearestDate = least(
    listDatesInRange(range).filter((date) => valuesByDate.has(date)),
    (date) => Math.abs(toDayNumber(date) - centerDayNumber),
  );
  return { interval, centerDate, selectedDate: nearestDate ?? centerDate };
}

function includesDate(range: DateRange, date: LocalDate | null): boolean {
  return date !== null && isInDateRange(date, range);
}
