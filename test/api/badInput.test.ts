import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createHttpClient } from '../support/httpClient';
import { setUpServer } from '../support/setUpServer';
import { callRoute, createScenario, ROUTE_TABLE } from './routeTable';

const server = await setUpServer();

const BAD_VALUES = [
  ...[null, true, [], {}, '', 'a\u0000b', '\ud800', 'x'.repeat(3000), -1, 0.5, 90, 2 ** 31, 1e308],
  ...[
    '0000-01-01T00:00:00Z',
    '1970-01-01T00:00:00+14:00',
    '9999-12-31T23:59:59-12:00',
    '2026-02-30T00:00:00Z',
    '2999-12-31',
    '99999999999999_1',
  ],
  ...fc.sample(fc.jsonValue({ maxDepth: 1 }), { seed: 20270108, numRuns: 5 }),
];

/** The path of every value, following only the first three items of arrays. */
function listPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  const entries = Object.entries(value).slice(0, Array.isArray(value) ? 3 : undefined);
  return entries.flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

function replaceAtPath(value, [key, ...remainingKeys], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(value), {
    [key]: replaceAtPath(value[key], remainingKeys, replacement),
  });
}

test.each(Object.entries(ROUTE_TABLE).filter(([, [, createInput]]) => createInput))(
  '%s never fails on a bad value',
  async (route, [, createInput]) => {
    const scenario = await createScenario(server);
    const callerName = route.includes('/device/') ? 'device' : 'owner';
    const failures = [];
    for (const path of listPaths(await createInput(scenario))) {
      for (const value of BAD_VALUES) {
        const status = await callRoute(
          scenario,
          route,
          callerName,
          replaceAtPath(await createInput(scenario), path, value),
        );
        if (status >= 500) failures.push({ path, value, status });
      }
    }
    expect(failures).toEqual([]);
  },
);

test('every route with an id refuses a malformed one', async () => {
  const scenario = await createScenario(server);
  const ids = Object.fromEntries(Object.keys(scenario.ids).map((name) => [name, 'a%00b']));
  for (const route of Object.keys(ROUTE_TABLE).filter((key) => key.includes(':'))) {
    expect(await callRoute({ ...scenario, ids }, route, 'owner', {}), route).toBe(400);
  }
});

test('malformed JSON gets an error with a code and a message', async () => {
  const response = await createHttpClient(server.url).post('/auth/code', Buffer.from('{"email"'), {
    headers: { 'Content-Type': 'application/json' },
  });
  expect(response).toMatchObject({
    status: 400,
    data: { code: 'invalidRequest', message: expect.stringContaining('JSON') },
  });
});
