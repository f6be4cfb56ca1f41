import { z } from 'zod';

import type { LocalValueDefinition } from '../../repositories/LocalValueRepository';
import { timestampSchema } from '../../schemas/primitives';
import { type WeatherFetch, weatherFetchSchema } from '../../schemas/weatherFetch';

/** While true, the phone's position takes precedence over the profile's ZIP code. */
export const USES_PHONE_LOCATION_VALUE: LocalValueDefinition<boolean> = {
  name: 'weather/usesPhoneLocation',
  schema: z.boolean(),
  defaultValue: false,
};

export const LAST_FETCH_VALUE: LocalValueDefinition<WeatherFetch | null> = {
  name: 'weather/lastFetch',
  schema: weatherFetchSchema.nullable(),
  defaultValue: null,
};

export const BANNER_DISMISSED_AT_VALUE: LocalValueDefinition<number | null> = {
  name: 'weather/bannerDismissedAt',
  schema: timestampSchema.nullable(),
  defaultValue: null,
};
