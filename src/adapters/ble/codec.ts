// The byte format, which docs/device-protocol.md describes: one UTF-8 JSON object per line.

import { z } from 'zod';

import type { LogPage } from '../../ports/DeviceLink';
import {
  type DeviceCommand,
  deviceStatusSchema,
  loggedSessionSchema,
  loggedSleepNightSchema,
} from '../../schemas/deviceProtocol';

const NEWLINE_BYTE = 0x0a;
const MAX_FRAME_BYTES = 8192;
/** Ends a partial frame as invalid JSON. A newline alone could complete it as a valid command. */
const FRAME_CANCELLATION = '!\n';

const logPageSchema = z
  .object({
    sessions: z.array(loggedSessionSchema.nullable().catch(null)),
    sleepNights: z.array(loggedSleepNightSchema.nullable().catch(null)),
    nextCursor: z.string(),
    remainingCount: z.int().min(0),
  })
  .transform((page): LogPage => ({
    ...page,
    sessions: page.sessions.filter((entry) => entry !== null),
    sleepNights: page.sleepNights.filter((entry) => entry !== null),
    invalidCount: [...page.sessions, ...page.sleepNights].filter((entry) => !entry).length,
  }));

const replySchema = z.object({
  id: z.int(),
  ok: z.boolean(),
  code: z.string().max(64),
  page: logPageSchema.optional(),
});

const messageSchema = z.union([replySchema, deviceStatusSchema]);

export type DeviceRequest =
  DeviceCommand | { name: 'getStatus' } | { name: 'readLog'; cursor: string | null };
export type DeviceReply = z.infer<typeof replySchema>;
type DeviceMessage = z.infer<typeof messageSchema>;

export function encodeRequest(
  id: number,
  request: DeviceRequest,
  { hasPartialFrame }: { hasPartialFrame: boolean },
): Uint8Array {
  const prefix = hasPartialFrame ? FRAME_CANCELLATION : '';
  return new TextEncoder().encode(`${prefix}${JSON.stringify({ id, ...request })}\n`);
}

/** Decodes a Device Information string, which firmware may pad with NUL bytes or spaces. */
export function decodeInformationString(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes.filter((byte) => byte !== 0)).trim();
}

/** Reassembles one connection's notifications. It drops malformed and oversized frames. */
export class MessageDecoder {
  /** Null from the byte that exceeds `MAX_FRAME_BYTES` until the next newline. */
  private frameBytes: number[] | null = [];

  decodePacket(packet: Uint8Array): DeviceMessage[] {
    const messages: DeviceMessage[] = [];
    for (const byte of packet) {
      if (byte === NEWLINE_BYTE) {
        const message = this.frameBytes && parseFrame(Uint8Array.from(this.frameBytes));
        if (message) messages.push(message);
        this.frameBytes = [];
      } else if (this.frameBytes?.length === MAX_FRAME_BYTES) {
        this.frameBytes = null;
      } else {
        this.frameBytes?.push(byte);
      }
    }
    return messages;
  }
}

function parseFrame(frame: Uint8Array): DeviceMessage | null {
  try {
    return messageSchema.parse(JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(frame)));
  } catch {
    return null;
  }
}
