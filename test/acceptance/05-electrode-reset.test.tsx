import { screen, within } from '@testing-library/react-native';

import { installFakeTime } from '../support/fakeTime';
import { pressButton, renderPairedApp } from '../support/renderApp';

installFakeTime();

async function openWornElectrodeSheet() {
  await renderPairedApp({ device: { electrodeUsedMinutes: 1150 } });
  await pressButton(/^Electrode,/);
  return within(screen.getByLabelText('Electrode'));
}

test('1,150 used minutes show under 2 days left with a warning', async () => {
  const sheet = await openWornElectrodeSheet();

  expect(sheet.getByText('Less than 1 day')).toBeOnTheScreen();
  expect(sheet.getByText(/nearly worn out/)).toBeOnTheScreen();
});

test('"Replaced electrode" resets the estimate to 14 days', async () => {
  const sheet = await openWornElectrodeSheet();

  await pressButton('Replaced electrode');

  expect(sheet.getByText('14 days')).toBeOnTheScreen();
});
