import { classifyHumidity, classifyPressureChange, toInchesOfMercury } from './weatherConditions';

test('standard pressure is 29.92 inches of mercury', () => {
  expect(toInchesOfMercury(1013.25)).toBeCloseTo(29.92, 2);
});

test.each([
  [-2.1, 'falling'],
  [-2, 'steady'],
  [2, 'steady'],
  [2.1, 'rising'],
])('a change of %d hPa is %s', (changeHpa, expected) => {
  expect(classifyPressureChange(changeHpa)).toBe(expected);
});

test.each([
  [29, 'dry'],
  [30, 'moderate'],
  [60, 'moderate'],
  [61, 'humid'],
])('a humidity of %d percent is %s', (humidityPct, expected) => {
  expect(classifyHumidity(humidityPct)).toBe(expected);
});
