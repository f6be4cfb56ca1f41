import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { WearableShape } from '../pairing/WearableShape';

const LIMB_PATH =
  'M-20 50C40 52 80 32 150 32S280 54 340 56V106C280 108 220 128 150 128S40 112 -20 116Z';

/** The device over its electrode on a limb, for an `IllustratedCard`. */
export function PlacementIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <G transform="rotate(-8 160 80)">
        <Path d={LIMB_PATH} fill={colors.chartSelection} />
        <Rect x={108} y={47} width={104} height={66} rx={16} fill={colors.onDark} />
        <WearableShape x={160} y={80} />
        <Path
          d="M94 68q-8 12 0 24M78 61q-13 19 0 38M226 68q8 12 0 24M242 61q13 19 0 38"
          fill="none"
          stroke={colors.headerEnd}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </G>
      <Circle cx={284} cy={130} r={16} fill={colors.success} />
      <Path
        d="M277 130l5 5l9 -10"
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
