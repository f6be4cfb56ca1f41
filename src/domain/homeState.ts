import type { StatusSnapshot } from '../schemas/statusSnapshot';
import type { EndReason } from '../schemas/therapySession';
import type { TherapyProgram } from '../schemas/therapySettings';

import { MIN_START_BATTERY_PCT } from './battery';
import type { CommandFailure, ConnectionState, SessionCommandName } from './deviceState';
import { isInNightWindow } from './nightWindow';
import { isTherapyStopped } from './statusSnapshot';

export type StopCause = Extract<EndReason, 'user_stop' | 'low_battery' | 'electrode_off'>;

/** `isEstimate` marks a countdown that continues from the last status while disconnected. */
export type HomeState =
  | { kind: 'connecting' | 'ready' | 'starting' | 'stopping' | 'deviceOff' }
  | { kind: 'running'; endsAt: number; isEstimate: boolean }
  | { kind: 'waiting'; startsAt: number; isEstimate: boolean }
  | { kind: 'nightPause'; startsAt: number | null }
  | { kind: 'stopped'; cause: StopCause }
  | { kind: 'outOfRange' | 'bluetoothUnavailable' }
  | { kind: 'unconfirmed'; commandName: SessionCommandName };

export interface HomeInputs {
  connection: ConnectionState;
  status: StatusSnapshot | null;
  pendingCommandName: SessionCommandName | null;
  commandFailure: CommandFailure | null;
  /** The program that the device confirmed last. */
  program: TherapyProgram;
  /** How today's latest session ended. */
  lastEndReason: EndReason | null;
  /** Whether the end or the next start in `status` is in the past. */
  hasDeadlinePassed: boolean;
  timeHHmm: string;
}

export function deriveHomeState(inputs: HomeInputs): HomeState {
  const { connection, status, pendingCommandName, commandFailure } = inputs;
  if (pendingCommandName) return { kind: pendingCommandName === 'stop' ? 'stopping' : 'starting' };
  if (commandFailure?.isUnconfirmed)
    return { kind: 'unconfirmed', commandName: commandFailure.commandName };
  if (connection === 'connected')
    return status ? deriveLiveState(status, inputs) : { kind: 'connecting' };

  const estimate = status && !inputs.hasDeadlinePassed ? deriveCountdown(status, true) : null;
  if (estimate) return estimate;
  if (connection === 'connecting' || connection === 'outOfRange') return { kind: connection };
  return { kind: 'bluetoothUnavailable' };
}

/** True whenever a session may be running or is scheduled. */
export function isStopOffered({ status, pendingCommandName, commandFailure }: HomeInputs): boolean {
  return (
    !status ||
    !isTherapyStopped(status) ||
    pendingCommandName !== null ||
    Boolean(commandFailure?.isUnconfirmed)
  );
}

export function isStartOffered({ kind }: HomeState): boolean {
  return kind !== 'running' && kind !== 'stopping' && kind !== 'unconfirmed';
}

function deriveLiveState(
  status: StatusSnapshot,
  { program, lastEndReason, timeHHmm }: HomeInputs,
): HomeState {
  if (status.state === 'off') return { kind: 'deviceOff' };
  const countdown = deriveCountdown(status, false);
  if (countdown?.kind === 'running') return countdown;
  if (program.sleepMode === 'none' && isInNightWindow(timeHHmm, program)) {
    return { kind: 'nightPause', startsAt: status.nextStartAt };
  }
  if (countdown) return countdown;
  if (!status.electrodeOk) return { kind: 'stopped', cause: 'electrode_off' };
  if (status.batteryPct < MIN_START_BATTERY_PCT) return { kind: 'stopped', cause: 'low_battery' };
  return lastEndReason === 'user_stop'
    ? { kind: 'stopped', cause: 'user_stop' }
    : { kind: 'ready' };
}

function deriveCountdown(
  { endsAt, nextStartAt }: StatusSnapshot,
  isEstimate: boolean,
): HomeState | null {
  if (endsAt !== null) return { kind: 'running', endsAt, isEstimate };
  return nextStartAt === null ? null : { kind: 'waiting', startsAt: nextStartAt, isEstimate };
}
