import { memo, type ReactElement, type ReactNode, useId } from 'react';
import Svg, {
  Circle,
  type CircleProps,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { METRICS } from '../../domain/metrics';
import type { MetricSeries } from '../../domain/metricSeries';

import {
  buildAreaPath,
  buildLinePath,
  listBars,
  listPlotPoints,
  type PageLayout,
  PLOT_HEIGHT,
  PLOT_INSET,
  type PlotPoint,
} from './plotGeometry';

export const LINE_WIDTH = 2.5;
export const COMPARISON_DASH = [5, 4];

interface PlotPageProps extends PageLayout {
  series: MetricSeries;
  comparison?: MetricSeries;
  /** Null if the selected point is on another page. */
  selectedIndex: number | null;
}

interface MarksProps {
  series: MetricSeries;
  page: PageLayout;
  selectedIndex: number | null;
}

/** Android rasterizes an SVG into one bitmap, so the strip is drawn as viewport-wide pages. */
export const PlotPage = memo(function PlotPage({
  series,
  comparison,
  selectedIndex,
  ...page
}: PlotPageProps): ReactElement {
  const { colors } = useTheme();
  const { firstIndex, visibleCount, pointWidth } = page;
  const Marks = METRICS[series.metricId].mark === 'bar' ? BarMarks : LineMarks;
  return (
    <Svg
      style={{
        position: 'absolute',
        left: firstIndex * pointWidth,
        width: Math.round(visibleCount * pointWidth),
        height: PLOT_HEIGHT,
      }}
    >
      {selectedIndex !== null && (
        <Rect
          x={(selectedIndex - firstIndex) * pointWidth}
          y={PLOT_INSET / 2}
          width={pointWidth}
          height={PLOT_HEIGHT - PLOT_INSET}
          rx={8}
          fill={colors.onDarkSurface}
        />
      )}
      <Marks series={series} page={page} selectedIndex={selectedIndex} />
      {comparison && (
        <ComparisonMarks series={comparison} page={page} selectedIndex={selectedIndex} />
      )}
    </Svg>
  );
});

function BarMarks({ series, page, selectedIndex }: MarksProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <>
      <FillGradient id={gradientId} topOpacity={1} bottomOpacity={0.6} />
      {listBars(series, page).map(({ index, ...bar }) => (
        <Rect
          key={index}
          {...bar}
          rx={Math.min(5, bar.height / 2)}
          fill={index === selectedIndex ? colors.chartSelection : `url(#${gradientId})`}
        />
      ))}
    </>
  );
}

function LineMarks({ series, page, selectedIndex }: MarksProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const points = listPlotPoints(series, page);
  return (
    <>
      <FillGradient id={gradientId} topOpacity={0.5} bottomOpacity={0} />
      <Path d={buildAreaPath(points) ?? ''} fill={`url(#${gradientId})`} />
      <Path
        d={buildLinePath(points) ?? ''}
        fill="none"
        stroke={colors.chartLine}
        strokeWidth={LINE_WIDTH}
        strokeLinejoin="round"
      />
      <Dots
        points={points}
        selectedIndex={selectedIndex}
        dotProps={{ r: 3.5, fill: colors.onDark }}
        selectedDotProps={{ r: 7, fill: colors.chartSelection }}
      />
    </>
  );
}

function ComparisonMarks({ series, page, selectedIndex }: MarksProps): ReactNode {
  const { colors } = useTheme();
  const points = listPlotPoints(series, page);
  const lineProps = {
    d: buildLinePath(points) ?? '',
    fill: 'none',
    strokeLinejoin: 'round',
  } as const;
  return (
    <>
      {/* The outline keeps the dashes distinct over bars. */}
      <Path {...lineProps} stroke={colors.chartSurface} strokeWidth={LINE_WIDTH + 2.5} />
      <Path
        {...lineProps}
        stroke={colors.chartComparison}
        strokeWidth={LINE_WIDTH}
        strokeDasharray={COMPARISON_DASH}
      />
      <Dots
        points={points}
        selectedIndex={selectedIndex}
        dotProps={{
          r: 3,
          fill: colors.chartSurface,
          stroke: colors.chartComparison,
          strokeWidth: 2,
        }}
        selectedDotProps={{ r: 5 }}
      />
    </>
  );
}

interface DotsProps {
  points: readonly PlotPoint[];
  selectedIndex: number | null;
  dotProps: CircleProps;
  selectedDotProps: CircleProps;
}

function Dots({ points, selectedIndex, dotProps, selectedDotProps }: DotsProps): ReactNode {
  return points
    .filter(({ hasValue }) => hasValue)
    .map(({ index, x, y }) => (
      <Circle
        key={index}
        cx={x}
        cy={y}
        {...dotProps}
        {...(index === selectedIndex && selectedDotProps)}
      />
    ));
}

function FillGradient(props: {
  id: string;
  topOpacity: number;
  bottomOpacity: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Defs>
      <LinearGradient
        id={props.id}
        gradientUnits="userSpaceOnUse"
        x1={0}
        y1={0}
        x2={0}
        y2={PLOT_HEIGHT}
      >
        <Stop offset={0} stopColor={colors.chartLine} stopOpacity={props.topOpacity} />
        <Stop offset={1} stopColor={colors.chartLine} stopOpacity={props.bottomOpacity} />
      </LinearGradient>
    </Defs>
  );
}
