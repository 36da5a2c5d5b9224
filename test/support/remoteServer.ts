import { fork } from 'node:child_process';
import { once } from 'node:events';
import { ManualClock } from '../fakes/ManualClock';

/** Starts a test server process for the calling Jest file. Both sides share one manual time. */
export function setUpRemoteServer() {
  const clock = new ManualClock(0);
  const resolvers = [];
  let child;

  function callServer(method, ...values) {
    return new Promise((resolve) =>
      child.send({ id: resolvers.push(resolve) - 1, method, values, nowMs: clock.nowMs }),
    );
  }

  const server = {
    clock,
    createAuthSession: (email) => callServer('createAuthSession', email),
    provisionDevice: () => callServer('provisionDevice'),
    grantEntitlement: (serial, expiresAtMs) => callServer('grantEntitlement', serial, expiresAtMs),
    listMail: (email) => callServer('listMail', email),
    runSql: (text, values) => callServer('runSql', text, values),
    async runFor(durationMs) {
      await callServer('runFor', durationMs);
      clock.advance(durationMs);
    },
  };

  beforeAll(async () => {
    child = fork('test/support/testServerMain.ts', { execArgv: ['--import', 'tsx'] });
    const [{ url, nowMs }] = await once(child, 'message');
    child.on('message', ({ id, result }) => resolvers[id](result));
    server.url = url;
    clock.nowMs = nowMs;
  });
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });
  return server;
}
