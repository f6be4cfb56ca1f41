import { type ReactElement, useState } from 'react';

import { useElectrodeLife } from '../../hooks/useDeviceReadings';
import { getText } from '../../locales';

import { ElectrodeSheet } from './ElectrodeSheet';
import { formatRemainingDays } from './formatRemainingDays';
import { ReadingChip } from './ReadingChip';

export function ElectrodeChip(): ReactElement {
  const { remainingDays, isReplacementDue } = useElectrodeLife();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const days = formatRemainingDays(remainingDays);
  return (
    <>
      <ReadingChip
        icon="bandage"
        text={remainingDays < 1 ? getText('home.electrode.underOneDayShort') : days}
        accessibilityLabel={getText('home.electrode.chipLabel', { days })}
        isWarning={isReplacementDue}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ElectrodeSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
