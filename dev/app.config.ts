import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../app.config';
import { EMULATOR_SUITES } from '../scripts/emulatorSuites';

const suite = process.env.EMULATOR_SUITE === 'test' ? EMULATOR_SUITES.test : EMULATOR_SUITES.dev;

const config: ExpoConfig = {
  name: appConfig.name,
  slug: appConfig.slug,
  scheme: appConfig.scheme,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro' },
  extra: { emulators: suite },
};

export default config;
