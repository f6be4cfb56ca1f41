import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactElement } from 'react';

import { estimateTherapyHoursLeft, isChargeDue } from '../../domain/battery';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../../domain/timeUnits';
import { useCurrentMinuteMs } from '../../hooks/useClockValue';
import { useBatteryPct } from '../../hooks/useDeviceReadings';
import { useDeviceState } from '../../hooks/useDeviceState';
import { getText } from '../../locales';
import { formatDuration, formatPercent } from '../../locales/format';
import { selectIsConnected } from '../../stores/deviceStore';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

import { ReadingSummary } from './ReadingSummary';
import { BatteryWarning } from './ReadingWarnings';

export function BatterySheet({ onClose }: { onClose: () => void }): ReactElement {
  const batteryPct = useBatteryPct();
  const isConnected = useDeviceState(selectIsConnected);
  const nowMs = useCurrentMinuteMs();
  const readAt = useDeviceState(({ paired }) => paired?.device.batteryUpdatedAt ?? nowMs);
  const age = formatDistanceStrict(Math.max(nowMs - readAt, MS_PER_MINUTE), 0);
  const duration = formatDuration(estimateTherapyHoursLeft(batteryPct) * MINUTES_PER_HOUR);

  return (
    <Sheet title={getText('home.battery.title')} onClose={onClose}>
      <ReadingSummary
        value={formatPercent(batteryPct)}
        detail={getText('home.battery.hoursLeft', { duration })}
        fraction={batteryPct / 100}
        isWarning={isChargeDue(batteryPct)}
      />
      <BatteryWarning />
      {!isConnected && (
        <Notice tone="neutral" icon="clock" message={getText('home.battery.readingAge', { age })} />
      )}
      <AppText variant="secondary" color="textMuted">
        {getText('home.battery.explanation')}
      </AppText>
    </Sheet>
  );
}
