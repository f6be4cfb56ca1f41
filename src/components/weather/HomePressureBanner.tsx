import type { ReactElement } from 'react';

import { PressureBanner } from './PressureBanner';
import { usePressureBanner } from '../../hooks/useWeather';

export function HomePressureBanner(): ReactElement | null {
  const banner = usePressureBanner();
  return banner && banner.kind !== 'dismissed' ? <PressureBanner banner={banner} /> : null;
}
