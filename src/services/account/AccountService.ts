import { createStore } from 'zustand/vanilla';

import type { Adapters } from '../../ports/Adapters';
import type { LocalValueRepository } from '../../repositories/LocalValueRepository';
import { UserServices } from '../UserServices';
import { SIGNED_IN_USER_VALUE } from './accountValues';

export class AccountService {
  readonly store = createStore<{ userServices: UserServices | null }>(() => ({
    userServices: null,
  }));

  constructor(
    private readonly adapters: Adapters,
    private readonly phoneValues: LocalValueRepository,
  ) {}

  async start(): Promise<void> {
    const user = await this.phoneValues.readValue(SIGNED_IN_USER_VALUE);
    if (!user) return;
    const userServices = new UserServices(this.adapters, user.uid);
    await userServices.start();
    this.store.setState({ userServices });
  }

  async dispose(): Promise<void> {
    await this.store.getState().userServices?.dispose();
  }
}
