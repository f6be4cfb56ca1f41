/** The identity of a `DeviceSimulator` that is constructed without one. */
export const DEFAULT_UNIT = {
  bluetoothId: 'C4:7F:51:20:48:17',
  name: 'Stillmere 4817',
  serial: 'SM-204817',
  firmware: '2.4.1',
  rssi: -52,
};
