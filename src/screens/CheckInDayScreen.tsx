import type { ReactElement } from 'react';

import { Screen } from '../components/ui/Screen';

export function CheckInDayScreen(): ReactElement {
  return <Screen title="CheckInDay">{null}</Screen>;
}
