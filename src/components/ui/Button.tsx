import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { ColorName } from '../../theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export const BUTTON_VARIANTS = {
  primary: { backgroundClass: 'bg-primary', color: 'onPrimary' },
  strong: { backgroundClass: 'bg-strong', color: 'onStrong' },
  tonal: { backgroundClass: 'bg-primarySurface', color: 'primary' },
  neutral: { backgroundClass: 'bg-surfaceInset', color: 'text' },
  surface: { backgroundClass: 'bg-surface', color: 'text' },
  danger: { backgroundClass: 'bg-danger', color: 'onPrimary' },
  onDark: { backgroundClass: 'bg-onDarkSurface', color: 'onDark' },
  link: { backgroundClass: 'bg-transparent', color: 'primary' },
} satisfies Record<string, { backgroundClass: string; color: ColorName }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  /** A Feather icon name, or an element for any other icon. */
  icon?: IconName | ReactElement;
  trailingIcon?: IconName;
  /** Shows progress and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** False keeps a press when a parent asks to take over the touch. Not for use in a scroll view. */
  isCancelable?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = variant === 'link' ? 'small' : 'large',
  icon,
  trailingIcon,
  isBusy = false,
  isDisabled = false,
  isCancelable = true,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { backgroundClass, color } = BUTTON_VARIANTS[variant];
  const iconElement =
    typeof icon === 'string' ? <Icon name={icon} size={18} color={color} /> : icon;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      cancelable={isCancelable}
      onPress={() => {
        if (!isBusy) onPress();
      }}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-button px-4 ${size === 'large' ? 'py-4' : 'py-3'} ${backgroundClass} ${className}`}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors[color]} /> : iconElement}
      <AppText
        variant={size === 'large' ? 'heading' : 'secondary'}
        weight="bold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}
