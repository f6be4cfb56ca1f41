import type { ReactElement } from 'react';

import { Screen } from '../components/ui/Screen';

export function TherapySettingsScreen(): ReactElement {
  return <Screen title="TherapySettings">{null}</Screen>;
}
