import type { CrashReporter } from '../../ports/CrashReporter';

// Bugsnag itself runs unchanged. Its native modules and `fetch` are replaced.
jest.mock('@react-native-community/netinfo', () => ({
  fetch: async () => ({ isConnected: true }),
  addEventListener: (listener) => listener({ isConnected: true }),
}));
jest.mock('expo-secure-store', () => ({ getItem: () => 'cinstallation00000000000000' }));
jest.mock('expo-crypto', () => ({ CryptoDigestAlgorithm: {}, digestStringAsync: async () => '' }));

const API_KEY = '0123456789abcdef0123456789abcdef';
const USER_DATA = {
  score: 'pain=7',
  note: 'Argued with my sister',
  email: 'patient@example.com',
  serial: 'SM-4821-7730',
  coordinates: '44.98,-93.27',
};
const USER_TEXT = Object.values(USER_DATA).join(' ');

let sendRequest: jest.Mock;
let bugsnag: typeof import('@bugsnag/expo').default;
let AuthError: typeof import('../../ports/AuthClient').AuthError;

/** Bugsnag starts once per module registry, so each test loads its own. */
async function startReporter(apiKey: string | null = API_KEY): Promise<CrashReporter> {
  jest.resetModules();
  bugsnag = jest.requireActual('@bugsnag/expo');
  ({ AuthError } = jest.requireActual('../../ports/AuthClient'));
  const reporter = jest.requireActual('./createCrashReporter').createCrashReporter(apiKey);
  await jest.advanceTimersByTimeAsync(0);
  return reporter;
}

async function readSentBody(): Promise<string> {
  await jest.advanceTimersByTimeAsync(0);
  return sendRequest.mock.lastCall[1].body;
}

async function readSentEvent() {
  return JSON.parse(await readSentBody()).events[0];
}

function listUserDataIn(text: string) {
  return Object.values(USER_DATA).filter((value) => text.includes(value));
}

beforeEach(() => {
  jest.useFakeTimers();
  sendRequest = jest.fn(async () => ({ ok: true, text: async () => '' }));
  globalThis.fetch = sendRequest;
  ErrorUtils.setGlobalHandler(() => undefined);
});

test('a report names the operation, the error class and the code location', async () => {
  const reporter = await startReporter();

  reporter.reportError(new TypeError('undefined is not a function'), 'sync.pull');

  const event = await readSentEvent();
  expect(event.context).toBe('sync.pull');
  expect(event.exceptions[0].errorClass).toBe('TypeError');
  expect(event.exceptions[0].stacktrace[0].file).toMatch(/createCrashReporter\.test\.tsx$/);
});

test('a report of an AuthError keeps its code', async () => {
  const reporter = await startReporter();

  reporter.reportError(new AuthError('unknown', 'auth/internal-error'), 'account.submit');

  expect((await readSentEvent()).exceptions[0].message).toBe('auth/internal-error');
});

test.each([
  ['its message', new Error(`Invalid record: ${USER_TEXT}`)],
  ['its name', Object.assign(new Error('Failed'), { name: USER_TEXT })],
  ['its code', Object.assign(new Error('Failed'), { code: USER_TEXT })],
  ['the message of its cause', new Error('Failed', { cause: new Error(USER_TEXT) })],
  ['a cause that is a record', new Error('Failed', { cause: USER_DATA })],
  ['a message line that resembles a frame', new Error(`Note:\n  at ${USER_TEXT} 10:30:15`)],
  ['a thrown string', USER_TEXT],
  ['a thrown record', { ...USER_DATA, [USER_DATA.email]: true }],
])('no user data is sent from %s', async (_, error) => {
  const reporter = await startReporter();

  reporter.reportError(error, 'mutation');

  expect(listUserDataIn(await readSentBody())).toEqual([]);
});

test('an unhandled error is reported without user data', async () => {
  await startReporter();
  const events: string[] = [];
  bugsnag.addOnError((event) => {
    events.push(JSON.stringify(event));
    return false;
  });

  ErrorUtils.getGlobalHandler()(new Error(USER_TEXT), true);

  expect(events.map(listUserDataIn)).toEqual([[]]);
});

test('the URL of an earlier request is not sent', async () => {
  const reporter = await startReporter();
  await fetch(`https://weather.example.com/?location=${USER_DATA.coordinates}`);

  reporter.reportError(new Error('Failed'), 'weather.refresh');

  expect((await readSentEvent()).breadcrumbs).toEqual([]);
});

test('a report identifies neither the user nor the installation', async () => {
  const reporter = await startReporter();

  reporter.reportError(new Error('Failed'), 'query');

  expect(await readSentEvent()).toMatchObject({
    user: { id: '[REDACTED]' },
    device: { id: '[REDACTED]' },
    request: { clientIp: '[REDACTED]' },
  });
});

test('starting sends no request', async () => {
  await startReporter();

  expect(sendRequest).not.toHaveBeenCalled();
});

test.each([null, ''])('with apiKey %p, nothing is sent', async (apiKey) => {
  const reporter = await startReporter(apiKey);

  reporter.reportError(new Error('Failed'), 'query');
  await jest.advanceTimersByTimeAsync(0);

  expect(sendRequest).not.toHaveBeenCalled();
});

test('a report that cannot be built does not throw', async () => {
  const reporter = await startReporter();
  const circularError = new Error('Failed');
  circularError.cause = circularError;

  expect(() => reporter.reportError(circularError, 'query')).not.toThrow();
});

test('a refused delivery logs nothing', async () => {
  const reporter = await startReporter();
  const logWarning = jest.spyOn(console, 'warn');
  sendRequest.mockResolvedValue({ ok: false, status: 401 });

  reporter.reportError(new Error('Failed'), 'query');
  await readSentBody();

  expect(logWarning).not.toHaveBeenCalled();
});
