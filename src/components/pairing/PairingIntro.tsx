import type { ReactElement } from 'react';

import { getText } from '../../locales';

import { AndroidPermissionNote } from './AndroidPermissionNote';
import { IllustratedCard } from './IllustratedCard';
import { NumberedStepsCard } from './NumberedStepsCard';
import { PairingIllustration } from './PairingIllustration';

/** Explains the system's permission prompt, and stays until the scan has found a unit. */
export function PairingIntro({ isScanning }: { isScanning: boolean }): ReactElement {
  const textKey = isScanning ? 'pairing.searching' : 'pairing.intro';
  return (
    <>
      <IllustratedCard title={getText(`${textKey}.title`)} message={getText(`${textKey}.message`)}>
        <PairingIllustration />
      </IllustratedCard>
      <NumberedStepsCard
        label={getText('pairing.preparation.label')}
        steps={[getText('pairing.preparation.switchOn'), getText('pairing.preparation.holdClose')]}
      />
      {!isScanning && <AndroidPermissionNote />}
    </>
  );
}
