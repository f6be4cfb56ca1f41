import { THERAPY_HOURS_PER_FULL_CHARGE } from './assumedDeviceValues';

export const MIN_START_BATTERY_PCT = 10;
const CHARGE_WARNING_PCT = 20;

export function estimateTherapyHoursLeft(batteryPct: number): number {
  return (batteryPct * THERAPY_HOURS_PER_FULL_CHARGE) / 100;
}

export function isChargeDue(batteryPct: number): boolean {
  return batteryPct < CHARGE_WARNING_PCT;
}
