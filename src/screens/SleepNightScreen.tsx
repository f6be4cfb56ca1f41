import type { ReactElement } from 'react';

import { Screen } from '../components/ui/Screen';

export function SleepNightScreen(): ReactElement {
  return <Screen title="SleepNight">{null}</Screen>;
}
