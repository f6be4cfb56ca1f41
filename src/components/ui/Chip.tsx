import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** `radio` for one of several, `checkbox` for any of several, `button` for an action. */
  role: 'radio' | 'checkbox' | 'button';
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
  className?: string;
}

export function Chip({
  label,
  role,
  onPress,
  isSelected = false,
  icon,
  accessibilityLabel = label,
  className = '',
}: ChipProps): ReactElement {
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-card px-3 py-2 ${isSelected ? 'bg-primary' : 'bg-surfaceInset'} ${className}`}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="secondary" weight="bold" color={color} className="shrink tracking-[-0.3px]">
        {label}
      </AppText>
    </Touchable>
  );
}
