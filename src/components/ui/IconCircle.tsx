import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { type Tone, TONE_COLORS } from './tones';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'primary', size = 48 }: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[background] }}
    >
      <Icon name={icon} size={Math.round(size * 0.45)} color={foreground} />
    </View>
  );
}
