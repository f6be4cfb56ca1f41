import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { clampNumber } from '../../domain/numbers';
import type { ColorName } from '../../theme/tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = 'primary',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(clampNumber(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-3 overflow-hidden rounded-full bg-track"
    >
      <View
        className="h-3 rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
