import { concatBytes } from '@noble/hashes/utils.js';
import crc32 from 'crc-32';

/** The payload of a notification at the default ATT MTU of 23. */
export const MIN_FRAME_BYTES = 20;
export const MAX_FRAME_BYTES = 512;
const MAX_MESSAGE_BYTES = 1024 * 1024;
const CHECKSUM_BYTES = 4;

const FIRST_FRAME_FLAG = 0x80;
const LAST_FRAME_FLAG = 0x40;
const SEQUENCE_MASK = 0x3f;

function computeChecksum(payload: Uint8Array): Uint8Array {
  const checksum = new Uint8Array(CHECKSUM_BYTES);
  new DataView(checksum.buffer).setInt32(0, crc32.buf(payload), true);
  return checksum;
}

/** Appends a CRC-32 to `payload` and splits it into frames with a one-byte header. */
export function encodeFrames(payload: Uint8Array, maxFrameBytes: number): Uint8Array[] {
  if (maxFrameBytes < MIN_FRAME_BYTES || maxFrameBytes > MAX_FRAME_BYTES) {
    throw new RangeError(
      `maxFrameBytes ${maxFrameBytes} is outside ${MIN_FRAME_BYTES} to ${MAX_FRAME_BYTES}`,
    );
  }
  const message = concatBytes(payload, computeChecksum(payload));
  const fragmentBytes = maxFrameBytes - 1;
  const frameCount = Math.ceil(message.length / fragmentBytes);
  return Array.from({ length: frameCount }, (_, index) => {
    const flags =
      (index === 0 ? FIRST_FRAME_FLAG : 0) | (index === frameCount - 1 ? LAST_FRAME_FLAG : 0);
    const fragment = message.subarray(index * fragmentBytes, (index + 1) * fragmentBytes);
    return concatBytes(Uint8Array.of(flags | (index & SEQUENCE_MASK)), fragment);
  });
}

/** Reassembles payloads. After an error, it recovers at the next first frame. */
export class FrameDecoder {
  private messageBytes: number[] = [];
  private expectedSequence: number | null = null;

  /** Returns the payload that `frame` completes, or null. Throws for a corrupt or missing frame. */
  decodeFrame(frame: Uint8Array): Uint8Array | null {
    if (frame.length < 2 || frame.length > MAX_FRAME_BYTES) {
      throw new Error(
        `frame length ${frame.length} is outside 2 to MAX_FRAME_BYTES (${MAX_FRAME_BYTES})`,
      );
    }
    const header = frame[0];
    if (header & FIRST_FRAME_FLAG) {
      this.messageBytes = [];
      this.expectedSequence = 0;
    }
    const sequence = header & SEQUENCE_MASK;
    if (sequence !== this.expectedSequence) {
      throw new Error(
        `frame sequence ${sequence} arrived, expected ${this.expectedSequence ?? 'a first frame'}`,
      );
    }
    if (this.messageBytes.length + frame.length > MAX_MESSAGE_BYTES) {
      throw new Error(`message length exceeds MAX_MESSAGE_BYTES (${MAX_MESSAGE_BYTES})`);
    }
    this.messageBytes.push(...frame.subarray(1));
    this.expectedSequence = (sequence + 1) & SEQUENCE_MASK;
    return header & LAST_FRAME_FLAG ? this.completeMessage() : null;
  }

  private completeMessage(): Uint8Array {
    this.expectedSequence = null;
    const checksum = this.messageBytes.splice(-CHECKSUM_BYTES);
    const payload = Uint8Array.from(this.messageBytes);
    if (computeChecksum(payload).some((byte, index) => byte !== checksum[index])) {
      throw new Error(`message checksum does not match its ${payload.length} payload bytes`);
    }
    return payload;
  }
}
