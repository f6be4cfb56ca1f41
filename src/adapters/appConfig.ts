import Constants from 'expo-constants';

export interface FirebaseConfig {
  apiKey: string;
  projectId: string;
  appId: string;
}

interface AppConfig {
  firebase: FirebaseConfig;
  bugsnagApiKey: string | null;
  weatherBaseUrl: string | null;
}

/** Reads the environment variables that app.config.ts copied into `extra` at build time. */
export function readAppConfig(
  extra: Record<string, unknown> = Constants.expoConfig?.extra ?? {},
): AppConfig {
  const missingNames: string[] = [];

  function readOptionalValue(name: string): string | null {
    const value = extra[name];
    return (typeof value === 'string' && value.trim()) || null;
  }

  function readRequiredValue(name: string): string {
    const value = readOptionalValue(name);
    if (value === null) missingNames.push(name);
    return value ?? '';
  }

  const config = {
    firebase: {
      apiKey: readRequiredValue('FIREBASE_API_KEY'),
      projectId: readRequiredValue('FIREBASE_PROJECT_ID'),
      appId: readRequiredValue('FIREBASE_APP_ID'),
    },
    bugsnagApiKey: readOptionalValue('BUGSNAG_API_KEY'),
    weatherBaseUrl: readOptionalValue('WEATHER_BASE_URL'),
  };
  if (missingNames.length > 0)
    throw new Error(`Missing configuration: set ${missingNames.join(', ')} in .env and rebuild`);
  return config;
}
