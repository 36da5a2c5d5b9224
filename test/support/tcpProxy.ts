import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Forwards a loopback port to the host and port of `targetUrl`, and can cut its connections. */
export async function startTcpProxy(targetUrl, defaultPort) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || defaultPort) };
  const sockets = new Set();
  let isOnline = true;

  const server = createServer((client) => {
    if (!isOnline) return client.destroy();
    const upstream = connect(target);
    for (const [source, destination] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(source);
      source.setNoDelay().pipe(destination);
      source.on('error', () => {}).on('close', () => destination.destroy());
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setOnline(value) {
    isOnline = value;
    if (!isOnline) sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: targetUrl.replace(url.host, `127.0.0.1:${server.address().port}`),
    setOnline,
    stop() {
      setOnline(false);
      server.close();
    },
  };
}
