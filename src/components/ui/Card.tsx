import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CARD_SHADOW } from '../../theme/tokens';

import { AppText } from './AppText';

interface CardProps {
  /** Shown in capitals at the top. */
  label?: string;
  /** Shown opposite `label`. */
  accessory?: ReactNode;
  variant?: 'surface' | 'chart';
  className?: string;
  children: ReactNode;
}

export function Card({
  label,
  accessory,
  variant = 'surface',
  className = '',
  children,
}: CardProps): ReactElement {
  const isChart = variant === 'chart';
  return (
    <View
      className={`gap-3 rounded-card border py-4 ${isChart ? 'border-chartGrid bg-chartSurface px-4' : 'border-border bg-surface px-5'} ${className}`}
      style={{ boxShadow: CARD_SHADOW }}
    >
      {label !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <AppText
            role="heading"
            variant="label"
            color={isChart ? 'chartLabel' : 'textMuted'}
            className="shrink pt-1"
          >
            {label}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}
