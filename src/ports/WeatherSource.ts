import type { WeatherReading } from '../schemas/weatherSnapshot';

export interface WeatherSource {
  getSnapshot(latitude: number, longitude: number): Promise<WeatherReading>;
}
