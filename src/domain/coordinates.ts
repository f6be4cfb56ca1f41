import { roundToDecimals } from './numbers';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** About 1 km, which is enough for weather and does not identify an address. */
const COORDINATE_DECIMAL_COUNT = 2;

export function roundCoordinates({ latitude, longitude }: Coordinates): Coordinates {
  return {
    latitude: roundToDecimals(latitude, COORDINATE_DECIMAL_COUNT),
    longitude: roundToDecimals(longitude, COORDINATE_DECIMAL_COUNT),
  };
}
