import { v5 as createNameBasedUuid } from 'uuid';

import { THERAPY_HOURS_PER_FULL_CHARGE } from '../../src/domain/assumedDeviceValues';
import { MIN_START_BATTERY_PCT } from '../../src/domain/battery';
import { addDays, getLocalDate } from '../../src/domain/localDate';
import { isInNightWindow } from '../../src/domain/nightWindow';
import { DEFAULT_THERAPY_PROGRAM } from '../../src/domain/therapyDefaults';
import { computeLowNightLevel, computeTherapyLevel } from '../../src/domain/therapyLevel';
import { getMinuteOfDay, getNextOccurrence, toTimeHHmm } from '../../src/domain/timeOfDay';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../../src/domain/timeUnits';
import {
  type DeviceCommand,
  deviceCommandSchema,
  type DeviceSettings,
  type DeviceStatus,
  type LoggedSession,
  type LoggedSleepNight,
} from '../../src/schemas/deviceProtocol';
import type { EndReason } from '../../src/schemas/therapySession';

import { simulateSleepNight } from './simulatedSleep';

export const MS_PER_BATTERY_PCT = (THERAPY_HOURS_PER_FULL_CHARGE * MS_PER_HOUR) / 100;
const SHUTDOWN_BATTERY_PCT = 5;
const SLEEP_LOG_TIME = '07:00';

type LogEntry = { session: LoggedSession } | { sleepNight: LoggedSleepNight };

/** Plain JSON, so that it can be stored and restored. */
export interface FirmwareState {
  /** The instant up to which the unit has been simulated. */
  nowMs: number;
  isPoweredOn: boolean;
  /** The charge, as milliseconds of therapy. */
  batteryMs: number;
  electrodeOk: boolean;
  /** `thresholdLevel` is 0 until it has been written. */
  settings: Required<DeviceSettings>;
  session: { startedAt: number; plannedMinutes: number; levelTimesMs: number } | null;
  /** When the last session completed, while an automatic restart is scheduled. */
  gapStartedAt: number | null;
  /** Distinguishes this log from the log before a reset. */
  logId: string;
  log: LogEntry[];
}

export function createFactoryState(
  serial: string,
  nowMs: number,
  utcOffsetMinutes: number,
): FirmwareState {
  return {
    nowMs,
    isPoweredOn: true,
    batteryMs: 80 * MS_PER_BATTERY_PCT,
    electrodeOk: true,
    settings: {
      ...DEFAULT_THERAPY_PROGRAM,
      thresholdLevel: 0,
      intensityOffset: 0,
      timeMs: nowMs,
      utcOffsetMinutes,
    },
    session: null,
    gapStartedAt: null,
    logId: `${serial}-${nowMs}`,
    log: [],
  };
}

/** The unit's rules as a state machine, without timers or radio. */
export class SimulatedFirmware {
  constructor(public state: FirmwareState) {}

  getStatus(): Omit<DeviceStatus, 'firmware'> {
    const { isPoweredOn, session, electrodeOk, nowMs } = this.state;
    const nextStartAt = this.getNextStartAt();
    const getSecondsUntil = (instantMs: number): number =>
      Math.ceil((instantMs - nowMs) / MS_PER_SECOND);
    const activeState = session ? 'running' : 'idle';
    return {
      state: isPoweredOn ? activeState : 'off',
      remainingSec: getSecondsUntil(this.getSessionEnd() ?? nowMs),
      nextStartSec: nextStartAt === null ? null : getSecondsUntil(nextStartAt),
      level: session ? this.getLevel() : 0,
      batteryPct: this.getBatteryPct(),
      electrodeOk,
    };
  }

  /** Returns the rejection code, or null if the command was accepted. */
  runCommand(command: DeviceCommand): string | null {
    const { state } = this;
    if (!deviceCommandSchema.safeParse(command).success) return 'INVALID_COMMAND';
    switch (command.name) {
      case 'start':
        return this.startSession();
      case 'stop':
        this.endSession('user_stop');
        return null;
      case 'setOffset':
        state.settings.intensityOffset = command.offset;
        return null;
      case 'writeSettings':
        Object.assign(state.settings, command.settings);
        return null;
      case 'calibrateStep':
        return this.findStimulationBlock();
    }
  }

  advanceTo(targetMs: number): void {
    const { state } = this;
    this.runDueEvents();
    while (state.nowMs < targetMs) {
      const sleepLogAt = this.getNextLocalTime(SLEEP_LOG_TIME);
      const stepMs = Math.min(this.getNextEventAt(), targetMs) - state.nowMs;
      if (state.session) {
        state.session.levelTimesMs += this.getLevel() * stepMs;
        state.batteryMs -= stepMs;
      }
      state.nowMs += stepMs;
      if (state.nowMs === sleepLogAt && state.isPoweredOn) this.logSleepNight();
      this.runDueEvents();
    }
  }

