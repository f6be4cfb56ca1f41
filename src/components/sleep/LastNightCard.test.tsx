import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';

import { FakePhone } from '../../../test/fakes/FakePhone';
import { buildSleepNight } from '../../../test/support/builders';
import { installFakeTime } from '../../../test/support/fakeTime';
import { advanceTime, renderPairedApp } from '../../../test/support/renderApp';
import { seedRecords } from '../../../test/support/seedPhone';
import { addDays } from '../../domain/localDate';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/timeUnits';

installFakeTime();

/** Last night is 6 h 48 min, and each earlier night 7 h. */
async function createPhoneWithNights(nightCount: number) {
  const phone = new FakePhone();
  const nights = range(nightCount).map((index) =>
    buildSleepNight({
      nightOf: addDays('2027-01-06', -index),
      totalSleepMin: index === 0 ? 408 : 420,
    }),
  );
  await seedRecords(phone, 'sleepNights', nights);
  return phone;
}

function getCard() {
  return screen.getByRole('button', { name: /^Last night/ });
}

test('Home compares last night with the usual night', async () => {
  await renderPairedApp({}, await createPhoneWithNights(5));

  expect(getCard()).toHaveTextContent(/6 h 48 min.*86%.*12 min less than usual/);
});

test('an older night is not shown as last night once the date changes', async () => {
  const phone = await renderPairedApp({}, await createPhoneWithNights(5));

  phone.clock.skewMs = 16 * MS_PER_HOUR;
  await advanceTime(MS_PER_MINUTE);

  expect(getCard()).toHaveTextContent(/No sleep recorded yet/);
});

test('Home reads two months of nights out of 400 days', async () => {
  const phone = await createPhoneWithNights(400);
  // Offline, so that the backup does not read the seeded nights.
  phone.network.setOnline(false);
  const readSpy = jest.spyOn(phone.storage.valuesByKey, 'get');

  await renderPairedApp({}, phone);

  const readKeys = readSpy.mock.calls.flat().filter((key) => key.includes('sleepNights'));
  expect(readKeys.map((key) => key.slice(-7))).toEqual(['2026-12', '2027-01']);
});
