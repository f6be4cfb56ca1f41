import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { FakePhone } from '../../test/fakes/FakePhone';
import { STEADY_READING } from '../../test/fakes/FakeWeatherSource';
import { buildWeatherSnapshot } from '../../test/support/builders';
import { installFakeTime, setTime } from '../../test/support/fakeTime';
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderPairedApp,
  typeText,
} from '../../test/support/renderApp';
import { renderAppInPressureDrop } from '../../test/support/renderWeather';
import { readStoredRecords, seedPairedUser, seedRecords } from '../../test/support/seedPhone';

installFakeTime();

let phone: FakePhone;

beforeEach(() => {
  phone = new FakePhone();
});

async function openWeather(zipCode: string | null = '55401') {
  await renderPairedApp({ profile: { zipCode } }, phone);
  await openTab('Weather');
}

function seedSnapshot(isoTime: string) {
  const snapshot = buildWeatherSnapshot({ observedAt: Date.parse(isoTime), pressureHpa: 1003 });
  return seedRecords(phone, 'weatherSnapshots', [snapshot]);
}

async function submitZipCode(text: string) {
  await typeText('ZIP code', text);
  await pressButton('Use this ZIP code');
}

describe('readings', () => {
  test('the four readings are shown with the location and the time', async () => {
    await renderAppInPressureDrop();

    await openTab('Weather');

    expect(screen.getByText('ZIP 55401 · Updated 9:00 AM')).toBeOnTheScreen();
    for (const text of ['28 °F', '−2 °C', '84%', '1011 hPa', '29.85 inHg', '−8 hPa', 'Falling']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('a missing reading is not shown as zero', async () => {
    phone.weatherSource.reading = { ...STEADY_READING, tempC: null, pressureChange24h: null };

    await openWeather();

    expect(screen.getAllByText('No reading')).toHaveLength(2);
  });

  test('the chart describes the last 7 days', async () => {
    await seedSnapshot('2027-01-01T00:10:00-05:00');

    await openWeather();

    expect(
      screen.getByRole('img', { name: 'Lowest 1003 hPa, highest 1019 hPa, latest 1019 hPa' }),
    ).toBeOnTheScreen();
  });

  test('opening Weather an hour later fetches again', async () => {
    await openWeather();
    await openTab('Home');

    setTime('2027-01-07T10:00:00-05:00');
    await openTab('Weather');

    expect(screen.getByText('ZIP 55401 · Updated 10:00 AM')).toBeOnTheScreen();
  });

  test('the readings stay when the clock is set back by less than the hourly limit', async () => {
    await renderPairedApp({ profile: { zipCode: '55401' } }, phone);

    setTime('2027-01-07T08:30:00-05:00');
    await openTab('Weather');

    expect(screen.getByText('1019 hPa')).toBeOnTheScreen();
    expect(phone.weatherSource.requests).toHaveLength(1);
  });

  test('a chart with less than a day of readings says that it will fill in', async () => {
    await seedSnapshot('2027-01-07T08:00:00-05:00');

    await openWeather();

    expect(screen.getByText(/The line fills in/)).toBeOnTheScreen();
  });

  test('the first fetch shows a loading state', async () => {
    phone.weatherSource.responseDelayMs = 2000;

    await openWeather();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('the attribution links to Open-Meteo', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openWeather();

    await pressControl('link', /Open-Meteo\.com/);

    expect(openUrl).toHaveBeenCalledWith('https://open-meteo.com/');
  });
});

describe('failures', () => {
  test.each([
    ['2027-01-07T06:30:00-05:00', /Showing the reading from 6:30 AM/],
    ['2026-10-20T18:05:00-04:00', /Showing the reading from Oct 20 at 6:05 PM/],
  ])('a failed fetch shows the snapshot of %s with its time', async (isoTime, expectedText) => {
    phone.weatherSource.reading = null;
    await seedSnapshot(isoTime);

    await openWeather();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText('1003 hPa')).toBeOnTheScreen();
  });

  test('Try again repeats a failed fetch within the hour', async () => {
    phone.weatherSource.reading = null;
    await openWeather();

    phone.weatherSource.reading = STEADY_READING;
    await pressButton('Try again');

    expect(screen.getByText('1019 hPa')).toBeOnTheScreen();
    expect(screen.queryByText('Weather could not be updated')).toBeNull();
  });

  test('an offline phone is named as the cause', async () => {
    phone.network.setOnline(false);

    await openWeather();

    expect(screen.getByText('You are offline')).toBeOnTheScreen();
  });

  test('without a server, weather is not available and no location is requested', async () => {
    await seedPairedUser(phone);
    await renderApp({ ...phone, weatherSource: null });

    await openTab('Weather');

    expect(screen.getByText('Weather is not available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /location|ZIP/ })).toBeNull();
    expect(phone.locationProvider.permissionRequestCount).toBe(0);
  });
});

describe('location', () => {
  test('the permission is requested only after a tap', async () => {
    await openWeather(null);
    expect(phone.locationProvider.permissionRequestCount).toBe(0);

    await pressButton('Use my location');

    expect(screen.getByText('Near you · Updated 9:00 AM')).toBeOnTheScreen();
  });

  test('after a refusal, a ZIP code is accepted and stored in the profile', async () => {
    phone.locationProvider.promptAnswer = 'denied';
    await openWeather(null);
    await pressButton('Use my location');

    await submitZipCode(' 02134-1234 ');

    expect(screen.getByText('ZIP 02134 · Updated 9:00 AM')).toBeOnTheScreen();
    expect(await readStoredRecords(phone, 'profiles')).toMatchObject([{ zipCode: '02134' }]);
  });

  test('a denied permission offers the system settings', async () => {
    phone.locationProvider.permission = 'denied';
    await openWeather(null);
    await pressButton('Use my location');

    await pressButton('Open phone settings');

    expect(phone.systemSettingsOpenCount).toBe(1);
  });

  test('location services that are off are named as the cause', async () => {
    phone.locationProvider.coordinates = null;
    await openWeather(null);

    await pressButton('Use my location');

    expect(screen.getByText('Your location was not found')).toBeOnTheScreen();
  });

  test.each([
    ['2134', 'Enter a 5-digit ZIP code, such as 02134.'],
    ['10008', 'We could not find that ZIP code. Try a nearby one.'],
  ])('ZIP code %s gets a message and stays in the field', async (text, message) => {
    await openWeather(null);

    await submitZipCode(text);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('ZIP code')).toHaveDisplayValue(text);
  });

  test('a ZIP code that cannot be saved gets a message and stays in the field', async () => {
    await openWeather(null);
    phone.storage.remainingWriteCount = 0;

    await submitZipCode('02134');

    expect(screen.getByText(/could not be saved on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('ZIP code')).toHaveDisplayValue('02134');
  });

  test('a new ZIP code closes the location sheet', async () => {
    await openWeather();
    await pressButton('Change location');

    await submitZipCode('02134');

    expect(screen.getByText('ZIP 02134 · Updated 9:00 AM')).toBeOnTheScreen();
    expect(screen.queryByText('Weather location')).toBeNull();
  });
});
