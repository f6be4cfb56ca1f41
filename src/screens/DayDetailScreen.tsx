import type { ReactElement } from 'react';

import { Screen } from '../components/ui/Screen';

export function DayDetailScreen(): ReactElement {
  return <Screen title="DayDetail">{null}</Screen>;
}
