import { findZipCoordinates } from './zipCoordinates';

test('a ZIP code with a leading zero has coordinates of two decimals', () => {
  expect(findZipCoordinates('02134')).toEqual({ latitude: 42.36, longitude: -71.13 });
});

test('a post-office box ZIP code has no coordinates', () => {
  expect(findZipCoordinates('10008')).toBeNull();
});
