import type { ReactElement } from 'react';

import { LOW_NIGHT_LEVEL_PCT } from '../../domain/assumedDeviceValues';
import { buildDayPreview } from '../../domain/dayPreview';
import { roundToDecimals } from '../../domain/numbers';
import { getText } from '../../locales';
import { formatDuration, formatPercent } from '../../locales/format';
import type { TherapyProgram } from '../../schemas/therapySettings';
import { StatGrid, StatTile } from '../ui/StatTile';

export function DayPreviewTiles({ program }: { program: TherapyProgram }): ReactElement {
  const preview = buildDayPreview(program);
  return (
    <StatGrid>
      <StatTile
        icon="zap"
        label={getText('therapySettings.preview.therapy')}
        value={formatDuration(preview.therapyMinutes)}
        detail={getText('therapySettings.preview.therapyDetail')}
      />
      <StatTile
        icon="moon"
        label={getText('therapySettings.preview.night')}
        value={
          preview.nightTherapyMinutes === 0
            ? getText('therapySettings.preview.nightNone')
            : formatDuration(preview.nightTherapyMinutes)
        }
        detail={getText(`therapySettings.preview.nightDetail.${program.sleepMode}`, {
          percent: formatPercent(LOW_NIGHT_LEVEL_PCT),
        })}
      />
      <StatTile
        icon="battery-charging"
        label={getText('therapySettings.preview.charge')}
        value={formatDays(preview.daysPerCharge)}
        detail={getText('therapySettings.preview.estimate')}
      />
      <StatTile
        icon="refresh-cw"
        label={getText('therapySettings.preview.electrode')}
        value={formatDays(preview.daysPerElectrode)}
        detail={getText('therapySettings.preview.estimate')}
      />
    </StatGrid>
  );
}

function formatDays(dayCount: number): string {
  return getText('common.dayCount', { count: roundToDecimals(dayCount, 1) });
}
