import { FakePhone } from '../../../test/fakes/FakePhone';
import { buildWeatherSnapshot, TEST_NOW_MS } from '../../../test/support/builders';
import { installFakeTime, setTime } from '../../../test/support/fakeTime';
import { readStoredRecords, seedRecords, seedSignedInUser } from '../../../test/support/seedPhone';
import { advanceMinutes, advanceSeconds, flushTasks } from '../../../test/support/startDevice';
import { startWeatherService } from '../../../test/support/startWeather';
import { MS_PER_DAY } from '../../domain/timeUnits';

installFakeTime();

let phone: FakePhone;

beforeEach(() => {
  phone = new FakePhone();
});

async function startWithZipCode(zipCode: string | null = '55401') {
  await seedSignedInUser(phone, { profile: { zipCode } });
  return startWeatherService(phone);
}

function enterForeground() {
  phone.lifecycle.enterForeground();
  return flushTasks();
}

test('a fetch stores a snapshot with its time and UTC offset', async () => {
  await startWithZipCode();

  expect(await readStoredRecords(phone, 'weatherSnapshots')).toMatchObject([
    { observedAt: TEST_NOW_MS, utcOffsetMinutes: -300, tempC: 4, pressureHpa: 1019 },
  ]);
});

describe('the hourly limit', () => {
  test.each([
    [59, 1],
    [60, 2],
  ])(
    'a foreground after %d minutes makes %d requests in all',
    async (minuteCount, requestCount) => {
      await startWithZipCode();

      await advanceMinutes(minuteCount);
      await enterForeground();

      expect(phone.weatherSource.requests).toHaveLength(requestCount);
    },
  );

  test('it holds across a restart', async () => {
    const { weather } = await startWithZipCode();
    await weather.dispose();

    await startWeatherService(phone);

    expect(phone.weatherSource.requests).toHaveLength(1);
  });

  test('a foreground during a request adds no request', async () => {
    phone.weatherSource.responseDelayMs = 2000;
    await startWithZipCode();

    await enterForeground();
    await advanceSeconds(5);

    expect(phone.weatherSource.requests).toHaveLength(1);
  });

  test('a failed request is not repeated on foreground', async () => {
    phone.weatherSource.reading = null;
    await startWithZipCode();

    await enterForeground();

    expect(phone.weatherSource.requests).toHaveLength(1);
  });

  test('a retry after a success makes no request', async () => {
    const { weather } = await startWithZipCode();

    weather.requestRetry();
    await flushTasks();

    expect(phone.weatherSource.requests).toHaveLength(1);
  });

  test.each([
    ['02134', 2],
    ['55401-1234', 1],
  ])('selecting %s after 55401 makes %d requests in all', async (text, requestCount) => {
    const { weather } = await startWithZipCode();

    await weather.selectZipCode(text);
    await flushTasks();

    expect(phone.weatherSource.requests).toHaveLength(requestCount);
  });

  test('after the clock is set back, a new snapshot becomes the latest', async () => {
    const { weather } = await startWithZipCode();

    setTime('2027-01-07T04:00:00-05:00');
    await enterForeground();

    expect(await weather.snapshots.findLatestSnapshot()).toMatchObject({
      observedAt: Date.parse('2027-01-07T04:00:00-05:00'),
    });
  });

  test('a fetch that was due while offline runs when the network returns', async () => {
    phone.network.setOnline(false);
    await startWithZipCode();
    expect(phone.weatherSource.requests).toHaveLength(0);

    phone.network.setOnline(true);
    await flushTasks();

    expect(phone.weatherSource.requests).toHaveLength(1);
  });

  test('it holds when storage is full, and the failure is shown', async () => {
    await seedSignedInUser(phone, { profile: { zipCode: '55401' } });
    phone.storage.remainingWriteCount = 0;
    const { weather } = await startWeatherService(phone);

    await enterForeground();

    expect(phone.weatherSource.requests).toHaveLength(1);
    expect(weather.store.getState()).toMatchObject({
      isFetching: false,
      lastFetch: { failure: 'saveFailed' },
    });
  });
});

describe('the location', () => {
  test('a permission granted for Bluetooth is not used until the user chooses it', async () => {
    phone.locationProvider.permission = 'granted';

    await startWithZipCode(null);

    expect(phone.weatherSource.requests).toEqual([]);
  });

  test('coordinates are rounded to two decimals and never stored', async () => {
    const { weather } = await startWithZipCode(null);

    await weather.selectPhoneLocation();
    await flushTasks();

    expect(phone.weatherSource.requests).toEqual([{ latitude: 44.98, longitude: -93.27 }]);
    expect([...phone.storage.valuesByKey.values()].join()).not.toMatch(/44\.9|93\.2/);
  });

  test('a ZIP code that reaches the profile after start is fetched', async () => {
    const { profile } = await startWithZipCode(null);

    await profile.updateProfile({ zipCode: '02134' });
    await flushTasks();

    expect(phone.weatherSource.requests).toEqual([{ latitude: 42.36, longitude: -71.13 }]);
  });

  test('a ZIP code replaces the phone location', async () => {
    const { weather } = await startWithZipCode(null);
    await weather.selectPhoneLocation();

    await weather.selectZipCode('02134');
    await flushTasks();

    expect(phone.weatherSource.requests.at(-1)).toEqual({ latitude: 42.36, longitude: -71.13 });
  });

  test('an expired permission is a failure and shows no prompt', async () => {
    const { weather } = await startWithZipCode(null);
    await weather.selectPhoneLocation();
    await advanceMinutes(60);

    phone.locationProvider.permission = 'undetermined';
    await enterForeground();

    expect(weather.store.getState().lastFetch?.failure).toBe('locationDenied');
    expect(phone.locationProvider.permissionRequestCount).toBe(1);
  });
});

test('a launch in the background makes no request', async () => {
  phone.lifecycle.enterBackground();

  await startWithZipCode();

  expect(phone.weatherSource.requests).toEqual([]);
});

test('a response that arrives after dispose writes nothing', async () => {
  phone.weatherSource.responseDelayMs = 2000;
  const { weather } = await startWithZipCode();

  await weather.dispose();
  phone.storage.resetCounters();
  await advanceSeconds(5);

  expect(phone.storage.counters.writeCount).toBe(0);
});

test.each([7, 730])(
  'start and the recent snapshots read 6 keys with %d days stored',
  async (dayCount) => {
    const snapshots = Array.from({ length: dayCount }, (_, index) =>
      buildWeatherSnapshot({ observedAt: TEST_NOW_MS - index * MS_PER_DAY }),
    );
    await seedSignedInUser(phone);
    await seedRecords(phone, 'weatherSnapshots', snapshots);
    phone.storage.resetCounters();

    const { weather } = await startWeatherService(phone);

    expect(await weather.snapshots.listRecentSnapshots()).toHaveLength(7);
    expect(phone.storage.counters.readCount).toBe(6);
  },
);
