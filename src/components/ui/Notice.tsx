import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getText } from '../../locales';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type Tone, TONE_COLORS } from './tones';

interface NoticeProps {
  tone: Exclude<Tone, 'onDark'>;
  icon?: IconName;
  /** What happened. */
  title?: string;
  /** What to do. */
  message: string;
  /** A device or service error code, shown in small type. */
  code?: string | null;
  /** Buttons. Give each the `grow` class: they share a row and wrap. */
  children?: ReactNode;
}

export function Notice({
  tone,
  icon = tone === 'danger' || tone === 'warning' ? 'alert-circle' : 'info',
  title,
  message,
  code,
  children,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const isAlert = tone === 'danger';

  useAnnouncement(isAlert ? `${title ?? ''} ${message}` : null);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      className={`gap-2 ${title ? 'rounded-card p-5' : 'rounded-input px-4 py-3'}`}
      style={{ backgroundColor: colors[background] }}
    >
      <View className="flex-row items-center gap-2.5">
        <Icon name={icon} size={title ? 22 : 18} color={foreground} />
        <AppText variant={title ? 'heading' : 'secondary'} color={foreground} className="flex-1">
          {title ?? message}
        </AppText>
      </View>
      {title ? <AppText>{message}</AppText> : null}
      {code ? (
        <AppText variant="caption" color="textMuted">
          {getText('common.deviceCode', { code })}
        </AppText>
      ) : null}
      {children ? <View className="mt-1 flex-row flex-wrap gap-2.5">{children}</View> : null}
    </View>
  );
}
