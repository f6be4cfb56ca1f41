import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { getText } from '../../locales';
import { CARD_SHADOW } from '../../theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const SHORT_VISIBILITY_MS = 4000;
const LONG_VISIBILITY_MS = 10_000;

interface ToastOptions {
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export function showToast(message: string, options: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    text1: message,
    props: options,
    visibilityTime: options.action || options.isError ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS,
  });
}

export function showSaveFailedToast(): void {
  showToast(getText('common.saveFailed'), { isError: true });
}

function renderToast({
  text1,
  isVisible,
  props,
}: ToastConfigParams<ToastOptions>): ReactElement | null {
  // The library only moves a hidden toast off screen, where a screen reader would still reach it.
  if (!isVisible) return null;
  const { isError, action } = props;
  return (
    <View
      className="mx-4 min-h-16 flex-row items-center gap-3 self-stretch rounded-button bg-strong py-2 pl-4 pr-2"
      style={{ boxShadow: CARD_SHADOW }}
    >
      <Icon name={isError ? 'alert-circle' : 'check-circle'} color="onStrong" />
      <AppText variant="secondary" weight="semibold" color="onStrong" className="flex-1">
        {text1}
      </AppText>
      {action && (
        <Button
          label={action.label}
          variant="onDark"
          size="small"
          // The toast's swipe handler captures any touch that moves more than 2 points.
          isCancelable={false}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { message: renderToast };

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast type="message" config={TOAST_CONFIG} topOffset={insets.top + 8} />;
}
