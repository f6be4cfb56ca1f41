import type { ReactElement } from 'react';

import { isChargeDue, MIN_START_BATTERY_PCT } from '../../domain/battery';
import { useBatteryPct, useElectrodeLife } from '../../hooks/useDeviceReadings';
import { getText } from '../../locales';
import { formatPercent } from '../../locales/format';
import { Notice } from '../ui/Notice';

export function BatteryWarning(): ReactElement | null {
  const batteryPct = useBatteryPct();
  if (!isChargeDue(batteryPct)) return null;
  const textKey =
    batteryPct < MIN_START_BATTERY_PCT ? 'home.battery.chargeNow' : 'home.battery.chargeSoon';
  return (
    <Notice
      tone="warning"
      icon="battery-charging"
      message={getText(textKey, { percent: formatPercent(batteryPct) })}
    />
  );
}

export function ElectrodeWarning(): ReactElement | null {
  const { isReplacementDue, remainingDays } = useElectrodeLife();
  if (!isReplacementDue) return null;
  return (
    <Notice
      tone="warning"
      message={getText(
        remainingDays > 0 ? 'home.electrode.replaceSoon' : 'home.electrode.replaceNow',
      )}
    />
  );
}
