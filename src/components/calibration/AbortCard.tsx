import type { ReactElement } from 'react';

import { useDeviceState } from '../../hooks/useDeviceState';
import { getText } from '../../locales';
import type { CalibrationAbortReason } from '../../stores/calibrationStore';
import { ErrorCodeText } from '../pairing/ErrorCodeText';
import type { IconName } from '../ui/Icon';
import { MessageCard } from '../ui/MessageCard';
import { Notice } from '../ui/Notice';
import type { Tone } from '../ui/tones';

const REASON_ICONS: Record<CalibrationAbortReason, { icon: IconName; tone: Tone }> = {
  userStop: { icon: 'stop-circle', tone: 'primary' },
  background: { icon: 'pause-circle', tone: 'primary' },
  linkLost: { icon: 'radio', tone: 'warning' },
  rejected: { icon: 'zap-off', tone: 'warning' },
  noSensation: { icon: 'help-circle', tone: 'warning' },
  notSaved: { icon: 'alert-circle', tone: 'warning' },
};

interface AbortCardProps {
  reason: CalibrationAbortReason;
  code: string | null;
}

export function AbortCard({ reason, code }: AbortCardProps): ReactElement {
  const level = useDeviceState((state) => state.paired?.calibration?.thresholdLevel);
  return (
    <MessageCard
      {...REASON_ICONS[reason]}
      title={getText(`calibration.aborted.${reason}.title`)}
      message={getText(`calibration.aborted.${reason}.message`)}
    >
      <ErrorCodeText code={code} />
      {level !== undefined && (
        <Notice tone="neutral" message={getText('calibration.earlierLevelKept', { level })} />
      )}
    </MessageCard>
  );
}
