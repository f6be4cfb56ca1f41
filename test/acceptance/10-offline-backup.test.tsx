import { act, screen, waitFor } from '@testing-library/react-native';

import { setAllScores } from '../support/checkInForm';
import { disposeFirebaseClients } from '../support/emulatorAccounts';
import {
  countQueuedChanges,
  createPhoneOnEmulators,
  findAndPress,
  renderWithRealTime,
} from '../support/renderWithEmulators';
import { readStoredRecords } from '../support/seedPhone';

afterAll(disposeFirebaseClients);

test('a check-in saved in airplane mode reaches Firestore when the network returns', async () => {
  const { phone, uid } = await createPhoneOnEmulators();
  phone.network.setOnline(false);
  renderWithRealTime(phone);
  await findAndPress('tab', 'Check-in');
  await screen.findByLabelText('Pain');
  await setAllScores(3);
  await findAndPress('button', 'Save check-in');
  await screen.findByText('Check-in saved');
  const [entry] = await readStoredRecords(phone, 'severityEntries', uid);
  expect(await phone.cloudStore.readRecord(uid, 'severityEntries', entry.id)).toBeNull();
  expect(await countQueuedChanges(phone, uid)).toBeGreaterThan(0);

  act(() => phone.network.setOnline(true));

  await waitFor(async () => expect(await countQueuedChanges(phone, uid)).toBe(0));
  expect(await phone.cloudStore.readRecord(uid, 'severityEntries', entry.id)).toMatchObject({
    date: entry.date,
    pain: 3,
    total: 3,
  });
});
