import type { ReactElement } from 'react';

import { Screen } from '../components/ui/Screen';

export function ReportScreen(): ReactElement {
  return <Screen title="Report">{null}</Screen>;
}
