import type { DeviceSimulator, SimulatorRequest } from './DeviceSimulator';

/**
 * The device's end of one connection. It implements docs/device-protocol.md without the app's
 * codec, so that an error in the codec cannot cancel itself out.
 */
export class FakeGattServer {
  mtu = 23;
  /** Set while the phone monitors the message characteristic. */
  onNotification: ((packet: Buffer) => void) | null = null;

  private receivedBytes = Buffer.alloc(0);
  private readonly unsubscribeFromStatus: () => void;

  constructor(private readonly simulator: DeviceSimulator) {
    this.unsubscribeFromStatus = simulator.statusListeners.subscribe((status) =>
      this.sendMessage(status),
    );
    simulator.setConnected(true);
  }

  receivePacket(packet: Buffer): void {
    this.receivedBytes = Buffer.concat([this.receivedBytes, packet]);
    while (this.receivedBytes.includes('\n')) {
      const endIndex = this.receivedBytes.indexOf('\n');
      const frame = this.receivedBytes.subarray(0, endIndex).toString();
      this.receivedBytes = this.receivedBytes.subarray(endIndex + 1);
      this.handleFrame(frame);
    }
  }

  /** Notifies `data` as it is, fragmented to the MTU. */
  sendBytes(data: string | Buffer): void {
    const bytes = Buffer.from(data);
    const packetSize = this.getPacketSize();
    for (let offset = 0; offset < bytes.length; offset += packetSize) {
      this.onNotification?.(bytes.subarray(offset, offset + packetSize));
    }
  }

  getPacketSize(): number {
    return this.mtu - 3;
  }

  close(): void {
    this.onNotification = null;
    this.unsubscribeFromStatus();
    this.simulator.setConnected(false);
  }

  private handleFrame(frame: string): void {
    const parsedFrame = parseRequestFrame(frame);
    if (!parsedFrame) return;
    const { id, ...request } = parsedFrame;
    const reply = this.simulator.handleRequest(request);
    if (!reply) return;
    const delayMs = this.simulator.getReplyDelayMs(reply);
    if (delayMs === 0) this.sendMessage({ id, ...reply });
    else setTimeout(() => this.sendMessage({ id, ...reply }), delayMs);
  }

  private sendMessage(message: object): void {
    this.sendBytes(`${JSON.stringify(message)}\n`);
  }
}

function parseRequestFrame(frame: string): (SimulatorRequest & { id: number }) | null {
  try {
    return JSON.parse(frame) as SimulatorRequest & { id: number };
  } catch {
    return null;
  }
}
