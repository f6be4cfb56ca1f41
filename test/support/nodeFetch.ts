import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { runInThisContext } from 'node:vm';

// jest-expo replaces `fetch` with a stub. Node's own comes from outside Jest's sandbox.
const nodeFetch: typeof fetch = runInThisContext('fetch');

globalThis.fetch = async (input, init) => {
  // Loading modules can block for longer than an emulator keeps an idle socket open. The delay
  // lets the connection pool discard a closed socket instead of sending the request on it.
  await waitForTimeout(10);
  return nodeFetch(input, init);
};
