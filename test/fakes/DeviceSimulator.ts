import type { Clock } from '../../src/ports/Clock';
import type { LogPage } from '../../src/ports/DeviceLink';
import { ListenerSet } from '../../src/ports/subscription';
import type { DeviceCommand, DeviceStatus, LoggedSession } from '../../src/schemas/deviceProtocol';

import {
  createFactoryState,
  type FirmwareState,
  MS_PER_BATTERY_PCT,
  SimulatedFirmware,
} from './SimulatedFirmware';
import { DEFAULT_UNIT } from './simulatedUnit';

const LOG_PAGE_SIZE = 10;

export type SimulatorRequest =
  DeviceCommand | { name: 'getStatus' } | { name: 'readLog'; cursor: string | null };

export interface SimulatorReply {
  ok: boolean;
  code: string;
  page?: Omit<LogPage, 'invalidCount'>;
}

/** The last two run the request; `ignore` neither runs nor answers it. */
export type SimulatorFault = 'reject' | 'ignore' | 'dropReply' | 'dropReplyAndStatus';

/** `anyCommand` matches every request except `getStatus` and `readLog`. */
type FaultTarget = SimulatorRequest['name'] | 'anyCommand';

/** One unit on an injected clock: its firmware, its radio, and injectable faults. */
export class DeviceSimulator {
  readonly statusListeners = new ListenerSet<DeviceStatus>();
  /** Emits the new value of `isInRange`. */
  readonly rangeListeners = new ListenerSet<boolean>();
  /** Fires after each change of state that the passing of time alone would not reproduce. */
  readonly changeListeners = new ListenerSet();
  readonly receivedRequests: SimulatorRequest[] = [];
  /** Change it with `setInRange`. */
  isInRange = true;
  /** How long a link waits before it delivers a reply. */
  replyDelayMs = 0;
  /** Added to `replyDelayMs` for each log page except the last. */
  logPageDelayMs = 0;
  /** While false, every request has the fault `ignore`. */
  isAnswering = true;

