import type { ReactElement } from 'react';

import { getText } from '../../locales';
import type { ScanProblem } from '../../stores/pairingStore';
import type { IconName } from '../ui/Icon';
import { MessageCard } from '../ui/MessageCard';

import { AndroidPermissionNote } from './AndroidPermissionNote';
import { ErrorCodeText } from './ErrorCodeText';

const PROBLEM_ICONS: Record<ScanProblem, IconName> = {
  unauthorized: 'lock',
  off: 'bluetooth',
  unsupported: 'smartphone',
  locationOff: 'map-pin',
  scanFailed: 'alert-circle',
  noDevices: 'search',
};

interface ScanProblemCardProps {
  problem: ScanProblem;
  code?: string;
}

export function ScanProblemCard({ problem, code }: ScanProblemCardProps): ReactElement {
  return (
    <MessageCard
      icon={PROBLEM_ICONS[problem]}
      tone={problem === 'noDevices' ? 'primary' : 'warning'}
      title={getText(`pairing.problems.${problem}.title`)}
      message={getText(`pairing.problems.${problem}.message`)}
    >
      <ErrorCodeText code={code} />
      {problem === 'unauthorized' && <AndroidPermissionNote />}
    </MessageCard>
  );
}
