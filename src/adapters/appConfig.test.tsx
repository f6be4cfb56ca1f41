import { readAppConfig } from './appConfig';

const FIREBASE_VALUES = {
  FIREBASE_API_KEY: 'api-key',
  FIREBASE_PROJECT_ID: 'project-id',
  FIREBASE_APP_ID: 'app-id',
};

test('reads every value', () => {
  const config = readAppConfig({
    ...FIREBASE_VALUES,
    BUGSNAG_API_KEY: 'bugsnag-key',
    WEATHER_BASE_URL: ' https://weather.example.com ',
  });

  expect(config).toEqual({
    firebase: { apiKey: 'api-key', projectId: 'project-id', appId: 'app-id' },
    bugsnagApiKey: 'bugsnag-key',
    weatherBaseUrl: 'https://weather.example.com',
  });
});

test('an optional value that is absent or blank is null', () => {
  const config = readAppConfig({ ...FIREBASE_VALUES, BUGSNAG_API_KEY: '' });

  expect(config).toMatchObject({ bugsnagApiKey: null, weatherBaseUrl: null });
});

test('the error names each Firebase value that is absent or blank', () => {
  expect(() => readAppConfig({ FIREBASE_API_KEY: 'api-key', FIREBASE_APP_ID: ' ' })).toThrow(
    'Missing configuration: set FIREBASE_PROJECT_ID, FIREBASE_APP_ID in .env and rebuild',
  );
});
