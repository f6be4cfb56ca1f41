import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useDeviceState } from '../../hooks/useDeviceState';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useProgramConfirmation } from '../../hooks/useTherapySettings';
import { getText } from '../../locales';
import type { TherapyProgram } from '../../schemas/therapySettings';
import { selectDeviceProgram } from '../../stores/deviceStore';
import type { SettingsEdit } from '../../stores/settingsEditStore';
import { Card } from '../ui/Card';
import { StatusBadge } from '../ui/StatusBadge';

export interface ProgramEditorProps {
  program: TherapyProgram;
  onEdit: (edit: SettingsEdit) => void;
}

interface ProgramCardProps {
  label: string;
  program: TherapyProgram;
  fieldNames: readonly (keyof TherapyProgram)[];
  children: ReactNode;
}

/** A card with a badge while any of its `fieldNames` differs from what the device confirmed. */
export function ProgramCard({
  label,
  program,
  fieldNames,
  children,
}: ProgramCardProps): ReactElement {
  const deviceProgram = useDeviceState(selectDeviceProgram);
  const { kind } = useProgramConfirmation(program);
  const isNarrowLayout = useIsNarrowLayout();
  const isPending = fieldNames.some((name) => program[name] !== deviceProgram[name]);
  // The badge must not move the controls: it adds no height, and is left out where it would wrap.
  const badge = isPending && !isNarrowLayout && (
    <View className="-mb-1.5 -mt-0.5 shrink">
      <StatusBadge
        icon="clock"
        tone={kind === 'saving' ? 'neutral' : 'warning'}
        label={getText('therapySettings.confirmation.waiting.title')}
      />
    </View>
  );
  return (
    <Card label={label} accessory={badge}>
      {children}
    </Card>
  );
}
