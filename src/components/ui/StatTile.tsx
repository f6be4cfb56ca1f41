import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CARD_SHADOW } from '../../theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const MIN_TILE_WIDTH = 136;

interface StatTileProps {
  icon: IconName;
  label: string;
  value: string;
  detail?: string;
  children?: ReactNode;
}

/** Two tiles per row, or one at large text sizes. */
export function StatGrid({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-2.5">{children}</View>;
}

export function StatTile({ icon, label, value, detail, children }: StatTileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View
      accessible
      className="grow basis-2/5 gap-0.5 rounded-card border border-border bg-surface px-4 py-3.5"
      style={{ boxShadow: CARD_SHADOW, minWidth: MIN_TILE_WIDTH * Math.min(fontScale, 2) }}
    >
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={16} color="primary" />
        <AppText variant="caption" weight="semibold" color="textMuted" className="flex-1">
          {label}
        </AppText>
      </View>
      <AppText variant="figure">{value}</AppText>
      {detail !== undefined && (
        <AppText variant="secondary" color="textMuted">
          {detail}
        </AppText>
      )}
      {children}
    </View>
  );
}
