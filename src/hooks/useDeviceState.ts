import { useStore } from 'zustand';

import { useUserServices } from '../contexts/ServicesContext';
import type { DeviceState } from '../stores/deviceStore';

export function useDeviceState<Selection>(selector: (state: DeviceState) => Selection): Selection {
  return useStore(useUserServices().device.store, selector);
}
