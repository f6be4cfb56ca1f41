import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, type Ref, useContext, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SCREEN_MARGIN } from '../../theme/tokens';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** Room under a focused field for its error message and the button that follows it. */
const FOCUSED_FIELD_CLEARANCE = 96;

interface ScreenProps extends ScreenHeaderProps {
  /** Stays at the bottom, and above the keyboard while that is open. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself and sets its own margins. */
  isScrollable?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** The gradient header above a scrolling column of cards. */
export function Screen({
  footer,
  isScrollable = true,
  scrollRef,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View className="flex-1 bg-background">
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footer ? footerHeight + SCREEN_MARGIN : FOCUSED_FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          // The negative margin lets content scroll under the header's rounded corners.
          style={{ flex: 1, marginTop: -RADII.header }}
          contentContainerStyle={{
            flexGrow: 1,
            gap: 12,
            paddingHorizontal: SCREEN_MARGIN,
            paddingTop: RADII.header + SCREEN_MARGIN,
            paddingBottom: SCREEN_MARGIN + (footer ? 0 : bottomInset),
          }}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
          <View
            className="border-t border-border bg-surface"
            style={{ paddingBottom: bottomInset }}
          >
            <View
              className="gap-2.5 px-4 py-2.5"
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
