import type { ReactElement } from 'react';

import { Screen } from '../components/ui/Screen';

export function WeatherScreen(): ReactElement {
  return <Screen title="Weather">{null}</Screen>;
}
