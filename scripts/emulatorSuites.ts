import devConfig from '../firebase.json';
import testConfig from '../firebase.test.json';

export interface EmulatorSuite {
  configFile: string;
  projectId: string;
  host: string;
  ports: { auth: number; firestore: number; functions: number };
}

function describeSuite(
  configFile: string,
  projectId: string,
  { auth, firestore, functions }: typeof devConfig.emulators,
): EmulatorSuite {
  return {
    configFile,
    projectId,
    host: auth.host,
    ports: { auth: auth.port, firestore: firestore.port, functions: functions.port },
  };
}

/** Tests have their own ports and project, so they can run beside `npm run dev`. */
export const EMULATOR_SUITES = {
  dev: describeSuite('firebase.json', 'demo-stillmere', devConfig.emulators),
  test: describeSuite('firebase.test.json', 'demo-stillmere-test', testConfig.emulators),
};
