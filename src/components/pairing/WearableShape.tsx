import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';

/** The device on its band, 56 by 104 units, centered on (`x`, `y`) of the enclosing `Svg`. */
export function WearableShape({ x, y }: { x: number; y: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect x={-21} y={-52} width={42} height={104} rx={10} fill={colors.primary} />
      <Rect x={-28} y={-34} width={56} height={68} rx={20} fill={colors.strong} />
      <Path
        d="M-16 -3h8l4 -11l8 22l4 -11h8"
        fill="none"
        stroke={colors.chartLine}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cy={21} r={3.5} fill={colors.chartSelection} />
    </G>
  );
}
