import { fireEvent, screen, within } from '@testing-library/react-native';
import Svg, { Circle } from 'react-native-svg';

import { FakePhone } from '../../../test/fakes/FakePhone';
import { buildSeverityEntry } from '../../../test/support/builders';
import { installFakeTime } from '../../../test/support/fakeTime';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  renderPairedApp,
} from '../../../test/support/renderApp';
import { seedRecords } from '../../../test/support/seedPhone';
import {
  dragChart,
  expectVisibleRange,
  layOutChart,
  tapChart,
} from '../../../test/support/trendChart';

installFakeTime();

beforeEach(async () => {
  const phone = new FakePhone();
  await seedRecords(phone, 'severityEntries', [buildSeverityEntry({ date: '2027-01-02' })]);
  await renderPairedApp({}, phone);
  await openTab('Trends');
  await pressControl('radio', 'Severity');
});

test('a single point is drawn as a dot', async () => {
  await layOutChart();

  expect(within(screen.getByTestId('trend-plot')).UNSAFE_getAllByType(Circle)).toHaveLength(1);
});

test('a tap on a gap says that nothing was recorded', async () => {
  await tapChart('trend-plot', 0.1);

  expect(screen.getByText('Sat, Dec 26')).toBeOnTheScreen();
  expect(screen.getByText('Nothing recorded')).toBeOnTheScreen();
});

test('a drag settles on a whole day', async () => {
  await dragChart('trend-plot', 105);

  expectVisibleRange('Dec 20 – Jan 2');
});

test('a fling continues to day 730 and no further', async () => {
  await dragChart('trend-plot', 20, 1_000_000);

  expectVisibleRange('Jan 8 – 21, 2025');
  expect(screen.getByRole('button', { name: 'Earlier dates' })).toBeDisabled();
});

test('a fling cannot pass today', async () => {
  await dragChart('trend-plot', -200, -5000);

  expectVisibleRange('Dec 25 – Jan 7');
  expect(screen.getByRole('button', { name: 'Later dates' })).toBeDisabled();
});

test('the buttons move the plot by one viewport', async () => {
  await pressButton('Earlier dates');
  await pressButton('Earlier dates');
  await pressButton('Later dates');
  await advanceTime(1000);

  await tapChart('trend-plot', 0);

  expectVisibleRange('Dec 11 – 24');
  expect(screen.getByText('Fri, Dec 11')).toBeOnTheScreen();
});

test('a screen reader moves the overview by one viewport', () => {
  fireEvent(screen.getByRole('adjustable', { name: 'Two-year overview' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expectVisibleRange('Dec 11 – 24');
});

test('after a drag on the overview, one tap returns to today', async () => {
  await dragChart('trend-overview', 140);
  expectVisibleRange('Jan 1 – 14, 2026');

  await pressButton('Back to today');

  expectVisibleRange('Dec 25 – Jan 7');
});

test('only the four pages near the viewport are drawn, each one viewport wide', async () => {
  await layOutChart();

  await tapChart('trend-overview', 0.5);

  const pages = within(screen.getByTestId('trend-plot')).UNSAFE_getAllByType(Svg);
  expect(pages.map((page) => page.props.style.width)).toEqual([280, 280, 280, 280]);
});
