import type { KeyValueStorage } from '../../src/ports/KeyValueStorage';
import type { DeviceSimulator } from '../../test/fakes/DeviceSimulator';
import type { FirmwareState } from '../../test/fakes/SimulatedFirmware';

interface StoredUnit {
  firmwareState: FirmwareState;
  isInRange: boolean;
}

/** Restores the stored state of `simulator`, and stores it again after every change. */
export async function attachSimulatorStorage(
  simulator: DeviceSimulator,
  storage: KeyValueStorage,
): Promise<void> {
  const key = `dev/units/${simulator.unit.serial}`;
  const text = await storage.getItem(key);
  // The simulator was constructed before the clock's stored offset was restored.
  simulator.resetToFactoryState();
  if (text !== null) {
    const { firmwareState, isInRange } = JSON.parse(text) as StoredUnit;
    simulator.updateState(firmwareState);
    simulator.setInRange(isInRange);
  }

  simulator.changeListeners.subscribe(() => {
    const unit: StoredUnit = {
      firmwareState: simulator.getState(),
      isInRange: simulator.isInRange,
    };
    storage.setItem(key, JSON.stringify(unit)).catch(console.error);
  });
}
