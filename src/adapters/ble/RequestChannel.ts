import { Mutex } from 'async-mutex';
import pTimeout from 'p-timeout';

import { COMMAND_TIMEOUT_MS, DeviceLinkError, LINK_ERROR_CODES } from '../../ports/DeviceLink';

import { toLinkError } from './bleErrors';
import { type DeviceReply, type DeviceRequest, encodeRequest } from './codec';

interface PendingRequest {
  resolve: (reply: DeviceReply) => void;
  reject: (error: DeviceLinkError) => void;
}

/** Writes requests in call order, one packet at a time, and matches replies to them by id. */
export class RequestChannel {
  private readonly writeMutex = new Mutex();
  private readonly pendingRequests = new Map<number, PendingRequest>();
  private nextRequestId = 1;
  /** True if the device may hold the first packets of a frame without its last. */
  private hasPartialFrame = false;

  constructor(
    private readonly packetSize: number,
    private readonly writePacket: (packet: Uint8Array) => Promise<unknown>,
  ) {}

  /** The timeout includes the wait for earlier writes. Rejects with `DeviceLinkError`. */
  async sendRequest(request: DeviceRequest): Promise<DeviceReply> {
    const id = this.nextRequestId++;
    const deadlineMs = performance.now() + COMMAND_TIMEOUT_MS;
    const reply = new Promise<DeviceReply>((resolve, reject) => {
      this.pendingRequests.set(id, { resolve, reject });
      this.writeMutex
        .runExclusive(() => this.writeFrame(id, request, deadlineMs))
        .catch((error: unknown) => reject(toLinkError(error)));
    });
    try {
      return await pTimeout(reply, {
        milliseconds: COMMAND_TIMEOUT_MS,
        message: new DeviceLinkError(LINK_ERROR_CODES.timeout),
      });
    } finally {
      this.pendingRequests.delete(id);
    }
  }

  handleReply(reply: DeviceReply): void {
    this.pendingRequests.get(reply.id)?.resolve(reply);
  }

  rejectPendingRequests(error: DeviceLinkError): void {
    for (const { reject } of this.pendingRequests.values()) reject(error);
    this.pendingRequests.clear();
  }

  private async writeFrame(id: number, request: DeviceRequest, deadlineMs: number): Promise<void> {
    const frame = encodeRequest(id, request, { hasPartialFrame: this.hasPartialFrame });
    for (let offset = 0; offset < frame.length; offset += this.packetSize) {
      // Android suspends timers in the background, so a request can be pending after its deadline.
      if (!this.pendingRequests.has(id) || performance.now() >= deadlineMs) return;
      this.hasPartialFrame = true;
      await this.writePacket(frame.subarray(offset, offset + this.packetSize));
    }
    this.hasPartialFrame = false;
  }
}
