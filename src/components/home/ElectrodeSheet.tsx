import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ELECTRODE_LIFE_DAYS, ELECTRODE_LIFE_MINUTES } from '../../domain/electrodeLife';
import { useElectrodeLife } from '../../hooks/useDeviceReadings';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useElectrodeReplacement } from '../../hooks/useElectrodeReplacement';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { getText } from '../../locales';
import { formatDuration } from '../../locales/format';
import { selectDeviceProgram } from '../../stores/deviceStore';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { DetailRow } from '../ui/DetailRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { showSaveFailedToast, showToast } from '../ui/toast';

import { formatRemainingDays } from './formatRemainingDays';
import { ReadingSummary } from './ReadingSummary';
import { ElectrodeWarning } from './ReadingWarnings';

export function ElectrodeSheet({ onClose }: { onClose: () => void }): ReactElement | null {
  const navigation = useNavigation();
  const device = useDeviceState(({ paired }) => paired?.device);
  const minutes = useDeviceState((state) => selectDeviceProgram(state).sessionMinutes);
  const { remainingDays, remainingSessionCount, isReplacementDue } = useElectrodeLife();
  const { formatRecentTime } = useTimeFormat();
  const { isReplaced, isSaving, hasFailed, markReplaced, undoReplacement } =
    useElectrodeReplacement(showSaveFailedToast);
  if (!device) return null;

  function closeSheet(): void {
    onClose();
    if (isReplaced) {
      showToast(getText('home.electrode.resetToast'), {
        action: { label: getText('common.undo'), onPress: undoReplacement },
      });
    }
  }

  function openRecalibration(): void {
    onClose();
    navigation.navigate('Recalibration');
  }

  return (
    <Sheet title={getText('home.electrode.title')} onClose={closeSheet}>
      <ReadingSummary
        value={formatRemainingDays(remainingDays)}
        detail={getText('home.electrode.sessionsLeft', { count: remainingSessionCount, minutes })}
        fraction={remainingDays / ELECTRODE_LIFE_DAYS}
        isWarning={isReplacementDue}
      />
      <ElectrodeWarning />
      <DetailRow
        label={getText('home.electrode.installed')}
        value={formatRecentTime(device.electrodeInstalledAt)}
      />
      <DetailRow
        label={getText('home.electrode.used')}
        value={getText('home.electrode.usedOfTotal', {
          used: formatDuration(device.electrodeUsedMinutes),
          total: formatDuration(ELECTRODE_LIFE_MINUTES),
        })}
      />
      <AppText variant="secondary" color="textMuted">
        {getText('home.electrode.explanation')}
      </AppText>
      {hasFailed && <Notice tone="danger" message={getText('common.saveFailed')} />}
      {isReplaced ? (
        <Notice
          tone="success"
          icon="check-circle"
          title={getText('home.electrode.resetTitle')}
          message={getText('home.electrode.resetMessage')}
        >
          <Button
            label={getText('home.electrode.recalibrate')}
            onPress={openRecalibration}
            className="grow"
          />
          <Button
            label={getText('common.undo')}
            variant="surface"
            onPress={undoReplacement}
            className="grow"
          />
        </Notice>
      ) : (
        <Button
          label={getText('home.electrode.replaced')}
          isBusy={isSaving}
          onPress={markReplaced}
        />
      )}
    </Sheet>
  );
}
