import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useUserServices } from '../../contexts/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useProgramConfirmation } from '../../hooks/useTherapySettings';
import { getText } from '../../locales';
import type { TherapyProgram } from '../../schemas/therapySettings';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconCircle } from '../ui/IconCircle';
import { TONE_COLORS } from '../ui/tones';

const APPEARANCES = {
  confirmed: { icon: 'check', tone: 'success' },
  saving: { icon: 'bluetooth', tone: 'primary' },
  waiting: { icon: 'clock', tone: 'warning' },
  rejected: { icon: 'alert-circle', tone: 'danger' },
  unconfirmed: { icon: 'alert-circle', tone: 'danger' },
} as const;

/** Whether the device runs by `program`. The text scale is capped, so the height stays constant. */
export function ConfirmationBar({ program }: { program: TherapyProgram }): ReactElement {
  const { device } = useUserServices();
  const confirmation = useProgramConfirmation(program);
  const isNarrowLayout = useIsNarrowLayout();
  const { icon, tone } = APPEARANCES[confirmation.kind];
  const title = getText(`therapySettings.confirmation.${confirmation.kind}.title`);
  const hasFailed = 'code' in confirmation;

  useAnnouncement(title);

  return (
    <View className="min-h-touch flex-row items-center gap-3">
      {!isNarrowLayout && <IconCircle icon={icon} tone={tone} size={40} />}
      <View accessible role="status" className="flex-1 gap-0.5">
        <AppText variant="subtitle" weight="bold" color={TONE_COLORS[tone].foreground}>
          {title}
        </AppText>
        <AppText variant="compact" weight="medium" color="textMuted">
          {hasFailed
            ? getText('common.deviceCode', { code: confirmation.code })
            : getText(`therapySettings.confirmation.${confirmation.kind}.detail`)}
        </AppText>
      </View>
      {hasFailed && (
        <Button
          size="small"
          label={getText('common.tryAgain')}
          onPress={() => device.settings.retryWrite()}
          className="max-w-[40%]"
        />
      )}
    </View>
  );
}
