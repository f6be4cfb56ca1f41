// Values that only the device's manufacturer can confirm. docs/device-protocol.md lists them
// with the assumed behaviours.

export const THERAPY_HOURS_PER_FULL_CHARGE = 25;

/** The share of the therapy level, in percent, delivered at night in sleep mode `low`. */
export const LOW_NIGHT_LEVEL_PCT = 70;
