import type { ReactElement } from 'react';

import { Screen } from '../components/ui/Screen';

export function AcceptDisclaimerScreen(): ReactElement {
  return <Screen title="AcceptDisclaimer">{null}</Screen>;
}
