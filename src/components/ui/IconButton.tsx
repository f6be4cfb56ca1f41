import type { ReactElement } from 'react';

import { BUTTON_VARIANTS, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'tonal',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { backgroundClass, color } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-touch w-touch items-center justify-center rounded-full ${backgroundClass}`}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
