import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type Tone, TONE_COLORS } from './tones';

interface StatusBadgeProps {
  icon: IconName;
  label: string;
  tone: Tone;
}

export function StatusBadge({ icon, label, tone }: StatusBadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      className="shrink flex-row items-center gap-1.5 rounded-input px-2.5 py-1"
      style={{ backgroundColor: colors[background] }}
    >
      <Icon name={icon} size={14} color={foreground} />
      <AppText variant="caption" weight="bold" color={foreground} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
