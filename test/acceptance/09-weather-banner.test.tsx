import { screen } from '@testing-library/react-native';

import { installFakeTime } from '../support/fakeTime';
import { advanceTime, openTab, pressButton } from '../support/renderApp';
import { renderAppInPressureDrop } from '../support/renderWeather';
import { readStoredRecords } from '../support/seedPhone';

installFakeTime();

test('a drop of 8 hPa shows the banner on Weather, and Apply sets the offset to +2', async () => {
  const phone = await renderAppInPressureDrop();

  await openTab('Weather');
  expect(screen.getByText('Pressure is dropping')).toBeOnTheScreen();
  expect(
    screen.getByText(
      'It fell 8 hPa in 24 hours. If you feel it, you can raise your intensity from 0 to +2.',
    ),
  ).toBeOnTheScreen();
  await pressButton('Apply +2');

  expect(screen.getByText('Intensity raised to +2')).toBeOnTheScreen();
  expect(phone.simulator.listRequests('setOffset')).toEqual([{ name: 'setOffset', offset: 2 }]);
  expect(await readStoredRecords(phone, 'therapySettings')).toMatchObject([{ intensityOffset: 2 }]);
});

test('a drop does not change the intensity without a tap', async () => {
  const phone = await renderAppInPressureDrop();

  await openTab('Weather');
  await advanceTime(600_000);

  expect(phone.simulator.listRequests('setOffset')).toEqual([]);
  expect(await readStoredRecords(phone, 'therapySettings')).toMatchObject([{ intensityOffset: 0 }]);
});
