import { type ElectrodeLife, estimateElectrodeLife } from '../domain/electrodeLife';
import { selectDeviceProgram } from '../stores/deviceStore';

import { useCurrentMinuteMs } from './useClockValue';
import { useDeviceState } from './useDeviceState';

export function useBatteryPct(): number {
  return useDeviceState(
    ({ status, paired }) => status?.batteryPct ?? paired?.device.batteryPct ?? 0,
  );
}

export function useElectrodeLife(): ElectrodeLife {
  const nowMs = useCurrentMinuteMs();
  return estimateElectrodeLife({
    installedAt: useDeviceState(({ paired }) => paired?.device.electrodeInstalledAt ?? nowMs),
    usedMinutes: useDeviceState(({ paired }) => paired?.device.electrodeUsedMinutes ?? 0),
    sessionMinutes: useDeviceState((state) => selectDeviceProgram(state).sessionMinutes),
    nowMs,
  });
}
