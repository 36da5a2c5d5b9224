import type { WebSocket } from '@fastify/websocket';
import type { ServerMessage } from '@swathline/domain/schemas/stream';
import { listQueuedAlerts } from '../alerts/pushQueue';
import type { ServerContext } from '../context';
import { unwrapQueryError } from '../db/errors';
import type { Caller } from '../http/types';

const MAX_BUFFERED_BYTES = 1024 * 1024;

/** One app's WebSocket. Any failure drops it: the app reconnects and catches up. */
export class StreamClient {
  private sentAlertIds = new Set<string>();
  private awaitsPong = false;
  /** Reads of the queue run in order, so that an older result cannot repeat an alert. */
  private previousRead = Promise.resolve();

  constructor(
    private readonly context: ServerContext,
    private readonly socket: WebSocket,
    readonly caller: Caller,
  ) {
    socket.on('pong', () => (this.awaitsPong = false));
  }

  sendMessage(message: ServerMessage): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.disconnect();
    else this.socket.send(JSON.stringify(message));
  }

  sendQueuedAlerts(): void {
    this.previousRead = this.previousRead
      .then(async () => {
        const alerts = await listQueuedAlerts(this.context.database, this.caller);
        for (const alert of alerts) {
          if (!this.sentAlertIds.has(alert.id)) this.sendMessage({ type: 'alert', alert });
        }
        this.sentAlertIds = new Set(alerts.map(({ id }) => id));
      })
      .catch((error: unknown) => {
        this.context.log.error({ err: unwrapQueryError(error) }, 'reading the push queue failed');
        this.disconnect();
      });
  }

  /** Sends a ping for the server's own check, and a message because apps cannot observe pings. */
  sendHeartbeat(): void {
    if (this.awaitsPong) return this.disconnect();
    this.awaitsPong = true;
    this.socket.ping();
    this.sendMessage({ type: 'heartbeat' });
  }

  disconnect(): void {
    this.socket.terminate();
  }
}
