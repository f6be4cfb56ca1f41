import { Mutex } from 'async-mutex';

import { addDays, getLocalDate } from '../../domain/localDate';
import {
  closeSession,
  inferEndReason,
  isSessionOfStatus,
  isSupersededByLog,
} from '../../domain/provisionalSession';
import { MS_PER_MINUTE } from '../../domain/timeUnits';
import { type LocalDate, MIN_LEVEL } from '../../schemas/primitives';
import type { StatusSnapshot } from '../../schemas/statusSnapshot';
import type { TherapySession } from '../../schemas/therapySession';
import { selectDeviceProgram } from '../../stores/deviceStore';

import type { DeviceContext } from './deviceContext';
import { PROVISIONAL_SESSIONS_VALUE } from './deviceValues';

const LONG_SESSION_MINUTES = 60;

/**
 * Keeps a provisional record of each session until the device's log replaces it. The store
 * changes at once, and storage follows in the same order.
 */
export class SessionRecorder {
  private readonly mutex = new Mutex();

  constructor(private readonly context: DeviceContext) {}

  /** Marks a record that was still open when the app ended as disconnected. */
  async restoreActiveSession(): Promise<void> {
    const { store } = this.context;
    const { status } = store.getState();
    for (const stored of await this.listProvisionalSessions()) {
      const session = stored.endReason
        ? stored
        : closeSession(stored, 'disconnected', status?.receivedAt ?? stored.updatedAt);
      if (session.endReason === 'disconnected' && status && isSessionOfStatus(session, status)) {
        store.setState({ activeSession: session });
      }
      if (session !== stored) await this.saveSessions([session]);
    }
  }

  handleStatus(status: StatusSnapshot): Promise<void> {
    const { store } = this.context;
    const { activeSession, pendingCommandName } = store.getState();
    const isOpen = activeSession?.endReason === null;

    if (activeSession && isSessionOfStatus(activeSession, status)) {
      if (isOpen) return Promise.resolve();
      return this.setActiveSession({ ...activeSession, endReason: null, endedAt: null });
    }
    if (!isOpen) return this.setActiveSession(this.buildSession(status));

    const endReason =
      pendingCommandName === 'stop' ? 'user_stop' : inferEndReason(activeSession, status);
    return this.setActiveSession(
      this.buildSession(status),
      closeSession(activeSession, endReason, status.receivedAt),
    );
  }

  async handleLinkLoss(): Promise<void> {
    const { clock, store } = this.context;
    const { activeSession } = store.getState();
    if (activeSession?.endReason === null) {
      await this.setActiveSession(closeSession(activeSession, 'disconnected', clock.getNowMs()));
    }
  }

  /** The provisional records of sessions that are over, and so must be in the device's log. */
  async listEndedSessions(): Promise<TherapySession[]> {
    const activeId = this.context.store.getState().activeSession?.id;
    return (await this.listProvisionalSessions()).filter(({ id }) => id !== activeId);
  }

  /** Removes each of `sessions` that the log has replaced, and queues the others for backup. */
  settleSessions(sessions: readonly TherapySession[]): Promise<void> {
    const { localValues, records } = this.context;
    return this.mutex.runExclusive(async () => {
      for (const session of sessions) {
        if (isSupersededByLog(session, await this.listSessionsAround(getStartDate(session)))) {
          await records.discardProvisionalSession(session);
        } else {
          await records.saveRecord('therapySessions', session);
        }
        const references = await localValues.readValue(PROVISIONAL_SESSIONS_VALUE);
        await localValues.writeValue(
          PROVISIONAL_SESSIONS_VALUE,
          references.filter(({ id }) => id !== session.id),
        );
      }
    });
  }

  /**
   * For unpairing and sign-out, after which no download can replace the provisional records.
   * `activeSession` stays, so that a status after a cancelled sign-out reopens the same record.
   */
  async settleAllSessions(): Promise<void> {
    await this.handleLinkLoss();
    await this.settleSessions(await this.listProvisionalSessions());
  }

  private setActiveSession(
    activeSession: TherapySession | null,
    endedSession: TherapySession | null = null,
  ): Promise<void> {
    this.context.store.setState({ activeSession });
    return this.saveSessions([endedSession, activeSession].filter((session) => session !== null));
  }

  private buildSession(status: StatusSnapshot): TherapySession | null {
    const { clock, createUuid, store } = this.context;
    const { paired } = store.getState();
    if (!paired || status.endsAt === null) return null;

    // A session that began before the length was shortened has more time left than the program.
    const { sessionMinutes } = selectDeviceProgram(store.getState());
    const remainingMinutes = Math.round((status.endsAt - status.receivedAt) / MS_PER_MINUTE);
    const plannedMinutes =
      remainingMinutes > sessionMinutes
        ? Math.max(remainingMinutes, LONG_SESSION_MINUTES)
        : sessionMinutes;
    const startedAt = status.endsAt - plannedMinutes * MS_PER_MINUTE;
    return {
      id: createUuid(),
      deviceId: paired.device.id,
      startedAt,
      endedAt: null,
      plannedMinutes,
      actualMinutes: 0,
      meanLevel: Math.max(MIN_LEVEL, status.level),
      endReason: null,
      source: 'app',
      utcOffsetMinutes: clock.getUtcOffsetMinutes(startedAt),
      updatedAt: status.receivedAt,
    };
  }

  private saveSessions(sessions: readonly TherapySession[]): Promise<void> {
    const { localValues, records } = this.context;
    return this.mutex.runExclusive(async () => {
      for (const session of sessions) {
        const references = await localValues.readValue(PROVISIONAL_SESSIONS_VALUE);
        if (!references.some(({ id }) => id === session.id)) {
          const reference = { id: session.id, date: getStartDate(session) };
          await localValues.writeValue(PROVISIONAL_SESSIONS_VALUE, [...references, reference]);
        }
        await records.saveProvisionalSession(session);
      }
    });
  }

  private listProvisionalSessions(): Promise<TherapySession[]> {
    return this.mutex.runExclusive(async () => {
      const references = await this.context.localValues.readValue(PROVISIONAL_SESSIONS_VALUE);
      const sessions = await Promise.all(
        references.map(async ({ id, date }) =>
          (await this.listSessionsAround(date)).find((session) => session.id === id),
        ),
      );
      return sessions.filter((session) => session !== undefined);
    });
  }

  private listSessionsAround(date: LocalDate): Promise<TherapySession[]> {
    return this.context.records.listInRange('therapySessions', {
      startDate: addDays(date, -1),
      endDate: addDays(date, 1),
    });
  }
}

function getStartDate(session: TherapySession): LocalDate {
  return getLocalDate(session.startedAt, session.utcOffsetMinutes);
}
