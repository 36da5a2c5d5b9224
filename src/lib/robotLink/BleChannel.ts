import { encodeFrames, FrameDecoder } from '@swathline/domain/ble/frames';
import {
  type BleCommand,
  type BleResponse,
  bleResponseSchema,
  decodeMessage,
  encodeMessage,
} from '@swathline/domain/ble/messages';
import type { Fix } from '@swathline/domain/schemas/telemetry';
import { type BleConnection, BleError } from '@/adapters/bleTransport';
import { createSerialExecutor } from '../serialExecutor';

export const RESPONSE_TIMEOUT_MS = 10_000;

interface PendingRequest {
  id: number;
  settle: (outcome: { result: unknown } | BleError) => void;
}

/** Requests and responses over one connection, one request at a time. */
export class BleChannel {
  onFix: (fix: Fix) => void = () => {};

  private readonly decoder = new FrameDecoder();
  private readonly runSerially = createSerialExecutor();
  private pendingRequest: PendingRequest | null = null;
  private nextRequestId = 1;
  private isClosed = false;

  constructor(private readonly connection: BleConnection) {}

  sendCommand(command: BleCommand): Promise<unknown> {
    return this.runSerially(async () => {
      if (this.isClosed) throw new BleError('disconnected');
      const id = this.nextRequestId++;
      const response = new Promise<{ result: unknown } | BleError>(
        (settle) => (this.pendingRequest = { id, settle }),
      );
      for (const frame of encodeFrames(
        encodeMessage({ ...command, id }),
        this.connection.maxFrameBytes,
      )) {
        await this.connection.writeFrame(frame);
      }
      // Starts after the last frame, because a large map takes minutes at 20 bytes a frame.
      const timer = setTimeout(
        () => this.pendingRequest?.settle(new BleError('timeout', command.method)),
        RESPONSE_TIMEOUT_MS,
      );
      const outcome = await response;
      clearTimeout(timer);
      if (outcome instanceof BleError) throw outcome;
      return outcome.result;
    });
  }

  receiveFrame(frame: Uint8Array): void {
    const message = this.decodeResponse(frame);
    if (message?.type === 'fix') this.onFix(message.fix);
    else if (message && message.id === this.pendingRequest?.id) {
      this.pendingRequest.settle(message.type === 'error' ? new BleError(message.code) : message);
    }
  }

  close(): void {
    this.isClosed = true;
    this.pendingRequest?.settle(new BleError('disconnected'));
    this.connection.disconnect();
  }

  /** A corrupt message is dropped: the next fix replaces it, or its request times out. */
  private decodeResponse(frame: Uint8Array): BleResponse | null {
    try {
      const payload = this.decoder.decodeFrame(frame);
      return payload && decodeMessage(payload, bleResponseSchema);
    } catch {
      return null;
    }
  }
}
