import { errorSchema } from '@swathline/domain/schemas/primitives';
import { HOUR_MS } from '@swathline/domain/time';
import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../context';
import { authSessions, users } from '../db/schema/accounts';
import { devices } from '../db/schema/robots';
import { createBatcher } from '../http/batching';
import { createDeviceTokenError, HttpError } from '../http/errors';
import type { App } from '../http/types';
import { computeSha256 } from './secrets';

const MAX_CACHED_DEVICE_TOKENS = 50_000;

function hashBearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new HttpError(401, 'unauthorized', 'A bearer token is required');
  return computeSha256(token);
}

function documentSecurity(scope: App, schemeName: string): void {
  scope.addHook('onRoute', (route) => {
    const response = { ...(route.schema?.response ?? {}), '4xx': errorSchema };
    route.schema = { ...route.schema, security: [{ [schemeName]: [] }], response };
  });
}

/** Authenticates every route of `scope` before its body is read. */
export function requireUserToken(scope: App, { database }: ServerContext): void {
  documentSecurity(scope, 'userToken');
  scope.decorateRequest('caller');
  scope.addHook('onRequest', async (request) => {
    const [caller] = await database
      .select({ id: users.id, displayName: users.displayName, authSessionId: authSessions.id })
      .from(authSessions)
      .innerJoin(users, eq(users.id, authSessions.userId))
      .where(eq(authSessions.tokenHash, hashBearerToken(request)));
    if (!caller) throw new HttpError(401, 'unauthorized', 'Sign in again');
    request.caller = caller;
  });
}

/** Authenticates every route of `scope` before its body is read. */
export function requireDeviceToken(scope: App, { database }: ServerContext): void {
  const knownDeviceIds = new LRUCache<string, string>({
    max: MAX_CACHED_DEVICE_TOKENS,
    ttl: HOUR_MS,
  });
  const selectDevices = database
    .select({ id: devices.id, tokenHash: devices.tokenHash })
    .from(devices)
    .where(sql`${devices.tokenHash} = any(${sql.placeholder('tokenHashes')})`)
    .prepare('select_devices_by_token');
  const findDeviceId = createBatcher(async (tokenHashes: readonly string[]) => {
    const rows = await selectDevices.execute({ tokenHashes });
    const idsByTokenHash = new Map(rows.map(({ id, tokenHash }) => [tokenHash, id]));
    return tokenHashes.map((tokenHash) => idsByTokenHash.get(tokenHash));
  });

  documentSecurity(scope, 'deviceToken');
  scope.decorateRequest('deviceId');
  scope.decorateRequest('deviceTokenHash');
  scope.addHook('onRequest', async (request) => {
    const tokenHash = hashBearerToken(request);
    const cachedId =
      request.routeOptions.config.rechecksDeviceToken && knownDeviceIds.get(tokenHash);
    const deviceId = cachedId || (await findDeviceId(tokenHash));
    if (!deviceId) throw createDeviceTokenError();
    if (!cachedId) knownDeviceIds.set(tokenHash, deviceId);
    request.deviceId = deviceId;
    request.deviceTokenHash = tokenHash;
  });
}
