import type { SyncRepository } from '../../repositories/SyncRepository';
import type { SyncStore } from '../../stores/syncStore';
import type { UserContext } from '../userContext';

import type { RequestRunner } from './RequestRunner';

export interface SyncContext extends UserContext {
  store: SyncStore;
  syncRepository: SyncRepository;
  requests: RequestRunner;
}