  private readonly firmware: SimulatedFirmware;
  private faults: { target: FaultTarget; fault: SimulatorFault }[] = [];
  private notifiedStatusKey = '';
  private isConnected = false;
  private eventTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly clock: Clock,
    readonly unit = DEFAULT_UNIT,
  ) {
    this.firmware = new SimulatedFirmware(this.buildFactoryState());
  }

  getState(): FirmwareState {
    this.advanceToNow();
    return this.firmware.state;
  }

  /** Changes the unit from outside, for example `{ electrodeOk: false }` or a stored state. */
  updateState(changes: Partial<FirmwareState>): void {
    Object.assign(this.getState(), changes);
    this.advanceToNow();
    this.changeListeners.emit();
  }

  setBatteryPct(batteryPct: number): void {
    this.updateState({ batteryMs: batteryPct * MS_PER_BATTERY_PCT });
  }

  resetToFactoryState(): void {
    this.updateState(this.buildFactoryState());
  }

  setInRange(isInRange: boolean): void {
    this.isInRange = isInRange;
    this.rangeListeners.emit(isInRange);
    this.changeListeners.emit();
  }

  /** Applies once, to the next request that matches `target`. */
  injectFault(target: FaultTarget, fault: SimulatorFault): void {
    this.faults.push({ target, fault });
  }

  clearFaults(): void {
    this.faults = [];
  }

  getStatus(): DeviceStatus {
    this.advanceToNow();
    return this.buildStatus();
  }

  listLoggedSessions(): LoggedSession[] {
    return this.getState().log.flatMap((entry) => ('session' in entry ? [entry.session] : []));
  }

  listRequests<Name extends SimulatorRequest['name']>(
    name: Name,
  ): Extract<SimulatorRequest, { name: Name }>[] {
    return this.receivedRequests.filter(
      (request): request is Extract<SimulatorRequest, { name: Name }> => request.name === name,
    );
  }

  /** Called by a link. Only a connected unit notifies and keeps a timer. */
  setConnected(isConnected: boolean): void {
    this.isConnected = false;
    this.advanceToNow();
    this.isConnected = isConnected;
    this.scheduleNextEvent();
  }

  /** Called by a link. Returns null if the reply is lost. */
  handleRequest(request: SimulatorRequest): SimulatorReply | null {
    this.advanceToNow();
    this.receivedRequests.push(request);
    const fault = this.isAnswering ? this.takeFault(request) : 'ignore';
    if (fault === 'ignore') return null;
    if (fault === 'reject') return { ok: false, code: 'DEVICE_BUSY' };

    const reply = this.runRequest(request);
    this.advanceToNow({ isStatusDropped: fault === 'dropReplyAndStatus' });
    if (isCommand(request)) this.changeListeners.emit();
    return fault ? null : reply;
  }

  getReplyDelayMs({ page }: SimulatorReply): number {
    return this.replyDelayMs + (page?.remainingCount ? this.logPageDelayMs : 0);
  }

  /** Catches up with the clock, and notifies if more than the countdowns changed. */
  advanceToNow({ isStatusDropped = false } = {}): void {
    this.firmware.advanceTo(this.clock.getNowMs());
    this.scheduleNextEvent();
    const status = this.buildStatus();
    const { session, gapStartedAt, settings } = this.firmware.state;
    const statusKey = JSON.stringify([
      { ...status, remainingSec: 0, nextStartSec: 0 },
      session?.startedAt,
      gapStartedAt,
      gapStartedAt && settings,
    ]);
    const hasChanged = statusKey !== this.notifiedStatusKey;
    this.notifiedStatusKey = statusKey;
    if (hasChanged && this.isConnected && !isStatusDropped) this.statusListeners.emit(status);
  }

  private takeFault(request: SimulatorRequest): SimulatorFault | undefined {
    const injected = this.faults.find(
      ({ target }) => target === request.name || (target === 'anyCommand' && isCommand(request)),
    );
    this.faults = this.faults.filter((entry) => entry !== injected);
    return injected?.fault;
  }

  private runRequest(request: SimulatorRequest): SimulatorReply {
    if (request.name === 'readLog')
      return { ok: true, code: 'OK', page: this.readLogPage(request.cursor) };
    if (request.name === 'getStatus') {
      this.notifiedStatusKey = '';
      return { ok: true, code: 'OK' };
    }
    const rejectionCode = this.firmware.runCommand(request);
    return { ok: rejectionCode === null, code: rejectionCode ?? 'OK' };
  }

  private readLogPage(cursor: string | null): SimulatorReply['page'] {
    const { log, logId } = this.firmware.state;
    const [cursorLogId, cursorIndex] = cursor?.split(':') ?? [];
    const startIndex = cursorLogId === logId ? Number(cursorIndex) : 0;
    const endIndex = Math.min(log.length, startIndex + LOG_PAGE_SIZE);
    const entries = log.slice(startIndex, endIndex);
    return {
      sessions: entries.flatMap((entry) => ('session' in entry ? [entry.session] : [])),
      sleepNights: entries.flatMap((entry) => ('sleepNight' in entry ? [entry.sleepNight] : [])),
      nextCursor: `${logId}:${endIndex}`,
      remainingCount: log.length - endIndex,
    };
  }

  private scheduleNextEvent(): void {
    clearTimeout(this.eventTimer);
    if (!this.isConnected) return;
    this.eventTimer = setTimeout(
      () => this.advanceToNow(),
      this.firmware.getNextEventAt() - this.clock.getNowMs(),
    );
  }

  private buildStatus(): DeviceStatus {
    return { ...this.firmware.getStatus(), firmware: this.unit.firmware };
  }

  private buildFactoryState(): FirmwareState {
    const nowMs = this.clock.getNowMs();
    return createFactoryState(this.unit.serial, nowMs, this.clock.getUtcOffsetMinutes(nowMs));
  }
}

function isCommand({ name }: SimulatorRequest): boolean {
  return name !== 'getStatus' && name !== 'readLog';
}
