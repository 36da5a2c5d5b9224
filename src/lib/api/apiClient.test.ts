import { once } from 'node:events';
import { createServer } from 'node:http';
import { robotEndpoints } from '@swathline/domain/endpoints/robots';
import { expect, onTestFinished, test } from 'vitest';
import { createApiClient } from './apiClient';

test.each([
  [200, '<html>Sign in to Wi-Fi</html>'],
  [200, ''],
  [403, '<html>Blocked</html>'],
])("treats a captive portal's %i %j as unreachable", async (status, body) => {
  const portal = createServer((_, response) => response.writeHead(status).end(body));
  await once(portal.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => portal.close());
  const api = createApiClient({ serverUrl: `http://127.0.0.1:${portal.address().port}` });
  await expect(api.request(robotEndpoints.listRobots, {})).rejects.toMatchObject({
    status: null,
    code: 'unreachable',
  });
});
