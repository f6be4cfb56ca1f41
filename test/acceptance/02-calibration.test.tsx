import { screen } from '@testing-library/react-native';

import { installFakeTime } from '../support/fakeTime';
import { pressButton, renderPairedApp } from '../support/renderApp';
import { readStoredRecords } from '../support/seedPhone';
import { raisePulsesToLevel } from '../support/setupSteps';

installFakeTime();

test('confirming the sensation at level 40 saves threshold 40 and opens an idle Home', async () => {
  const phone = await renderPairedApp({ calibration: null });
  await raisePulsesToLevel(40);
  expect(screen.getByText('Level 40')).toBeOnTheScreen();

  await pressButton('I feel it');

  expect(await readStoredRecords(phone, 'calibrations')).toMatchObject([
    { thresholdLevel: 40, result: 'success' },
  ]);
  expect(phone.simulator.getState().settings.thresholdLevel).toBe(40);
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  expect(screen.getByText('Ready')).toBeOnTheScreen();
});
