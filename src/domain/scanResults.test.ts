import { getSignalStrength, mergeScanResult } from './scanResults';

test.each([
  [-65, 'strong'],
  [-66, 'medium'],
  [-80, 'medium'],
  [-81, 'weak'],
  [null, 'unknown'],
])('RSSI %s is a %s signal', (rssi, expectedStrength) => {
  expect(getSignalStrength(rssi)).toBe(expectedStrength);
});

test('a repeated report updates its result at the same index', () => {
  const results = [
    { bluetoothId: 'a', name: null, rssi: -80 },
    { bluetoothId: 'b', name: 'B', rssi: -60 },
  ];

  expect(mergeScanResult(results, { bluetoothId: 'a', name: 'A', rssi: -70 })).toEqual([
    { bluetoothId: 'a', name: 'A', rssi: -70 },
    { bluetoothId: 'b', name: 'B', rssi: -60 },
  ]);
});

test.each([-90, null])('a report without a name and with RSSI %s changes nothing', (rssi) => {
  const results = [{ bluetoothId: 'a', name: 'A', rssi: -70 }];

  expect(mergeScanResult(results, { bluetoothId: 'a', name: null, rssi })).toBe(results);
});
