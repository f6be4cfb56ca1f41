import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getText } from '../../locales';
import { SCREEN_MARGIN } from '../../theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ThemeScope } from './ThemeScope';

interface SheetProps {
  title: string;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. iOS presents one modal at a time, so change a
 * sheet's content instead of replacing it with another sheet. Toasts appear behind it.
 *
 * Touches follow the React tree: a scroll view around a sheet that has a text field needs
 * `keyboardShouldPersistTaps`, or it captures the first tap to close the keyboard.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <ThemeScope>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className="absolute inset-0 bg-backdrop"
          />
          <KeyboardAvoidingView
            behavior="padding"
            pointerEvents="box-none"
            style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + SCREEN_MARGIN }}
          >
            <View
              // The VoiceOver escape gesture does not reach a flattened view.
              collapsable={false}
              onAccessibilityEscape={onClose}
              className="shrink rounded-t-header bg-surface"
            >
              <View className="flex-row items-center gap-3 px-5 pb-3 pt-5">
                <AppText role="heading" variant="figure" className="flex-1">
                  {title}
                </AppText>
                <IconButton
                  icon="x"
                  variant="neutral"
                  label={getText('common.close')}
                  onPress={onClose}
                />
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={{
                  gap: 12,
                  paddingHorizontal: 20,
                  paddingBottom: insets.bottom + 20,
                }}
              >
                {children}
              </ScrollView>
            </View>
          </KeyboardAvoidingView>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
