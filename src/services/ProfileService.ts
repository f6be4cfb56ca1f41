import type { UserProfile } from '../schemas/userProfile';

import type { UserContext } from './userContext';

type ProfileChanges = Partial<Pick<UserProfile, 'zipCode' | 'reminderTime'>>;

export class ProfileService {
  constructor(private readonly context: UserContext) {}

  /** Null until the disclaimer has been accepted. */
  async getProfile(): Promise<UserProfile | null> {
    const [profile] = await this.context.records.listAll('profiles');
    return profile ?? null;
  }

  /** Creates the profile. An existing profile keeps its first acceptance. */
  async acceptDisclaimer(): Promise<void> {
    const { clock, records, uid, userId } = this.context;
    if (await this.getProfile()) return;
    const nowMs = clock.getNowMs();
    await records.saveRecord('profiles', {
      id: userId,
      authSubject: uid,
      createdAt: nowMs,
      timezone: clock.getTimeZone(),
      zipCode: null,
      reminderTime: null,
      disclaimerAcceptedAt: nowMs,
    });
  }

  /**
   * `timezone` is refreshed only with a user's edit: an automatic write could override an edit
   * made on another phone.
   */
  async updateProfile(changes: ProfileChanges): Promise<void> {
    const { clock, records, userId } = this.context;
    await records.updateRecord('profiles', userId, () => ({
      ...changes,
      timezone: clock.getTimeZone(),
    }));
  }
}
