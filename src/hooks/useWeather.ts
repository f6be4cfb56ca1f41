import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useUserServices } from '../contexts/ServicesContext';
import { derivePressureBanner, type PressureBannerState } from '../domain/pressureBanner';
import type { WeatherSnapshot } from '../schemas/weatherSnapshot';
import { selectIsConnected } from '../stores/deviceStore';
import type { WeatherState } from '../stores/weatherStore';

import { useCurrentMinuteMs, useToday } from './useClockValue';
import { useDeviceState } from './useDeviceState';

export function useWeatherState<Selection>(
  selector: (state: WeatherState) => Selection,
): Selection {
  return useStore(useUserServices().weather.store, selector);
}

/** The last 7 days, oldest first. */
export function useRecentSnapshots(): UseQueryResult<WeatherSnapshot[]> {
  const { snapshots } = useUserServices().weather;
  return useQuery({
    queryKey: ['recentWeatherSnapshots', useToday()],
    queryFn: () => snapshots.listRecentSnapshots(),
    meta: { tables: ['weatherSnapshots'] },
  });
}

/** Of any age. Not for Home, because it can read the whole history. */
export function useLatestSnapshot(): UseQueryResult<WeatherSnapshot | null> {
  const { snapshots } = useUserServices().weather;
  return useQuery({
    queryKey: ['latestWeatherSnapshot'],
    queryFn: () => snapshots.findLatestSnapshot(),
    meta: { tables: ['weatherSnapshots'] },
  });
}

export function usePressureBanner(): PressureBannerState | null {
  const snapshots = useRecentSnapshots().data;
  const settings = useDeviceState(({ paired }) => paired?.settings);
  const isConnected = useDeviceState(selectIsConnected);
  const isLevelUnexpected = useDeviceState((state) => state.isLevelUnexpected);
  const dismissedAt = useWeatherState((state) => state.bannerDismissedAt);
  const nowMs = useCurrentMinuteMs();
  if (!snapshots || !settings) return null;
  const snapshot = snapshots.at(-1) ?? null;
  return derivePressureBanner({
    snapshot,
    settings,
    isConnected,
    isLevelUnexpected,
    dismissedAt,
    nowMs,
  });
}
