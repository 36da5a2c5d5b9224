import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

export type App = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface Caller {
  id: string;
  displayName: string;
  authSessionId: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on routes that require a user token. */
    caller: Caller;
    /** Set on routes that require a device token. */
    deviceId: string;
    deviceTokenHash: string;
  }

  interface FastifyContextConfig {
    /** The handler compares `deviceTokenHash` in its own transaction, so a cached token may pass. */
    rechecksDeviceToken?: boolean;
  }
}
