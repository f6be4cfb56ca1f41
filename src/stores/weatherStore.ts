import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WeatherFetch, WeatherLocation } from '../schemas/weatherFetch';

export interface WeatherState {
  /** Null until the user has chosen one. */
  location: WeatherLocation | null;
  lastFetch: WeatherFetch | null;
  isFetching: boolean;
  bannerDismissedAt: number | null;
}

export function createWeatherStore(): StoreApi<WeatherState> {
  return createStore<WeatherState>(() => ({
    location: null,
    lastFetch: null,
    isFetching: false,
    bannerDismissedAt: null,
  }));
}
