import type { ProfileService } from '../ProfileService';
import type { UserContext } from '../userContext';

export class ReminderService {
  constructor(
    readonly context: UserContext,
    readonly profile: ProfileService,
  ) {}

  async start(): Promise<void> {}

  async dispose(): Promise<void> {}
}
