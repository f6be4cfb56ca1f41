import * as Location from 'expo-location';

import { installFakeTime } from '../../test/support/fakeTime';

import { ExpoLocationProvider } from './ExpoLocationProvider';

jest.mock('expo-location');
installFakeTime();

const mockedLocation = jest.mocked(Location);
const provider = new ExpoLocationProvider();
const POSITION = {
  coords: { latitude: 42.3601, longitude: -71.0589, altitude: 43 },
} as Location.LocationObject;

beforeEach(() => {
  mockedLocation.getLastKnownPositionAsync.mockResolvedValue(null);
  mockedLocation.getCurrentPositionAsync.mockReset();
  mockedLocation.requestForegroundPermissionsAsync.mockReset();
});

test('checking the permission shows no prompt', async () => {
  mockedLocation.getForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
  } as Location.LocationPermissionResponse);

  expect(await provider.hasPermission()).toBe(false);
  expect(mockedLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([true, false])('a request resolves to the answer %s', async (granted) => {
  mockedLocation.requestForegroundPermissionsAsync.mockResolvedValue({
    granted,
  } as Location.LocationPermissionResponse);

  expect(await provider.requestPermission()).toBe(granted);
});

test('a recent position is used without requesting a new one', async () => {
  mockedLocation.getLastKnownPositionAsync.mockResolvedValue(POSITION);

  expect(await provider.getCoordinates()).toEqual({ latitude: 42.3601, longitude: -71.0589 });
  expect(mockedLocation.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('a new position is requested at low accuracy and without a settings dialog', async () => {
  mockedLocation.getCurrentPositionAsync.mockResolvedValue(POSITION);

  expect(await provider.getCoordinates()).toEqual({ latitude: 42.3601, longitude: -71.0589 });
  expect(mockedLocation.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Low,
    mayShowUserSettingsDialog: false,
  });
});

test('location services that are off give no coordinates', async () => {
  mockedLocation.getCurrentPositionAsync.mockRejectedValue(
    new Error('Location services are disabled'),
  );

  expect(await provider.getCoordinates()).toBeNull();
});

test('a position request that never settles gives no coordinates after the timeout', async () => {
  mockedLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const coordinates = provider.getCoordinates();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await coordinates).toBeNull();
});
