import type { DeviceSimulator, SimulatorRequest } from '../fakes/DeviceSimulator';

type Permission =
  { name: 'start' | 'writeSettings' } | { name: 'setOffset'; offset: number; isIncrease: boolean };

interface LevelSettings {
  thresholdLevel: number;
  intensityOffset: number;
}

/** Collects the requests that start therapy or set its level, and that no tap explains. */
export class TapAudit {
  readonly unpermittedRequests: SimulatorRequest[] = [];
  /** Each permits one request. */
  private permissions: Permission[] = [];

  constructor(
    private readonly simulator: DeviceSimulator,
    private readonly getStoredLevel: () => LevelSettings,
  ) {
    const handleRequest = simulator.handleRequest.bind(simulator);
    simulator.handleRequest = (request) => {
      if (!this.checkRequest(request)) this.unpermittedRequests.push(request);
      return handleRequest(request);
    };
  }

  permitStart(): void {
    this.permissions = this.permissions.filter(({ name }) => name === 'setOffset');
    this.permissions.push({ name: 'writeSettings' }, { name: 'start' });
  }

  permitOffset(offset: number, isIncrease: boolean): void {
    this.permissions.push({ name: 'setOffset', offset, isIncrease });
  }

  revokePermissions(): void {
    this.permissions = [];
  }

  private checkRequest(request: SimulatorRequest): boolean {
    const { session, settings } = this.simulator.getState();
    switch (request.name) {
      case 'start':
        return (
          this.consumePermission(request) &&
          settings.thresholdLevel === this.getStoredLevel().thresholdLevel
        );
      case 'setOffset': {
        const isIncrease = session !== null && request.offset > settings.intensityOffset;
        const hasIncreaseTap = this.permissions.some(
          (tap) => tap.name === 'setOffset' && tap.isIncrease && tap.offset >= request.offset,
        );
        return this.consumePermission(request) && (!isIncrease || hasIncreaseTap);
      }
      case 'writeSettings': {
        const { thresholdLevel, intensityOffset } = request.settings;
        if (thresholdLevel === undefined && intensityOffset === undefined) return true;
        const stored = this.getStoredLevel();
        return (
          this.consumePermission(request) &&
          thresholdLevel === stored.thresholdLevel &&
          intensityOffset === stored.intensityOffset
        );
      }
      default:
        return request.name !== 'calibrateStep';
    }
  }

  private consumePermission(request: { name: string; offset?: number }): boolean {
    const index = this.permissions.findIndex(
      (tap) =>
        tap.name === request.name && (tap.name !== 'setOffset' || tap.offset === request.offset),
    );
    if (index >= 0) this.permissions.splice(index, 1);
    return index >= 0;
  }
}
