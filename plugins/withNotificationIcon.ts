import { cp } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

/** Adds the drawable `ic_notification`, which Android shows in the status bar for a reminder. */
export const withNotificationIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot, projectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, 'assets/ic_notification.xml'),
        path.join(platformProjectRoot, 'app/src/main/res/drawable/ic_notification.xml'),
      );
      return modConfig;
    },
  ]);
