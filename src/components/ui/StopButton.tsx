import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { useTheme } from '../../contexts/ThemeContext';
import { getText } from '../../locales';

import { Button } from './Button';

/** A press this soon after another is the second tap of a double tap. */
export const DOUBLE_TAP_MS = 500;

interface StopButtonProps {
  onPress: () => void;
  isBusy?: boolean;
  className?: string;
}

export function StopButton(props: StopButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Button
      label={getText('common.stop')}
      variant="strong"
      icon={<MaterialCommunityIcons aria-hidden name="stop" size={24} color={colors.onStrong} />}
      {...props}
    />
  );
}
