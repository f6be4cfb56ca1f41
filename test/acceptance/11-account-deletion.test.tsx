import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getProfileId } from '../../src/domain/recordIds';
import { listUserKeys } from '../support/accountSetup';
import { buildSeverityEntry } from '../support/builders';
import {
  disposeFirebaseClients,
  hasAuthUser,
  listUserCollectionIds,
} from '../support/emulatorAccounts';
import {
  countQueuedChanges,
  createPhoneOnEmulators,
  findAndPress,
  renderWithRealTime,
} from '../support/renderWithEmulators';
import { seedRecords } from '../support/seedPhone';

afterAll(disposeFirebaseClients);

test('deleting the account removes its cloud and local data and returns to Welcome', async () => {
  const { phone, uid, password } = await createPhoneOnEmulators();
  const entry = buildSeverityEntry({ userId: getProfileId(uid) });
  await seedRecords(phone, 'severityEntries', [entry], uid);
  renderWithRealTime(phone);
  await findAndPress('tab', 'Settings');
  await waitFor(async () => {
    expect(await countQueuedChanges(phone, uid)).toBe(0);
    expect(await listUserCollectionIds(uid)).toContain('severityEntries');
  });

  await findAndPress('button', 'Delete account');
  fireEvent.changeText(await screen.findByLabelText('Password'), password);
  await findAndPress('button', 'Delete everything');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await listUserCollectionIds(uid)).toEqual([]);
  expect(await hasAuthUser(uid)).toBe(false);
  expect(listUserKeys(phone, uid)).toEqual([]);
});
