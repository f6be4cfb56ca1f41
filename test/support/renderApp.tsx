import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import type { Adapters } from '../../src/ports/Adapters';
import { FakePhone } from '../fakes/FakePhone';

import { type SeedOptions, seedPairedUser } from './seedPhone';

// These functions need fake timers: call installFakeTime() at the top of the test file.

const FLUSH_ROUND_COUNT = 6;

/** Runs due timers, promises and the renders that they cause, without moving the clock. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

/** Changes a fake while the app is rendered. */
export async function runAndFlush(action: () => unknown) {
  await act(async () => {
    await action();
  });
  await flushUpdates();
}

export async function renderApp(adapters: Adapters) {
  render(<App adapters={adapters} />);
  await flushUpdates();
}

/** Opens the app on Home, connected to an idle unit. */
export async function renderPairedApp(options: SeedOptions = {}, phone = new FakePhone()) {
  await seedPairedUser(phone, options);
  await renderApp(phone);
  return phone;
}

export async function closeApp() {
  screen.unmount();
  await jest.advanceTimersByTimeAsync(0);
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}
