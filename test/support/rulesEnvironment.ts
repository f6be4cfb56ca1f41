import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { serverTimestamp, setLogLevel } from 'firebase/firestore';

import { EMULATOR_SUITES } from '../../scripts/emulatorSuites';

/** Connects the tests of a file to the emulator, which has loaded firestore.rules. */
export function installRulesEnvironment() {
  let environment: RulesTestEnvironment;
  beforeAll(async () => {
    const { host, ports, projectId } = EMULATOR_SUITES.test;
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { host, port: ports.firestore },
    });
  });
  afterAll(() => environment.cleanup());
  return () => environment;
}

export function toDocument(record: object) {
  return { ...record, syncedAt: serverTimestamp() };
}