  getNextEventAt(): number {
    const { batteryMs, nowMs, session, settings } = this.state;
    return Math.min(
      ...[SLEEP_LOG_TIME, settings.nightStart, settings.nightEnd].map((time) =>
        this.getNextLocalTime(time),
      ),
      session ? nowMs + (batteryMs % MS_PER_BATTERY_PCT || MS_PER_BATTERY_PCT) : Infinity,
      this.getSessionEnd() ?? this.getNextStartAt() ?? Infinity,
    );
  }

  private runDueEvents(): void {
    const { state } = this;
    if (state.nowMs === this.getSessionEnd()) this.endSession('completed');
    if (!state.isPoweredOn) this.endSession('user_stop');
    if (state.session && !state.electrodeOk) this.endSession('electrode_off');
    if (state.session && this.getBatteryPct() <= SHUTDOWN_BATTERY_PCT)
      this.endSession('low_battery');
    if (state.nowMs === this.getNextStartAt()) {
      state.gapStartedAt = null;
      this.startSession();
    }
  }

  private findStimulationBlock(): string | null {
    if (!this.state.isPoweredOn) return 'DEVICE_OFF';
    if (this.state.session) return 'ALREADY_RUNNING';
    if (this.getBatteryPct() < MIN_START_BATTERY_PCT) return 'LOW_BATTERY';
    return this.state.electrodeOk ? null : 'ELECTRODE_OFF';
  }

  private startSession(): string | null {
    const { state } = this;
    const block = this.findStimulationBlock();
    if (block) return block;
    if (state.settings.thresholdLevel === 0) return 'NOT_CALIBRATED';
    if (state.settings.sleepMode === 'none' && this.isNight(state.nowMs)) return 'NIGHT_WINDOW';
    state.session = {
      startedAt: state.nowMs,
      plannedMinutes: state.settings.sessionMinutes,
      levelTimesMs: 0,
    };
    state.gapStartedAt = null;
    return null;
  }

  /** Only a completed session schedules a restart. */
  private endSession(endReason: EndReason): void {
    const { nowMs, session, settings } = this.state;
    this.state.gapStartedAt = endReason === 'completed' ? nowMs : null;
    if (!session) return;
    const durationMs = nowMs - session.startedAt;
    this.state.session = null;
    this.state.log.push({
      session: {
        id: this.createEntryId(),
        startedAt: session.startedAt,
        endedAt: nowMs,
        plannedMinutes: session.plannedMinutes,
        actualMinutes: Math.round(durationMs / MS_PER_MINUTE),
        meanLevel: durationMs > 0 ? Math.round(session.levelTimesMs / durationMs) : this.getLevel(),
        endReason,
        utcOffsetMinutes: settings.utcOffsetMinutes,
      },
    });
  }

  private logSleepNight(): void {
    const nightOf = addDays(
      getLocalDate(this.state.nowMs, this.state.settings.utcOffsetMinutes),
      -1,
    );
    this.state.log.push({
      sleepNight: { id: this.createEntryId(), ...simulateSleepNight(nightOf) },
    });
  }

  private createEntryId(): string {
    return createNameBasedUuid(
      `${this.state.logId}/${this.state.log.length}`,
      createNameBasedUuid.URL,
    );
  }

  private getSessionEnd(): number | null {
    const { session } = this.state;
    return session && session.startedAt + session.plannedMinutes * MS_PER_MINUTE;
  }

  private getNextStartAt(): number | null {
    const { gapStartedAt, nowMs, settings } = this.state;
    if (gapStartedAt === null) return null;
    const dueAt = Math.max(nowMs, gapStartedAt + settings.gapMinutes * MS_PER_MINUTE);
    const isDeferred = settings.sleepMode === 'none' && this.isNight(dueAt);
    return isDeferred
      ? getNextOccurrence(settings.nightEnd, dueAt, settings.utcOffsetMinutes)
      : dueAt;
  }

  private getLevel(): number {
    const { nowMs, settings } = this.state;
    const level = computeTherapyLevel(settings.thresholdLevel, settings.intensityOffset);
    return settings.sleepMode === 'low' && this.isNight(nowMs)
      ? computeLowNightLevel(level)
      : level;
  }

  private getBatteryPct(): number {
    return Math.ceil(this.state.batteryMs / MS_PER_BATTERY_PCT);
  }

  private getNextLocalTime(timeHHmm: string): number {
    return getNextOccurrence(timeHHmm, this.state.nowMs, this.state.settings.utcOffsetMinutes);
  }

  private isNight(instantMs: number): boolean {
    const { settings } = this.state;
    return isInNightWindow(
      toTimeHHmm(getMinuteOfDay(instantMs, settings.utcOffsetMinutes)),
      settings,
    );
  }
}
