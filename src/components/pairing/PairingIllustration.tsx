import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';

import { WearableShape } from './WearableShape';

/** A phone beside the device, for an `IllustratedCard`. */
export function PairingIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <G fill={colors.primary} fillOpacity={0.12}>
        <Path d="M0 118C50 92 96 100 150 118S262 128 320 98V160H0Z" />
        <Path d="M0 142C70 122 130 132 190 142S280 142 320 132V160H0Z" />
      </G>
      <Rect x={52} y={20} width={66} height={120} rx={15} fill={colors.strong} />
      <Rect x={57} y={25} width={56} height={110} rx={11} fill={colors.surface} />
      <Rect x={76} y={30} width={18} height={5} rx={2.5} fill={colors.strong} />
      <Circle cx={85} cy={80} r={19} fill={colors.primary} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M79 75l12 10l-6 5V70l6 5l-12 10" stroke={colors.onPrimary} strokeWidth={2.2} />
        <Path
          d="M143 71q7 9 0 18M159 63q13 17 0 34M175 55q19 25 0 50"
          stroke={colors.accent}
          strokeWidth={4.5}
        />
      </G>
      <WearableShape x={238} y={80} />
    </>
  );
}
