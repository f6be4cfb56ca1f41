import { execSync, spawn } from 'node:child_process';

import { EMULATOR_SUITES } from './emulatorSuites';
import { requireCommand } from './prerequisites';

/** Runs the shell `command` while the emulators are up, and exits with its exit code. */
export function runWithEmulators(
  suiteName: keyof typeof EMULATOR_SUITES,
  command: string,
  firebaseArguments: readonly string[] = [],
): void {
  requireCommand('java');
  const firebasePath = requireCommand('firebase');
  execSync('npm run build --workspace functions --silent', { stdio: 'inherit' });

  const { configFile, projectId } = EMULATOR_SUITES[suiteName];
  const suiteArguments = [
    `--config=${configFile}`,
    `--project=${projectId}`,
    '--only=auth,firestore,functions',
  ];
  const child = spawn(
    firebasePath,
    ['emulators:exec', ...suiteArguments, ...firebaseArguments, command],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_PUBLIC_EMULATOR_SUITE: suiteName,
        // Nothing here needs a cloud account, so neither tool looks for one.
        METADATA_SERVER_DETECTION: 'none',
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
  // The terminal sends Ctrl-C to the child too. This process waits while it saves its data.
  process.on('SIGINT', () => undefined);
  child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
}
