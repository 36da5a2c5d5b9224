import {
  HEARTBEAT_INTERVAL_MS,
  type ServerMessage,
  STREAM_PATH,
} from '@swathline/domain/schemas/stream';
import type { OpenStream, Unsubscribe } from '@/adapters/platform';

const HEARTBEAT_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;
const CONNECT_TIMEOUT_MS = 10_000;
const MIN_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 10_000;

type StreamEvent = ServerMessage | { type: 'connectFailed' };

/** The server's WebSocket. It reconnects after a close, and after missed heartbeats. */
export class LiveStream {
  private readonly listeners = new Set<(event: StreamEvent) => void>();
  private closeSocket: (() => void) | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isReady = false;
  private failureCount = 0;

  constructor(
    private readonly openStream: OpenStream,
    private readonly serverUrl: string,
    private readonly token: string,
  ) {}

  subscribe(listener: (event: StreamEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Replaces any current connection, which may be dead after the app was suspended. */
  connect(): void {
    this.disconnect();
    const closeSocket = this.openStream(
      this.serverUrl.replace(/^http/, 'ws') + STREAM_PATH,
      this.token,
      {
        onMessage: (text) => {
          if (closeSocket === this.closeSocket)
            this.handleMessage(JSON.parse(text) as ServerMessage);
        },
        onClose: () => {
          if (closeSocket === this.closeSocket) this.scheduleReconnect();
        },
      },
    );
    this.closeSocket = closeSocket;
    this.setTimer(() => this.scheduleReconnect(), CONNECT_TIMEOUT_MS);
  }

  disconnect(): void {
    const { closeSocket } = this;
    this.closeSocket = null;
    this.isReady = false;
    clearTimeout(this.timer);
    closeSocket?.();
  }

  private handleMessage(message: ServerMessage): void {
    this.isReady = true;
    this.failureCount = 0;
    this.setTimer(() => this.scheduleReconnect(), HEARTBEAT_TIMEOUT_MS);
    this.emitEvent(message);
  }

  private scheduleReconnect(): void {
    const wasReady = this.isReady;
    this.disconnect();
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** this.failureCount++);
    this.setTimer(() => this.connect(), delayMs * (0.5 + Math.random() / 2));
    if (!wasReady) this.emitEvent({ type: 'connectFailed' });
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private emitEvent(event: StreamEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}
