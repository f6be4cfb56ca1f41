/** The identity of a `DeviceSimulator` that is constructed without one. */
export const DEFAULT_UNIT = {
  bluetoothId: 'C4:7F:51:20:48:17',
  name: 'Stillmere 4817',
  serial: 'SM-204817',
  firmware: '2.4.1',
  rssi: -52,
};

/** Further units for a scan that finds several. */
export const OTHER_UNITS = [
  {
    bluetoothId: 'C4:7F:51:31:90:62',
    name: 'Stillmere 9062',
    serial: 'SM-319062',
    firmware: '2.4.1',
    rssi: -71,
  },
  {
    bluetoothId: 'C4:7F:51:17:23:55',
    name: 'Stillmere 2355',
    serial: 'SM-172355',
    firmware: '2.3.0',
    rssi: -88,
  },
] as const;
