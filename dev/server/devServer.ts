import cors from '@fastify/cors';
import { systemClock } from '@swathline/domain/time';
import { buildServer } from '@swathline/server/app';
import type { Database } from '@swathline/server/db/database';
import type { App } from '@swathline/server/http/types';
import { createSmtpMailer } from '@swathline/server/mail/mailer';
import { MIN_HISTORY_RETENTION_MONTHS } from '@swathline/server/settings';
import { fakePurchaseVerifier } from '../../test/fakes/fakePurchaseVerifier';

/** The real server, with the fake store's verifier and what a browser needs to reach it. */
export async function buildDevServer(
  database: Database,
  smtpUrl: string,
  appOrigins: string[],
): Promise<App> {
  const { app } = await buildServer({
    database,
    mailer: createSmtpMailer(smtpUrl, 'Swathline <alerts@swathline.example>'),
    clock: systemClock,
    historyRetentionMonths: MIN_HISTORY_RETENTION_MONTHS,
    purchaseVerifier: fakePurchaseVerifier,
    logLevel: 'warn',
    async registerPlugins(server) {
      await server.register(cors, {
        origin: appOrigins,
        methods: '*',
        exposedHeaders: 'Retry-After',
      });
      // A browser cannot set a WebSocket's headers, so it sends the token as the subprotocol.
      server.addHook('onRequest', async ({ raw: { headers } }) => {
        if (headers['sec-websocket-protocol'])
          headers.authorization = `Bearer ${headers['sec-websocket-protocol']}`;
      });
    },
  });
  return app;
}
