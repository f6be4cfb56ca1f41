import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface RadioRowProps {
  title: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ title, description, isSelected, onPress }: RadioRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={title}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-button border-2 px-3.5 py-2 ${isSelected ? 'border-primary bg-primarySurface' : 'border-border bg-surface'}`}
    >
      <View
        className={`h-6 w-6 rounded-full ${isSelected ? 'border-[7px] border-primary' : 'border-2 border-textMuted'}`}
      />
      <View className="flex-1">
        <AppText weight="bold">{title}</AppText>
        {description !== undefined && (
          <AppText variant="secondary" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
