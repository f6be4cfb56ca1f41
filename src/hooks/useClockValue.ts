import { useCallback, useSyncExternalStore } from 'react';

import { useAppServices } from '../contexts/ServicesContext';
import { MS_PER_MINUTE } from '../domain/timeUnits';
import type { Clock } from '../ports/Clock';
import type { LocalDate } from '../schemas/primitives';
import { getToday } from '../services/currentTime';

interface Tick {
  periodMs: number;
  /** Ticks fall a whole number of periods before or after this instant. */
  anchorMs: number;
}

const MINUTE_TICK: Tick = { periodMs: MS_PER_MINUTE, anchorMs: 0 };

/** Reads the clock on each tick and on foreground, and re-renders only if the result changed. */
export function useClockValue<Value extends string | number | boolean | null>(
  getValue: (clock: Clock) => Value,
  { periodMs, anchorMs }: Tick = MINUTE_TICK,
): Value {
  const { clock, lifecycle } = useAppServices();
  const subscribe = useCallback(
    (onTick: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      function scheduleTick(): void {
        const sinceTickMs = (((clock.getNowMs() - anchorMs) % periodMs) + periodMs) % periodMs;
        timer = setTimeout(handleTick, periodMs - sinceTickMs);
      }
      function handleTick(): void {
        clearTimeout(timer);
        scheduleTick();
        onTick();
      }
      scheduleTick();
      const unsubscribe = lifecycle.subscribeToForeground(handleTick);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [anchorMs, clock, lifecycle, periodMs],
  );
  return useSyncExternalStore(subscribe, () => getValue(clock));
}

export function useToday(): LocalDate {
  return useClockValue(getToday);
}

/** The start of the current minute. */
export function useCurrentMinuteMs(): number {
  return useClockValue((clock) => Math.floor(clock.getNowMs() / MS_PER_MINUTE) * MS_PER_MINUTE);
}
