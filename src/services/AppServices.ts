import type { Adapters } from '../ports/Adapters';
import { LocalValueRepository } from '../repositories/LocalValueRepository';
import { checkStorageFormat } from '../repositories/storageFormat';
import { PHONE_KEY_PREFIX } from '../repositories/storageKeys';

import { AccountService } from './account/AccountService';
import { runInBackground } from './backgroundTask';
import { PreferencesService } from './PreferencesService';

export interface AppServices extends Adapters {
  account: AccountService;
  preferences: PreferencesService;
}

/** Loads what the first screen needs from local storage. It never waits for the network. */
export async function startAppServices(adapters: Adapters): Promise<AppServices> {
  const phoneValues = new LocalValueRepository(adapters.storage, PHONE_KEY_PREFIX);
  await checkStorageFormat(phoneValues);
  const account = new AccountService(adapters, phoneValues);
  const preferences = new PreferencesService(phoneValues);
  runInBackground(adapters, 'sharing.removeFiles', adapters.documentSharer.removeTemporaryFiles());
  await preferences.loadPreferences();
  await account.start();
  return { ...adapters, account, preferences };
}
