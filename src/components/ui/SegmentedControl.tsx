import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD_SHADOW } from '../../theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-input bg-surfaceInset"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`max-w-full grow p-1 ${options.length === 2 ? 'basis-1/2' : ''}`}
          >
            <View
              className={`grow items-center justify-center rounded-[14px] px-1 py-1.5 ${isSelected ? 'bg-surfaceRaised' : 'bg-surfaceInset'}`}
              style={isSelected && { boxShadow: CARD_SHADOW }}
            >
              <AppText
                variant="secondary"
                weight="bold"
                color={isSelected ? 'text' : 'textMuted'}
                className="text-center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
