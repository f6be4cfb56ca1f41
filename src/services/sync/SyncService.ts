import { createStore } from 'zustand/vanilla';

import type { UserContext } from '../userContext';

export class SyncService {
  constructor(readonly context: UserContext) {}
  readonly store = createStore(() => ({ isCoreRestored: true }));
  async start(): Promise<void> {}

  async dispose(): Promise<void> {}
}
