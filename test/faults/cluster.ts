import { systemClock } from '@swathline/domain/time';
import { onTestFinished } from 'vitest';
import { startBackend } from '../support/backend';
import { createHttpClient } from '../support/httpClient';
import { startServerProcess } from '../support/serverProcess';
import { TestRobot } from '../support/TestRobot';

/** An empty database on which the calling test starts production server processes. */
export async function startCluster() {
  const backend = await startBackend(systemClock);
  onTestFinished(() => backend.stop());
  return {
    ...backend,
    async startProcess(overrides) {
      const serverProcess = await startServerProcess({ ...backend, ...overrides });
      onTestFinished(() => serverProcess.stop('SIGKILL'));
      return { ...backend, ...serverProcess };
    },
  };
}

/** The same robot and owner, reached through another process. */
export function routeThrough(server, robot) {
  return new TestRobot(server, {
    ...robot,
    owner: { ...robot.owner, http: createHttpClient(server.url, robot.owner.token) },
  });
}
