import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { showSaveFailedToast } from '../components/ui/toast';
import { useUserServices } from '../contexts/ServicesContext';
import { isSameProgram } from '../domain/therapyProgram';
import { type TherapyProgram, therapyProgramSchema } from '../schemas/therapySettings';
import {
  selectDeviceProgram,
  selectIsConnected,
  selectIsProgramPending,
  type SettingsWrite,
} from '../stores/deviceStore';
import type { EditableSettings, SettingsEdit } from '../stores/settingsEditStore';

import { useDeviceState } from './useDeviceState';

interface TherapySettingsEditor {
  editSettings: (edit: SettingsEdit) => void;
  adjustGap: (deltaMinutes: number) => void;
}

type ProgramConfirmation =
  { kind: 'confirmed' | 'saving' | 'waiting' } | Extract<SettingsWrite, { code: string }>;

/** Includes edits that are still being saved. Null without a paired device. */
export function useTherapySettings(): EditableSettings | null {
  const { editStore } = useUserServices().device.settings;
  const unsavedEdit = useStore(editStore, (state) => state.unsavedEdit);
  return useDeviceState(
    useShallow(
      ({ paired }) =>
        paired && {
          ...therapyProgramSchema.parse(paired.settings),
          weatherAdjust: paired.settings.weatherAdjust,
          ...unsavedEdit,
        },
    ),
  );
}

export function useSettingsEditor(): TherapySettingsEditor {
  const { context, device } = useUserServices();

  function handleSaveError(error: unknown): void {
    context.crashReporter.reportError(error, 'device.editSettings');
    showSaveFailedToast();
  }

  // useMutation calls its function asynchronously, too late for the render that the tap causes.
  return {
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
