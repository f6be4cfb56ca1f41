import { getUserKeyPrefix } from '../../src/repositories/storageKeys';
import { startAppServices } from '../../src/services/AppServices';
import { FakePhone } from '../fakes/FakePhone';

import { TEST_UID } from './builders';
import { seedPairedUser } from './seedPhone';

export const TEST_CREDENTIALS = { email: 'patient@example.com', password: 'calm-water-42' };

/** A phone whose fake server has the account that the seed functions store. */
export function createPhoneWithAccount() {
  const phone = new FakePhone();
  const { email, password } = TEST_CREDENTIALS;
  phone.authClient.addAccount({ uid: TEST_UID, email }, password);
  return phone;
}

/** Starts the app's services without rendering. Needs fake timers. */
export async function startAccount(phone: FakePhone) {
  const { account } = await startAppServices(phone);
  await jest.advanceTimersByTimeAsync(0);
  return account;
}

/** Starts connected to an idle unit, with everything backed up. */
export async function startSignedInAccount() {
  const phone = createPhoneWithAccount();
  await seedPairedUser(phone);
  const account = await startAccount(phone);
  return { phone, account, userServices: account.store.getState().userServices };
}

export function listUserKeys({ storage }: Pick<FakePhone, 'storage'>, uid = TEST_UID) {
  return [...storage.valuesByKey.keys()].filter((key) => key.startsWith(getUserKeyPrefix(uid)));
}
