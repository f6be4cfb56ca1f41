import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useAppServices } from '../../contexts/ServicesContext';
import type { MinuteSpan } from '../../domain/timeOfDay';
import { MINUTES_PER_DAY } from '../../domain/timeUnits';
import { formatHourOfDay } from '../../locales/format';
import { AppText } from '../ui/AppText';

const AXIS_MINUTES = [0, 360, 720, 1080];

const SESSION_CLASSES = {
  /** The outline separates it from the night band. */
  full: 'bottom-[3px] top-[3px] border border-surfaceInset bg-primary',
  /** Delivered at the low night level. */
  low: 'bottom-1 top-4 bg-chartLine',
  /** Not confirmed by the device. */
  provisional: 'bottom-1 top-1 border-2 border-primary',
};

export interface StripSession extends MinuteSpan {
  appearance: keyof typeof SESSION_CLASSES;
}

interface DayStripProps {
  /** Describes the whole drawing to a screen reader. */
  label: string;
  sessions: readonly StripSession[];
  nightSpans?: readonly MinuteSpan[];
  nowMinute?: number;
}

/** One day from midnight to midnight. */
export function DayStrip({
  label,
  sessions,
  nightSpans = [],
  nowMinute,
}: DayStripProps): ReactElement {
  const uses24HourClock = useAppServices().clock.uses24HourClock();
  return (
    <View accessible role="img" aria-label={label} className="gap-1.5">
      <View className="h-9 overflow-hidden rounded-xl bg-surfaceInset">
        {nightSpans.map((span) => (
          <View
            key={span.startMinute}
            className="absolute inset-y-0 bg-strong"
            style={getSpanStyle(span)}
          />
        ))}
        {sessions.map((session, index) => (
          <View
            key={index}
            className={`absolute min-w-1 rounded ${SESSION_CLASSES[session.appearance]}`}
            style={getSpanStyle(session)}
          />
        ))}
        {nowMinute !== undefined && (
          <View
            className="absolute inset-y-0 w-0.5 bg-accent"
            style={{ left: toPercent(nowMinute) }}
          />
        )}
      </View>
      <View className="flex-row">
        {AXIS_MINUTES.map((minute) => (
          <AppText key={minute} variant="compact" color="textMuted" className="flex-1">
            {formatHourOfDay(minute, uses24HourClock)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function getSpanStyle({ startMinute, endMinute }: MinuteSpan): ViewStyle {
  return { left: toPercent(startMinute), width: toPercent(endMinute - startMinute) };
}

function toPercent(minuteCount: number): `${number}%` {
  return `${(minuteCount / MINUTES_PER_DAY) * 100}%`;
}
