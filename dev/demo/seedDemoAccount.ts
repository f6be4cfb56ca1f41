import { EMULATOR_SUITES } from '../../scripts/emulatorSuites';

import { DEMO_ACCOUNT } from './demoAccount';
import { seedAccount } from './seedAccount';

const DEMO_DAY_COUNT = 800;

async function seedDemoAccount(): Promise<void> {
  await seedAccount(EMULATOR_SUITES.dev, {
    ...DEMO_ACCOUNT,
    dayCount: DEMO_DAY_COUNT,
    nowMs: Date.now(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  console.log(`Demo account: ${DEMO_ACCOUNT.email}, password ${DEMO_ACCOUNT.password}`);
}

// An unhandled rejection prints the error and exits with code 1.
void seedDemoAccount();
