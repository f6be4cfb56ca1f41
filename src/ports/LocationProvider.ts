import type { Coordinates } from '../domain/coordinates';

export interface LocationProvider {
  /** Never shows a prompt. */
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows one. Resolves to true if granted. */
  requestPermission(): Promise<boolean>;
  /** Needs the permission. Null if location services are off or no position arrives in time. */
  getCoordinates(): Promise<Coordinates | null>;
}
