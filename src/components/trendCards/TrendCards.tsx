import type { ReactElement } from 'react';

import { TrendCard } from './TrendCard';

export function TrendCards(): ReactElement {
  return (
    <>
      <TrendCard metricId="therapyMinutes" />
      <TrendCard metricId="totalSleepMin" />
    </>
  );
}
