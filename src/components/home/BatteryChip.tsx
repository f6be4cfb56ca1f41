import { type ReactElement, useState } from 'react';

import { isChargeDue } from '../../domain/battery';
import { useBatteryPct } from '../../hooks/useDeviceReadings';
import { getText } from '../../locales';
import { formatPercent } from '../../locales/format';

import { BatterySheet } from './BatterySheet';
import { ReadingChip, type ReadingIconName } from './ReadingChip';

/** One icon per 20% of charge. */
const BATTERY_ICONS: ReadingIconName[] = [
  'battery-alert-variant-outline',
  'battery-20',
  'battery-40',
  'battery-60',
  'battery-80',
];

export function BatteryChip(): ReactElement {
  const batteryPct = useBatteryPct();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const percent = formatPercent(batteryPct);
  return (
    <>
      <ReadingChip
        icon={BATTERY_ICONS[Math.floor(batteryPct / 20)] ?? 'battery'}
        text={percent}
        accessibilityLabel={getText('home.battery.chipLabel', { percent })}
        isWarning={isChargeDue(batteryPct)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <BatterySheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
