import type { ReactElement } from 'react';

import { DeviceList } from '../components/pairing/DeviceList';
import { PairingButtons } from '../components/pairing/PairingButtons';
import { PairingIntro } from '../components/pairing/PairingIntro';
import { ScanProblemCard } from '../components/pairing/ScanProblemCard';
import { Screen } from '../components/ui/Screen';
import { usePairingFlow } from '../hooks/usePairingFlow';
import { getText } from '../locales';
import type { StackScreenProps } from '../navigation/routes';

export function PairingScreen({ navigation }: StackScreenProps<'Pairing'>): ReactElement {
  const { step, devices, requestScan, pairDevice } = usePairingFlow();

  function renderContent(): ReactElement {
    if (step.kind === 'scanProblem') {
      return <ScanProblemCard problem={step.problem} code={step.code} />;
    }
    if (devices.length === 0) return <PairingIntro isScanning={step.kind === 'scanning'} />;
    return <DeviceList devices={devices} step={step} onSelect={pairDevice} />;
  }

  const isUnsupported = step.kind === 'scanProblem' && step.problem === 'unsupported';
  return (
    <Screen
      title={getText('pairing.title')}
      subtitle={getText('pairing.subtitle')}
      action={{
        icon: 'user',
        label: getText('pairing.account'),
        onPress: () => navigation.navigate('Account'),
      }}
      footer={!isUnsupported && <PairingButtons step={step} onScan={requestScan} />}
    >
      {renderContent()}
    </Screen>
  );
}
