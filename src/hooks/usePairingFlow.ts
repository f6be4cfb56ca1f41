import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { useUserServices } from '../contexts/ServicesContext';
import type { DiscoveredDevice } from '../ports/DeviceLink';
import { runInBackground } from '../services/backgroundTask';
import { PairingFlow } from '../services/pairing/PairingFlow';
import type { PairingStep } from '../stores/pairingStore';

interface PairingControls {
  step: PairingStep;
  devices: readonly DiscoveredDevice[];
  requestScan: () => void;
  pairDevice: (bluetoothId: string) => void;
}

/** A `PairingFlow` that scans only while the calling screen is focused. */
export function usePairingFlow(): PairingControls {
  const { context, device } = useUserServices();
  const [flow] = useState(() => new PairingFlow(context, device.pairing));

  useFocusEffect(
    useCallback(() => {
      flow.start();
      return () => flow.dispose();
    }, [flow]),
  );

  return {
    step: useStore(flow.store, (state) => state.step),
    devices: useStore(flow.store, (state) => state.devices),
    requestScan: () => runInBackground(context, 'pairing.scan', flow.requestScan()),
    pairDevice: (bluetoothId) =>
      runInBackground(context, 'pairing.pair', flow.pairDevice(bluetoothId)),
  };
}
