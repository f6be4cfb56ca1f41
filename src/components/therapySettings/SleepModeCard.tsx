import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getText } from '../../locales';
import { therapyProgramSchema } from '../../schemas/therapySettings';
import { RadioRow } from '../ui/RadioRow';

import { NightWindowRow } from './NightWindowRow';
import { ProgramCard, type ProgramEditorProps } from './ProgramCard';

export function SleepModeCard({ program, onEdit }: ProgramEditorProps): ReactElement {
  const label = getText('therapySettings.sleepMode.label');
  return (
    <ProgramCard
      label={label}
      program={program}
      fieldNames={['sleepMode', 'nightStart', 'nightEnd']}
    >
      <View role="radiogroup" aria-label={label} className="gap-2">
        {therapyProgramSchema.shape.sleepMode.options.map((sleepMode) => (
          <RadioRow
            key={sleepMode}
            title={getText(`device.sleepMode.${sleepMode}`)}
            description={getText(`therapySettings.sleepMode.${sleepMode}`)}
            isSelected={sleepMode === program.sleepMode}
            onPress={() => onEdit({ sleepMode })}
          />
        ))}
      </View>
      <NightWindowRow program={program} onEdit={onEdit} />
    </ProgramCard>
  );
}
