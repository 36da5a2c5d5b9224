import { systemClock } from '@swathline/domain/time';
import { buildServer } from './app';
import { openDatabase } from './db/database';
import { createSmtpMailer } from './mail/mailer';
import { readSettings, serverSettingsSchema } from './settings';

const settings = readSettings(serverSettingsSchema);
const database = openDatabase(settings.DATABASE_URL);
const { app } = await buildServer({
  database,
  mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  clock: systemClock,
  historyRetentionMonths: settings.HISTORY_RETENTION_MONTHS,
  trustProxy: settings.TRUST_PROXY,
  logLevel: 'info',
});

async function stopServer(): Promise<void> {
  await app.close();
  await database.$client.end();
}

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void stopServer());
await app.listen({ host: settings.HOST, port: settings.PORT });
