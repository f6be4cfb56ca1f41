import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { getText } from '../../locales';
import { therapyProgramSchema } from '../../schemas/therapySettings';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

import { ProgramCard, type ProgramEditorProps } from './ProgramCard';
import { Waveform } from './Waveform';

export function PatternCard({ program, onEdit }: ProgramEditorProps): ReactElement {
  const label = getText('therapySettings.pattern.label');
  const layoutClasses = useIsNarrowLayout()
    ? 'w-full flex-row flex-wrap gap-x-4 px-4 py-2.5'
    : 'min-w-[30%] grow gap-1.5 pb-3 pt-3.5';
  return (
    <ProgramCard label={label} program={program} fieldNames={['pattern']}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {therapyProgramSchema.shape.pattern.options.map((pattern) => {
          const isSelected = pattern === program.pattern;
          const name = getText(`device.pattern.${pattern}`);
          return (
            <Touchable
              key={pattern}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              accessibilityHint={getText(`therapySettings.pattern.${pattern}`)}
              onPress={() => onEdit({ pattern })}
              className={`items-center rounded-button border-2 ${layoutClasses} ${isSelected ? 'border-primary bg-primarySurface' : 'border-border bg-surface'}`}
            >
              <Waveform pattern={pattern} isSelected={isSelected} />
              <AppText variant="secondary" weight="bold">
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <AppText variant="secondary" color="textMuted">
        {getText(`therapySettings.pattern.${program.pattern}`)}
      </AppText>
    </ProgramCard>
  );
}
