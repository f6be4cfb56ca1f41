import type { SleepDimension } from '../../schemas/sleepNight';
import type { IconName } from '../ui/Icon';

export const ICON_BY_DIMENSION: Record<SleepDimension, IconName> = {
  totalSleepMin: 'moon',
  efficiencyPct: 'pie-chart',
  latencyMin: 'clock',
  wasoMin: 'eye',
  awakenings: 'sunrise',
  legMovements: 'activity',
  positionChanges: 'refresh-cw',
  outOfBedMin: 'log-out',
};
