import type { ActiveUserManager } from './ActiveUserManager';
import { stopPairedDevice } from './stopPairedDevice';

export type SignOutResult =
  | { kind: 'signedOut' | 'stopUnconfirmed' | 'cancelled' }
  | { kind: 'backupIncomplete'; pendingChangeCount: number };

interface SignOutOptions {
  isStopRequired: boolean;
  /** If false, changes that cannot be backed up stay on the phone for the next sign-in. */
  isBackupRequired: boolean;
  signal?: AbortSignal;
}

export class SignOutService {
  constructor(private readonly activeUser: ActiveUserManager) {}

  /** Stops therapy, backs up, and removes the local data if nothing is left to back up. */
  async signOutUser({
    isStopRequired,
    isBackupRequired,
    signal,
  }: SignOutOptions): Promise<SignOutResult> {
    const { userServices } = this.activeUser.requireActiveUser();
    const isStopConfirmed = await stopPairedDevice(userServices);
    if (!isStopConfirmed && isStopRequired) return { kind: 'stopUnconfirmed' };

    await userServices.device.recorder.settleAllSessions();
    const pendingChangeCount = await userServices.sync.backUpNow();
    if (signal?.aborted) return { kind: 'cancelled' };
    if (pendingChangeCount > 0 && isBackupRequired)
      return { kind: 'backupIncomplete', pendingChangeCount };

    await this.activeUser.deactivateUser(userServices, { completedDeletion: null });
    return { kind: 'signedOut' };
  }
}
