import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { LANDSCAPE_PALETTES, type LandscapeName } from '../../theme/tokens';

const WIDTH = 390;
const HEIGHT = 520;
const SHORE_Y = 295;
const HILL_PATHS = [
  'M0 178C30 160 60 131 98 131C140 131 160 161 200 161C250 161 280 119 335 119C358 119 376 124 390 131',
  'M0 196C22 188 42 184 64 184C120 184 135 227 185 227C235 227 255 186 305 186C340 186 365 196 390 206',
  'M0 243C20 235 40 231 62 231C130 231 195 295 255 295C295 295 325 240 390 232',
];

/** The lake and hills. It fills its parent, which clips it with `overflow-hidden`. */
export function Landscape({ name }: { name: LandscapeName }): ReactElement {
  const { sky, hills, lake, sun } = LANDSCAPE_PALETTES[name];
  const skyId = useId();
  const lakeId = useId();
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMin slice"
      >
        <Defs>
          <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.2" stopColor={sky[0]} />
            <Stop offset="1" stopColor={sky[1]} />
          </LinearGradient>
          <LinearGradient id={lakeId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={lake[0]} />
            <Stop offset="1" stopColor={lake[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={WIDTH} height={SHORE_Y} fill={`url(#${skyId})`} />
        <Circle
          cx={268}
          cy={104}
          r={52}
          fill={sun}
          opacity={LANDSCAPE_PALETTES[name].hasDarkSky ? 0.1 : 0.4}
        />
        <Circle cx={268} cy={104} r={name === 'night' ? 17 : 30} fill={sun} />
        {HILL_PATHS.map((path, index) => (
          <Path key={path} d={`${path}V${SHORE_Y + 1}H0Z`} fill={hills[index]} />
        ))}
        <Rect y={SHORE_Y} width={WIDTH} height={HEIGHT - SHORE_Y} fill={`url(#${lakeId})`} />
        <Rect x={236} y={310} width={64} height={3} rx={1.5} fill={sun} opacity={0.5} />
      </Svg>
    </View>
  );
}
