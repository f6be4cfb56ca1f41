import type { ReactElement } from 'react';

import { Screen } from '../components/ui/Screen';

export function PairingScreen(): ReactElement {
  return <Screen title="Pairing">{null}</Screen>;
}
