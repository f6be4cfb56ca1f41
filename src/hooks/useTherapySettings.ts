import { useStore } from 'zustand';

import { useDeviceState } from './useDeviceState';
import { showSaveFailedToast } from '../components/ui/toast';
import { useUserServices } from '../contexts/ServicesContext';
import { isSameProgram } from '../domain/therapyProgram';
import type { TherapyProgram } from '../schemas/therapySettings';
import {
  selectDeviceProgram,
  selectIsConnected,
  selectIsProgramPending,
  type SettingsWrite,
} from '../stores/deviceStore';
import type { EditableSettings, SettingsEdit } from '../stores/settingsEditStore';

interface TherapySettingsEditor {
  /** Includes edits that are still being saved. Null without a paired device. */
  settings: EditableSettings | null;
  editSettings: (edit: SettingsEdit) => void;
  adjustGap: (deltaMinutes: number) => void;
}

type ProgramConfirmation =
  { kind: 'confirmed' | 'saving' | 'waiting' } | Extract<SettingsWrite, { code: string }>;

export function useTherapySettings(): TherapySettingsEditor {
  const { context, device } = useUserServices();
  const stored = useDeviceState(({ paired }) => paired?.settings);
  const unsavedEdit = useStore(device.settings.editStore, (state) => state.unsavedEdit);

  function handleSaveError(error: unknown): void {
    context.crashReporter.reportError(error, 'device.editSettings');
    showSaveFailedToast();
  }

  // useMutation calls its function asynchronously, too late for the render that the tap causes.
  return {
    settings: stored ? { ...stored, ...unsavedEdit } : null,
    editSettings: (edit) => void device.settings.editSettings(edit).catch(handleSaveError),
    adjustGap: (deltaMinutes) =>
      void device.settings.adjustGap(deltaMinutes).catch(handleSaveError),
  };
}

/** Whether the device has confirmed `program`, which is the one that the screen shows. */
export function useProgramConfirmation(program: TherapyProgram): ProgramConfirmation {
  const isConnected = useDeviceState(selectIsConnected);
  const settingsWrite = useDeviceState((state) => state.settingsWrite);
  const isPending = useDeviceState(
    (state) => selectIsProgramPending(state) || !isSameProgram(program, selectDeviceProgram(state)),
  );
  if (!isPending) return { kind: 'confirmed' };
  if (!isConnected) return { kind: 'waiting' };
  return 'code' in settingsWrite ? settingsWrite : { kind: 'saving' };
}
