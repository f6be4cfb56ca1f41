import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import {
  type ColorName,
  type FontWeightName,
  type TextVariant,
  TYPE_SCALE,
} from '../../theme/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeightName;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  weight = TYPE_SCALE[variant].weight,
  color = variant === 'label' ? 'textMuted' : 'text',
  className = '',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={TYPE_SCALE[variant].maxScale}
      className={`text-${variant} font-${weight} ${variant === 'label' ? 'uppercase' : ''} ${className}`}
      style={[
        { color: colors[color] },
        // iOS scales the font but not the line height, so a rounding error shrinks it to 4 points.
        textProps.adjustsFontSizeToFit && { lineHeight: undefined },
        style,
      ]}
      {...textProps}
    />
  );
}
