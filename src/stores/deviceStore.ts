import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  CommandFailure,
  ConnectionState,
  PairedDevice,
  SessionCommandName,
} from '../domain/deviceState';
import { DEFAULT_THERAPY_PROGRAM } from '../domain/therapyDefaults';
import { isProgramPending } from '../domain/therapyProgram';
import type { StatusSnapshot } from '../schemas/statusSnapshot';
import type { TherapySession } from '../schemas/therapySession';
import type { TherapyProgram } from '../schemas/therapySettings';

/** The latest `writeSettings` that carried a program. */
export type SettingsWrite =
  { kind: 'none' | 'saving' | 'confirmed' } | { kind: 'rejected' | 'unconfirmed'; code: string };

export interface DeviceState {
  paired: PairedDevice | null;
  connection: ConnectionState;
  /** The latest status. It survives a restart, and is an estimate unless connected. */
  status: StatusSnapshot | null;
  /** The provisional record of the session that `status` reports as running. */
  activeSession: TherapySession | null;
  pendingCommandName: SessionCommandName | null;
  commandFailure: CommandFailure | null;
  /** The offset that the user chose last, until the device answers. */
  requestedOffset: number | null;
  /** The reported level matches no offset that the app holds or sent, so intensity is locked. */
  isLevelUnexpected: boolean;
  /** The last program that the device confirmed to this phone. */
  confirmedProgram: TherapyProgram | null;
  settingsWrite: SettingsWrite;
  downloadProgress: { downloadedCount: number; totalCount: number } | null;
  /** When this phone last read the device's log to its end. */
  lastDownloadAt: number | null;
}

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore(): DeviceStore {
  return createStore<DeviceState>(() => ({
    paired: null,
    connection: 'connecting',
    status: null,
    activeSession: null,
    pendingCommandName: null,
    commandFailure: null,
    requestedOffset: null,
    isLevelUnexpected: false,
    confirmedProgram: null,
    settingsWrite: { kind: 'none' },
    downloadProgress: null,
    lastDownloadAt: null,
  }));
}

export function selectIsConnected(state: DeviceState): boolean {
  return state.connection === 'connected';
}

export function selectLiveStatus(state: DeviceState): StatusSnapshot | null {
  return selectIsConnected(state) ? state.status : null;
}

/** The program that the device is known to run, which ignores an edit that is still pending. */
export function selectDeviceProgram({ confirmedProgram, paired }: DeviceState): TherapyProgram {
  return confirmedProgram ?? paired?.settings ?? DEFAULT_THERAPY_PROGRAM;
}

export function selectIsProgramPending({ confirmedProgram, paired }: DeviceState): boolean {
  return paired !== null && isProgramPending(paired.settings, confirmedProgram);
}

/** A running session keeps the length that it started with. */
export function selectSessionMinutes(state: DeviceState): number {
  return state.activeSession?.plannedMinutes ?? selectDeviceProgram(state).sessionMinutes;
}
