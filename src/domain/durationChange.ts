export interface DurationChange {
  direction: 'more' | 'less' | 'same';
  minuteCount: number;
}

/** Rounds both arguments first, so that the result agrees with the two durations as displayed. */
export function compareDurations(minuteCount: number, referenceMinutes: number): DurationChange {
  const difference = Math.round(minuteCount) - Math.round(referenceMinutes);
  if (difference === 0) return { direction: 'same', minuteCount: 0 };
  return { direction: difference > 0 ? 'more' : 'less', minuteCount: Math.abs(difference) };
}
