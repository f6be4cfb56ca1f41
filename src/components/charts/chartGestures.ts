/** A pan starts after this much sideways movement. This much vertical movement fails it. */
export const PAN_THRESHOLDS: [number, number] = [-10, 10];
export const TAP_MAX_DISTANCE = 10;
/** A slow press still counts as a tap. */
export const TAP_MAX_DURATION_MS = 2000;
