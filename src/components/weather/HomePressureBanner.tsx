import type { ReactElement } from 'react';

import { usePressureBanner } from '../../hooks/useWeather';

import { PressureBanner } from './PressureBanner';

export function HomePressureBanner(): ReactElement | null {
  const banner = usePressureBanner();
  return banner && banner.kind !== 'dismissed' ? <PressureBanner banner={banner} /> : null;
}
