import type { ReactElement } from 'react';

import { BUTTON_VARIANTS, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  /** The value that the button changes, spoken after each press. iOS has no live regions. */
  valueText?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  valueText,
  onPress,
  variant = 'tonal',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { backgroundClass, color } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      accessibilityValue={{ text: valueText }}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-touch w-touch items-center justify-center rounded-full ${backgroundClass}`}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
