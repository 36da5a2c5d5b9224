import { MINUTE_MS } from '@swathline/domain/time';
import { buildServer } from '@swathline/server/app';
import { createSmtpMailer } from '@swathline/server/mail/mailer';
import { detectOfflineRobots } from '@swathline/server/telemetry/rules/offline';
import { fakePurchaseVerifier } from '../fakes/fakePurchaseVerifier';
import { ManualClock } from '../fakes/ManualClock';
import { startBackend } from './backend';

/** The real server on loopback, with a manual clock. */
export async function startTestServer(options = {}) {
  const clock = new ManualClock(Date.parse('2026-10-27T10:00:00Z'));
  const backend = await startBackend(clock);
  const { app, context } = await buildServer({
    database: backend.database,
    mailer: createSmtpMailer(backend.smtpUrl, 'alerts@swathline.example'),
    clock,
    historyRetentionMonths: 12,
    purchaseVerifier: fakePurchaseVerifier,
    logLevel: process.env.LOG_LEVEL ?? 'fatal',
    ...options,
  });

  return {
    ...backend,
    context,
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    /** Lets time pass with the server running. A direct `clock.advance` looks like an outage. */
    async runFor(durationMs) {
      for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= MINUTE_MS) {
        await detectOfflineRobots(context);
        clock.advance(Math.min(MINUTE_MS, remainingMs));
      }
      await detectOfflineRobots(context);
    },
    async stop() {
      await app.close();
      await backend.stop();
    },
  };
}
