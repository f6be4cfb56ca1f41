import { mkdirSync } from 'node:fs';

import { runWithEmulators } from './emulatorProcess';

const DATA_DIRECTORY = 'dev/.emulator-data';

mkdirSync(DATA_DIRECTORY, { recursive: true });
runWithEmulators('dev', 'tsx dev/demo/seedDemoAccount.ts && expo start dev --dev-client', [
  `--import=${DATA_DIRECTORY}`,
  `--export-on-exit=${DATA_DIRECTORY}`,
]);
