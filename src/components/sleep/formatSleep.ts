import { compareDurations } from '../../domain/durationChange';
import type { UsualSleep } from '../../domain/usualSleep';
import { getText } from '../../locales';
import { formatDuration } from '../../locales/format';
import { getMetricLabel } from '../../locales/formatMetric';
import type { SleepDimension, SleepNight } from '../../schemas/sleepNight';

/** The metric's label, except that `latencyMin` has a shorter one that fits a tile. */
export function getDimensionLabel(dimension: SleepDimension): string {
  return dimension === 'latencyMin' ? getText('sleep.fellAsleepIn') : getMetricLabel(dimension);
}

/** `22 min more than usual`. */
export function formatSleepComparison(night: SleepNight, usualSleep: UsualSleep): string {
  const { direction, minuteCount } = compareDurations(
    night.totalSleepMin,
    usualSleep.totalSleepMin,
  );
  return getText(`sleep.comparedWithUsual.${direction}`, { duration: formatDuration(minuteCount) });
}
