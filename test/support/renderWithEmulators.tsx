import { timeoutManager } from '@tanstack/react-query';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import type { Adapters } from '../../src/ports/Adapters';
import { SyncRepository } from '../../src/repositories/SyncRepository';
import { UserDatabase } from '../../src/repositories/UserDatabase';
import { FakePhone } from '../fakes/FakePhone';

import { createEmulatorAccount } from './emulatorAccounts';
import { seedPairedUser } from './seedPhone';

// These functions need real timers, because the emulators answer in real time.

configure({ asyncUtilTimeout: 40_000 });
// React Query's 5-minute cache timers must not keep the Jest worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

/** A phone with a calibrated device whose Firebase adapters are real and signed in. */
export async function createPhoneOnEmulators() {
  const { client, ...account } = await createEmulatorAccount();
  const phone = Object.assign(new FakePhone(), client);
  await seedPairedUser(phone, account);
  return { phone, ...account };
}

export function renderWithRealTime(phone: Adapters) {
  render(<App adapters={phone} />);
}

export async function findAndPress(role: string, name: string) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

/** Reads what is in storage, bypassing the running app's cache. */
export function countQueuedChanges(phone: Adapters, uid: string) {
  return new SyncRepository(new UserDatabase(phone, uid)).countPendingChanges();
}
