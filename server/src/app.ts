import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { MAX_BODY_BYTES } from '@swathline/domain/limits';
import { MINUTE_MS } from '@swathline/domain/time';
import fastify, { type FastifyServerOptions, LogController, type LogLevel } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { ServerContext, ServerDependencies } from './context';
import { migrateDatabase } from './db/database';
import { handleError, handleNotFound } from './http/errorHandler';
import type { App } from './http/types';
import { openMailQueue } from './mail/mailQueue';
import { registerRoutes } from './routes';
import { startBackgroundTasks } from './tasks/backgroundTasks';

const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;
const MAX_STREAM_MESSAGE_BYTES = 1024;

interface ServerOptions extends ServerDependencies {
  logLevel: LogLevel;
  trustProxy?: FastifyServerOptions['trustProxy'];
  /** Adds plugins and hooks that must precede the routes. */
  registerPlugins?: (app: App) => Promise<void>;
}

/** Applies migrations and builds the server. The caller listens, and owns `database`. */
export async function buildServer({
  logLevel,
  trustProxy,
  registerPlugins,
  ...dependencies
}: ServerOptions): Promise<{ app: App; context: ServerContext }> {
  const app = fastify({
    logger: { level: logLevel },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);

  await registerPlugins?.(app);

  await app.register(websocket, { options: { maxPayload: MAX_STREAM_MESSAGE_BYTES } });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Swathline', version: '1.0.0' },
      components: {
        securitySchemes: {
          userToken: { type: 'http', scheme: 'bearer' },
          deviceToken: { type: 'http', scheme: 'bearer' },
        },
      },
    },
  });

  await migrateDatabase(dependencies.database);
  const mailQueue = await openMailQueue(dependencies.database, app.log);
  const context: ServerContext = { ...dependencies, mailQueue, log: app.log };
  registerRoutes(app, context);

  const stopBackgroundTasks = startBackgroundTasks(context);
  app.addHook('onClose', async () => {
    await stopBackgroundTasks();
    await mailQueue.close();
  });
  return { app, context };
}
