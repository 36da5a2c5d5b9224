import { once } from 'node:events';
import { WebSocket } from 'ws';
import { getBody } from './httpClient';

export function openSocket(url, token, options) {
  return new WebSocket(url.replace(/^http/, 'ws'), {
    headers: { Authorization: `Bearer ${token}` },
    ...options,
  });
}

/** Registers a push token, opens the stream and waits until it is live. */
export async function connectStream(serverUrl, user, options) {
  await getBody(user.http.put('/push-token', { token: `push-${user.token}`, platform: 'ios' }));
  const socket = openSocket(`${serverUrl}/stream`, user.token, options);
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data)));
  await once(socket, 'message');
  socket.on('error', () => {});
  return {
    socket,
    messages,
    isClosed: () => socket.readyState === WebSocket.CLOSED,
    listAlerts: () => messages.filter(({ type }) => type === 'alert').map(({ alert }) => alert),
    /** Returns the alerts of events, after a test alert has shown that no more are on their way. */
    async drainAlerts() {
      const countTestAlerts = () => this.listAlerts().filter(({ eventId }) => !eventId).length;
      const previousCount = countTestAlerts();
      await getBody(user.http.post('/test-alert', {}));
      while (countTestAlerts() === previousCount) await once(socket, 'message');
      return this.listAlerts().filter(({ eventId }) => eventId);
    },
  };
}
