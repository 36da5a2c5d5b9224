import { expect, test } from 'vitest';
import { createHttpClient } from '../support/httpClient';
import { setUpServer } from '../support/setUpServer';
import { callRoute, createScenario, ROUTE_TABLE } from './routeTable';

const registeredRoutes = [];
const server = await setUpServer({
  async registerPlugins(app) {
    app.addHook(
      'onRoute',
      ({ method, url }) => method !== 'HEAD' && registeredRoutes.push(`${method} ${url}`),
    );
  },
});

test('the table lists every route', () => {
  expect(Object.keys(ROUTE_TABLE).sort()).toEqual(registeredRoutes.sort());
});

test('the OpenAPI document lists every route', async () => {
  const { paths } = (await createHttpClient(server.url).get('/openapi.json')).data;
  const documentedRoutes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  expect(documentedRoutes.sort()).toEqual(registeredRoutes.sort());
});

test.each(Object.entries(ROUTE_TABLE))(
  '%s answers each caller by role',
  async (route, [expectedStatuses, createInput]) => {
    const scenario = await createScenario(server);
    const statuses = {};
    for (const callerName of Object.keys(expectedStatuses))
      statuses[callerName] = await callRoute(
        scenario,
        route,
        callerName,
        await createInput?.(scenario),
      );
    expect(statuses).toEqual(expectedStatuses);
  },
);
