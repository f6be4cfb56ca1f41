import pTimeout from 'p-timeout';

import { MS_PER_SECOND } from '../../domain/timeUnits';
import type { WeatherSource } from '../../ports/WeatherSource';
import type { WeatherReading } from '../../schemas/weatherSnapshot';

import { parseForecast } from './openMeteoForecast';

const DEFAULT_TIMEOUT_MS = 15 * MS_PER_SECOND;

const FORECAST_PARAMETERS = {
  current: 'temperature_2m,relative_humidity_2m,pressure_msl',
  hourly: 'pressure_msl',
  past_hours: 24,
  forecast_hours: 1,
  timeformat: 'unixtime',
};

/** A client of the forecast API of an Open-Meteo server. */
export class OpenMeteoWeatherSource implements WeatherSource {
  /** The path and the query of `baseUrl`, such as a subscriber's `apikey`, are kept. */
  constructor(
    private readonly baseUrl: string,
    private readonly timeoutMs = DEFAULT_TIMEOUT_MS,
  ) {}

  async getSnapshot(latitude: number, longitude: number): Promise<WeatherReading> {
    const controller = new AbortController();
    const request = fetchJson(this.buildUrl(latitude, longitude), controller.signal);
    try {
      // An abort alone is not a timeout: on Android, Expo's fetch leaves an aborted body pending.
      return parseForecast(await pTimeout(request, { milliseconds: this.timeoutMs }));
    } finally {
      controller.abort();
    }
  }

  private buildUrl(latitude: number, longitude: number): string {
    // The setters need the WHATWG URL class that Expo installs in place of React Native's.
    const url = new URL(this.baseUrl);
    url.pathname = `${url.pathname.replace(/\/+$/, '')}/v1/forecast`;
    for (const [name, value] of Object.entries({ latitude, longitude, ...FORECAST_PARAMETERS })) {
      url.searchParams.set(name, String(value));
    }
    return url.toString();
  }
}

async function fetchJson(url: string, signal: AbortSignal): Promise<unknown> {
  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`Forecast request failed with status ${response.status}`);
  return response.json();
}
