import { HEARTBEAT_INTERVAL_MS, STREAM_PATH } from '@swathline/domain/schemas/stream';
import { SECOND_MS } from '@swathline/domain/time';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import type { App } from '../http/types';
import { startPeriodicTask } from '../tasks/periodicTask';
import { ChangeListener } from './ChangeListener';
import { StreamClient } from './StreamClient';
import { StreamHub } from './StreamHub';

/** Status updates are grouped over this interval. Alerts are sent at once. */
const LIVE_UPDATE_INTERVAL_MS = 100;

export async function registerStreamRoutes(app: App, context: ServerContext): Promise<void> {
  const hub = new StreamHub(context);
  const listener = new ChangeListener(
    context.database,
    (change) => hub.handleChange(change),
    () => hub.disconnectClients(),
  );
  await listener.ensureListening();

  const stopListening = startPeriodicTask(context.log, {
    name: 'ensureListening',
    intervalMs: SECOND_MS,
    run: () => listener.ensureListening(),
  });
  const stopUpdates = startPeriodicTask(context.log, {
    name: 'sendChangedRobots',
    intervalMs: LIVE_UPDATE_INTERVAL_MS,
    run: () => hub.sendChangedRobots(),
  });
  const heartbeatTimer = setInterval(
    () => hub.clients.forEach((client) => client.sendHeartbeat()),
    HEARTBEAT_INTERVAL_MS,
  );

  app.addHook('preClose', async () => {
    clearInterval(heartbeatTimer);
    await Promise.all([stopListening(), stopUpdates()]);
    await listener.close();
  });

  app.route({
    method: 'GET',
    url: STREAM_PATH,
    schema: { summary: 'Open a WebSocket for live status and alerts' },
    handler: () => {
      throw new HttpError(426, 'upgradeRequired', `${STREAM_PATH} requires a WebSocket upgrade`);
    },
    wsHandler: (socket, { caller }) => {
      if (!listener.isListening) return socket.terminate();
      const client = new StreamClient(context, socket, caller);
      hub.clients.add(client);
      socket.on('close', () => hub.clients.delete(client));
      client.sendMessage({ type: 'ready' });
      client.sendQueuedAlerts();
    },
  });
}
