import type { ReactElement } from 'react';

import { useUserServices } from '../../contexts/ServicesContext';
import { getText, type TextKey } from '../../locales';
import { runInBackground } from '../../services/backgroundTask';
import type { PairingStep } from '../../stores/pairingStore';
import { Button } from '../ui/Button';

interface PairingButtonsProps {
  step: PairingStep;
  onScan: () => void;
}

export function PairingButtons({ step, onScan }: PairingButtonsProps): ReactElement {
  const { context } = useUserServices();
  const isDenied = step.kind === 'scanProblem' && step.problem === 'unauthorized';
  const isScanning = step.kind === 'requestingPermission' || step.kind === 'scanning';
  const isScanMainAction = step.kind === 'intro' || (step.kind === 'scanProblem' && !isDenied);
  const scanLabelKey: TextKey = step.kind === 'intro' ? 'pairing.scan' : 'pairing.scanAgain';
  return (
    <>
      {isDenied && (
        <Button
          label={getText('common.openSystemSettings')}
          icon="settings"
          onPress={() =>
            runInBackground(context, 'pairing.openSettings', context.openSystemSettings())
          }
        />
      )}
      <Button
        label={getText(isScanning ? 'pairing.scanning' : scanLabelKey)}
        variant={isScanMainAction ? 'primary' : 'tonal'}
        icon="search"
        isBusy={isScanning}
        isDisabled={step.kind === 'connecting'}
        onPress={onScan}
      />
    </>
  );
}
