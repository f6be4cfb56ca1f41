import type { ReactElement } from 'react';

import { Screen } from '../components/ui/Screen';

export function TrendsScreen(): ReactElement {
  return <Screen title="Trends">{null}</Screen>;
}
