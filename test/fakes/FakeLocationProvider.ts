import type { Coordinates } from '../../src/domain/coordinates';
import type { LocationProvider } from '../../src/ports/LocationProvider';

export class FakeLocationProvider implements LocationProvider {
  permission: 'undetermined' | 'granted' | 'denied' = 'undetermined';
  /** The user's answer to the prompt, which appears only while `permission` is undetermined. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  /** Null simulates location services that are off. */
  coordinates: Coordinates | null = { latitude: 44.977753, longitude: -93.265011 };
  permissionRequestCount = 0;

  async hasPermission(): Promise<boolean> {
    return this.permission === 'granted';
  }

  requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.hasPermission();
  }

  async getCoordinates(): Promise<Coordinates | null> {
    if (this.permission !== 'granted') {
      throw new Error(`getCoordinates was called with permission "${this.permission}"`);
    }
    return this.coordinates;
  }
}
