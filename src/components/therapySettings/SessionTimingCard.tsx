import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getText } from '../../locales';
import {
  MAX_GAP_MINUTES,
  MIN_GAP_MINUTES,
  therapyProgramSchema,
} from '../../schemas/therapySettings';
import { AppText } from '../ui/AppText';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Stepper } from '../ui/Stepper';

import { ProgramCard, type ProgramEditorProps } from './ProgramCard';

const GAP_STEP_MINUTES = 5;

interface SessionTimingCardProps extends ProgramEditorProps {
  onAdjustGap: (deltaMinutes: number) => void;
}

export function SessionTimingCard({
  program,
  onEdit,
  onAdjustGap,
}: SessionTimingCardProps): ReactElement {
  return (
    <ProgramCard
      label={getText('therapySettings.sessions.label')}
      program={program}
      fieldNames={['sessionMinutes', 'gapMinutes']}
    >
      <SegmentedControl
        label={getText('therapySettings.sessions.length')}
        options={[...therapyProgramSchema.shape.sessionMinutes.values].map((minutes) => ({
          value: minutes,
          label: getText('therapySettings.sessions.minutes', { minutes }),
        }))}
        value={program.sessionMinutes}
        onChange={(sessionMinutes) => onEdit({ sessionMinutes })}
      />
      <AppText variant="secondary" color="textMuted">
        {getText('therapySettings.sessions.lengthHint')}
      </AppText>
      <View className="my-1 h-px bg-border" />
      <Stepper
        label={getText('therapySettings.sessions.gap')}
        valueText={getText('common.duration.minutes', { minutes: program.gapMinutes })}
        canDecrease={program.gapMinutes > MIN_GAP_MINUTES}
        canIncrease={program.gapMinutes < MAX_GAP_MINUTES}
        onStep={(direction) => onAdjustGap(direction * GAP_STEP_MINUTES)}
      />
      <AppText variant="secondary" color="textMuted">
        {getText('therapySettings.sessions.gapHint')}
      </AppText>
    </ProgramCard>
  );
}
