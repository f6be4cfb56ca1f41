import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

export type ReadingIconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface ReadingChipProps {
  icon: ReadingIconName;
  text: string;
  accessibilityLabel: string;
  isWarning: boolean;
  onPress: () => void;
}

export function ReadingChip({
  icon,
  text,
  accessibilityLabel,
  isWarning,
  onPress,
}: ReadingChipProps): ReactElement {
  const { colors } = useTheme();
  const color = isWarning ? 'warning' : 'primary';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      className={`flex-row items-center gap-1.5 rounded-full px-4 ${isWarning ? 'bg-warningSurface' : 'bg-primarySurface'}`}
    >
      <MaterialCommunityIcons aria-hidden name={icon} size={19} color={colors[color]} />
      <AppText variant="subtitle" weight="bold" color={color}>
        {text}
      </AppText>
    </Touchable>
  );
}
