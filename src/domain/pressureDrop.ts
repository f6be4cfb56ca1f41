import { roundToDecimals } from './numbers';

const DROP_THRESHOLD_HPA = 6;

/** True for a fall of more than 6 hPa, compared at 0.1 hPa to exclude floating-point error. */
export function isPressureDrop(pressureChange24h: number): boolean {
  return roundToDecimals(pressureChange24h, 1) < -DROP_THRESHOLD_HPA;
}
