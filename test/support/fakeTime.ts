import { TEST_NOW_MS } from './builders';

/** Gives each test of the file fake timers that start at `TEST_NOW_MS`. */
export function installFakeTime() {
  beforeEach(() => {
    jest.useFakeTimers({ now: TEST_NOW_MS });
  });
  afterEach(() => {
    jest.clearAllTimers();
  });
}

/** Moves the clock without running timers, as when the app is suspended. */
export function setTime(isoTime: string) {
  jest.setSystemTime(Date.parse(isoTime));
}
