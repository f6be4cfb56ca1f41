import type { DeviceSimulator } from '../../test/fakes/DeviceSimulator';
import type { FakeDeviceLink } from '../../test/fakes/FakeDeviceLink';
import type { DevEnvironment } from '../DevEnvironment';
import type { DevControl, DevControlGroup } from '../panel/DevControl';

import { appendPastLog, changeOffsetFromAnotherPhone, storeWornElectrode } from './deviceScenarios';

const BATTERY_PERCENTAGES = [8, 15, 80];
const PAST_LOG_DAY_COUNT = 60;
const SLOW_LOG_PAGE_DELAY_MS = 1200;

type UnitAction = (simulator: DeviceSimulator) => void;

export function createDeviceControls(
  link: FakeDeviceLink,
  environment: DevEnvironment,
): DevControlGroup[] {
  return [
    { title: 'Bluetooth', controls: createBluetoothControls(link) },
    { title: 'Device', controls: createUnitControls(link, environment) },
    { title: 'Device faults', controls: createFaultControls(link) },
  ];
}

function createBluetoothControls(link: FakeDeviceLink): DevControl[] {
  const radio = { isOn: true, isAllowed: true };
  function updateRadio(changes: Partial<typeof radio>): void {
    Object.assign(radio, changes);
    const powerState = radio.isOn ? 'ready' : 'off';
    link.setBluetoothState(radio.isAllowed ? powerState : 'unauthorized');
  }

  return [
    controlAllUnits(link, 'Out of range', (unit) => unit.setInRange(false)),
    controlAllUnits(link, 'Back in range', (unit) => unit.setInRange(true)),
    { label: 'Bluetooth off', run: () => updateRadio({ isOn: false }) },
    { label: 'Bluetooth on', run: () => updateRadio({ isOn: true }) },
    { label: 'Deny Bluetooth permission', run: () => updateRadio({ isAllowed: false }) },
    { label: 'Allow Bluetooth permission', run: () => updateRadio({ isAllowed: true }) },
  ];
}

function createUnitControls(link: FakeDeviceLink, environment: DevEnvironment): DevControl[] {
  return [
    ...BATTERY_PERCENTAGES.map((batteryPct) =>
      controlAllUnits(link, `Battery ${batteryPct}%`, (unit) => unit.setBatteryPct(batteryPct)),
    ),
    controlAllUnits(link, 'Electrode off', (unit) => unit.updateState({ electrodeOk: false })),
    controlAllUnits(link, 'Electrode on', (unit) => unit.updateState({ electrodeOk: true })),
    {
      label: 'Electrode worn',
      run: () => environment.host.restartApp(() => storeWornElectrode(environment)),
    },
    controlAllUnits(link, 'Device off', (unit) => unit.updateState({ isPoweredOn: false })),
    controlAllUnits(link, 'Device on', (unit) => unit.updateState({ isPoweredOn: true })),
    controlCurrentUnit(link, 'Change level from another phone', changeOffsetFromAnotherPhone),
    controlCurrentUnit(link, `Fill the log with ${PAST_LOG_DAY_COUNT} days`, (unit) => {
      // The app downloads the log when it reconnects.
      unit.setInRange(false);
      appendPastLog(unit, PAST_LOG_DAY_COUNT);
      unit.logPageDelayMs = SLOW_LOG_PAGE_DELAY_MS;
      unit.setInRange(true);
    }),
  ];
}

function createFaultControls(link: FakeDeviceLink): DevControl[] {
  return [
    controlCurrentUnit(link, 'Reject next command', (unit) =>
      unit.injectFault('anyCommand', 'reject'),
    ),
    controlCurrentUnit(link, 'Leave next command unanswered', (unit) =>
      unit.injectFault('anyCommand', 'ignore'),
    ),
    controlCurrentUnit(link, 'Lose the reply to the next Start', (unit) =>
      unit.injectFault('start', 'dropReplyAndStatus'),
    ),
    controlAllUnits(link, 'Stop answering', (unit) => {
      unit.isAnswering = false;
    }),
    controlAllUnits(link, 'Answer again', (unit) => {
      unit.isAnswering = true;
    }),
    { label: 'Fail next connection', run: () => link.failNextConnection() },
  ];
}

function controlAllUnits(link: FakeDeviceLink, label: string, action: UnitAction): DevControl {
  return { label, run: () => link.simulators.forEach(action) };
}

/** Acts on the unit that was connected last, or on the first unit before any connection. */
function controlCurrentUnit(link: FakeDeviceLink, label: string, action: UnitAction): DevControl {
  return {
    label,
    run: () => {
      const simulator = link.lastConnectedSimulator ?? link.simulators[0];
      if (simulator) action(simulator);
    },
  };
}
