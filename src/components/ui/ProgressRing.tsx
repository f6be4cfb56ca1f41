import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { clampNumber } from '../../domain/numbers';
import type { ColorName } from '../../theme/tokens';

const STROKE_WIDTH = 12;

interface ProgressRingProps {
  size: number;
  /** From 0 to 1, drawn clockwise from the top. */
  fraction: number;
  color?: ColorName;
  children: ReactNode;
}

export function ProgressRing({
  size,
  fraction,
  color = 'primary',
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute inset-0">
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.track} />
          {fraction > 0 && (
            <Circle
              {...circleProps}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[clampNumber(fraction, 0, 1) * circumference, circumference]}
              transform={`rotate(-90 ${center} ${center})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
