import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CheckInDraft } from '../schemas/checkInForm';
import type { LocalDate } from '../schemas/primitives';

interface CheckInDraftState {
  draftsByDate: Record<LocalDate, CheckInDraft>;
}

export function createCheckInDraftStore(): StoreApi<CheckInDraftState> {
  return createStore<CheckInDraftState>(() => ({ draftsByDate: {} }));
}
