import type { WeatherReading } from '../schemas/weatherSnapshot';

export interface WeatherSource {
  /** Rejects on a timeout, an error status or a response without a usable reading. */
  getSnapshot(latitude: number, longitude: number): Promise<WeatherReading>;
}
