import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getText } from '../../locales';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  valueText: string;
  onStep: (direction: -1 | 1) => void;
  canDecrease?: boolean;
  canIncrease?: boolean;
}

export function Stepper({
  label,
  valueText,
  onStep,
  canDecrease = true,
  canIncrease = true,
}: StepperProps): ReactElement {
  const name = label.toLowerCase();
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon="minus"
        label={getText('common.decrease', { name })}
        valueText={valueText}
        isDisabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      <View accessible aria-live="polite" className="flex-1 items-center">
        <AppText variant="figure">{valueText}</AppText>
        <AppText variant="caption" color="textMuted" className="text-center">
          {label}
        </AppText>
      </View>
      <IconButton
        icon="plus"
        label={getText('common.increase', { name })}
        valueText={valueText}
        isDisabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
