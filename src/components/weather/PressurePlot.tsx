import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import type { PressurePoint } from '../../domain/pressureSeries';
import { PLOT_INSET } from '../charts/plotGeometry';

export const PRESSURE_PLOT_HEIGHT = 96;

interface PressurePlotProps {
  segments: readonly PressurePoint[][];
  timeBounds: [number, number];
  pressureBounds: [number, number];
}

export function PressurePlot({
  segments,
  timeBounds,
  pressureBounds,
}: PressurePlotProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const timeScale = scaleLinear(timeBounds, [PLOT_INSET, width - PLOT_INSET]).clamp(true);
  const pressureScale = scaleLinear(pressureBounds, [
    PRESSURE_PLOT_HEIGHT - PLOT_INSET,
    PLOT_INSET,
  ]);
  const getX = (point: PressurePoint): number => timeScale(point.observedAt);
  const getY = (point: PressurePoint): number => pressureScale(point.pressureHpa);
  const buildPath = line(getX, getY).curve(curveMonotoneX);
  const isolatedPoints = segments.filter((segment) => segment.length === 1).flat();
  const latestPoint = segments.at(-1)?.at(-1);

  return (
    <View
      style={{ height: PRESSURE_PLOT_HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={PRESSURE_PLOT_HEIGHT}>
        {pressureBounds.map(pressureScale).map((y) => (
          <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.chartGrid} />
        ))}
        <Path
          d={segments.map((segment) => buildPath(segment)).join('')}
          fill="none"
          stroke={colors.chartLine}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {isolatedPoints.map((point) => (
          <Circle
            key={point.observedAt}
            cx={getX(point)}
            cy={getY(point)}
            r={3}
            fill={colors.chartLine}
          />
        ))}
        {latestPoint && (
          <Circle
            cx={getX(latestPoint)}
            cy={getY(latestPoint)}
            r={6}
            fill={colors.chartSelection}
          />
        )}
      </Svg>
    </View>
  );
}
