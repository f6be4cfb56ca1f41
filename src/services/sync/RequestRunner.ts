import pTimeout from 'p-timeout';

import { ListenerSet } from '../../ports/subscription';

const REQUEST_TIMEOUT_MS = 15_000;

export class RequestCancelledError extends Error {}

/** Puts cloud requests under a timeout. A request that timed out or was cancelled can still arrive. */
export class RequestRunner {
  /** The number of requests that have succeeded. */
  responseCount = 0;
  private readonly cancelListeners = new ListenerSet();
  private isAcceptingRequests = false;

  isEnabled(): boolean {
    return this.isAcceptingRequests;
  }

  /** While disabled, running and new requests reject with `RequestCancelledError`. */
  setEnabled(isEnabled: boolean): void {
    this.isAcceptingRequests = isEnabled;
    if (!isEnabled) this.cancelListeners.emit();
  }

  async runRequest<Result>(
    sendRequest: () => Promise<Result>,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<Result> {
    if (!this.isAcceptingRequests) throw new RequestCancelledError();
    let unsubscribe = (): void => undefined;
    const response = new Promise<Result>((resolve, reject) => {
      unsubscribe = this.cancelListeners.subscribe(() => reject(new RequestCancelledError()));
      sendRequest().then(resolve, reject);
    });
    try {
      const result = await pTimeout(response, { milliseconds: timeoutMs });
      this.responseCount += 1;
      return result;
    } finally {
      unsubscribe();
    }
  }
}
