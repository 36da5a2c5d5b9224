// Runs the test server in its own process, because Fastify does not load under jest-expo.
import { startTestServer } from './testServer';

const server = await startTestServer();

process.on('message', async ({ id, method, values, nowMs }) => {
  server.clock.nowMs = nowMs;
  process.send({ id, result: await server[method](...values) });
});
process.on('disconnect', () => server.stop());
process.send({ url: server.url, nowMs: server.clock.nowMs });
