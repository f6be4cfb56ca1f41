import type { Coordinates } from '../../src/domain/coordinates';
import type { WeatherSource } from '../../src/ports/WeatherSource';
import type { WeatherReading } from '../../src/schemas/weatherSnapshot';

export const STEADY_READING: WeatherReading = {
  tempC: 4,
  humidityPct: 52,
  pressureHpa: 1019,
  pressureChange24h: 0.4,
};

export const PRESSURE_DROP_READING: WeatherReading = {
  tempC: -2,
  humidityPct: 84,
  pressureHpa: 1011,
  pressureChange24h: -8,
};

export class FakeWeatherSource implements WeatherSource {
  /** Null makes every request fail. */
  reading: WeatherReading | null = STEADY_READING;
  responseDelayMs = 0;
  readonly requests: Coordinates[] = [];

  async getSnapshot(latitude: number, longitude: number): Promise<WeatherReading> {
    this.requests.push({ latitude, longitude });
    if (this.responseDelayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, this.responseDelayMs));
    }
    if (!this.reading) throw new Error('Weather request failed: reading is null');
    return this.reading;
  }
}
