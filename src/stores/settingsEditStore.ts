import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TherapyProgram, TherapySettings } from '../schemas/therapySettings';

export type EditableSettings = TherapyProgram & Pick<TherapySettings, 'weatherAdjust'>;
export type SettingsEdit = Partial<EditableSettings>;

interface SettingsEditState {
  /** The fields that the user has changed and that are still being written to storage. */
  unsavedEdit: SettingsEdit;
}

export function createSettingsEditStore(): StoreApi<SettingsEditState> {
  return createStore<SettingsEditState>(() => ({ unsavedEdit: {} }));
}
