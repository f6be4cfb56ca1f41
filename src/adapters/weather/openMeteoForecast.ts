import { z } from 'zod';

import { roundToDecimals } from '../../domain/numbers';
import { type WeatherReading, weatherReadingSchema } from '../../schemas/weatherSnapshot';

const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_DAY = 86_400;

// A measurement that is absent or out of range becomes null, and the others are kept.
const { tempC, humidityPct, pressureHpa } = weatherReadingSchema.shape;
const pressureSchema = pressureHpa.catch(null);

/** Times are epoch seconds. */
const forecastSchema = z.object({
  current: z.object({
    time: z.number(),
    temperature_2m: tempC.catch(null),
    relative_humidity_2m: z
      .number()
      .transform(Math.round)
      .pipe(humidityPct.unwrap())
      .nullable()
      .catch(null),
    pressure_msl: pressureSchema,
  }),
  hourly: z.object({ time: z.array(z.number()), pressure_msl: z.array(pressureSchema) }),
});

/** Throws if `body` is not a forecast response or has no measurement at all. */
export function parseForecast(body: unknown): WeatherReading {
  const forecast = forecastSchema.parse(body);
  const reading = {
    tempC: forecast.current.temperature_2m,
    humidityPct: forecast.current.relative_humidity_2m,
    pressureHpa: forecast.current.pressure_msl,
    pressureChange24h: computePressureChange(forecast),
  };
  if (Object.values(reading).every((value) => value === null)) {
    throw new Error('Every measurement of the forecast response is null');
  }
  return weatherReadingSchema.parse(reading);
}

/** Compares two hourly values, because `current.time` can fall on a quarter hour. */
function computePressureChange({ current, hourly }: z.infer<typeof forecastSchema>): number | null {
  const findPressure = (time: number): number | null =>
    hourly.pressure_msl[hourly.time.indexOf(time)] ?? null;
  const hourStart = current.time - (current.time % SECONDS_PER_HOUR);
  const latestHpa = findPressure(hourStart);
  const earlierHpa = findPressure(hourStart - SECONDS_PER_DAY);
  return latestHpa === null || earlierHpa === null
    ? null
    : roundToDecimals(latestHpa - earlierHpa, 1);
}
