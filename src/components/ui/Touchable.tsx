import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { playSelectionHaptic } from './haptics';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: at least 48 points, dims and shrinks while pressed, with a haptic. */
export function Touchable({
  role = 'button',
  className = '',
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role={role}
      className={`min-h-touch min-w-touch ${className}`}
      style={[
        style,
        pressableProps.disabled && { opacity: 0.4 },
        isPressed && { opacity: 0.8, transform: [{ scale: isMotionReduced ? 1 : 0.98 }] },
      ]}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      onPress={() => {
        onPress();
        playSelectionHaptic();
      }}
      {...pressableProps}
    />
  );
}
