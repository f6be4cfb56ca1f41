import type { ReactElement } from 'react';

import type { UsualSleep } from '../../domain/usualSleep';
import { getText } from '../../locales';
import { formatMetricValue } from '../../locales/formatMetric';
import { SLEEP_DIMENSIONS, type SleepNight } from '../../schemas/sleepNight';
import { StatGrid, StatTile } from '../ui/StatTile';

import { ICON_BY_DIMENSION } from './dimensionIcons';
import { getDimensionLabel } from './formatSleep';

/** `SleepSummaryCard` shows the other two. */
const TILE_DIMENSIONS = SLEEP_DIMENSIONS.filter(
  (dimension) => dimension !== 'totalSleepMin' && dimension !== 'efficiencyPct',
);

interface SleepTilesProps {
  night: SleepNight;
  usualSleep: UsualSleep | null;
}

export function SleepTiles({ night, usualSleep }: SleepTilesProps): ReactElement {
  return (
    <StatGrid>
      {TILE_DIMENSIONS.map((dimension) => (
        <StatTile
          key={dimension}
          icon={ICON_BY_DIMENSION[dimension]}
          label={getDimensionLabel(dimension)}
          value={formatMetricValue(dimension, night[dimension])}
          detail={
            usualSleep
              ? getText('sleep.usually', {
                  value: formatMetricValue(dimension, usualSleep[dimension]),
                })
              : undefined
          }
        />
      ))}
    </StatGrid>
  );
}
