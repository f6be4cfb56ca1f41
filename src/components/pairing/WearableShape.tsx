import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';

/** The device on its band, 76 by 104 units, centered on (`x`, `y`) of the enclosing `Svg`. */
export function WearableShape({ x, y }: { x: number; y: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect x={-38} y={-52} width={76} height={104} rx={14} fill={colors.primary} />
      <Path
        d="M-31 -40V40M31 -40V40"
        stroke={colors.onPrimary}
        strokeOpacity={0.5}
        strokeWidth={1.5}
        strokeDasharray={[4, 4]}
      />
      <Rect x={-23} y={-36} width={46} height={72} rx={16} fill={colors.strong} />
      <Path
        d="M-12 -10v8M-4 -17v22M4 -17v22M12 -10v8"
        fill="none"
        stroke={colors.chartLine}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Circle cy={21} r={3.5} fill={colors.chartSelection} />
    </G>
  );
}
