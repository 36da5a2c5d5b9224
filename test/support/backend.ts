import { randomBytes } from 'node:crypto';
import { createAuthSession } from '@swathline/server/accounts/users';
import {
  generateDeviceCredentials,
  grantDeviceEntitlement,
  provisionDevice,
} from '@swathline/server/admin/devices';
import { openDatabase } from '@swathline/server/db/database';
import { createTemporaryDatabase, dropDatabase } from '../../dev/server/databases';
import { startMailCatcher } from '../../dev/server/mailCatcher';

/** A new database and an SMTP server, with what an administrator does outside the API. */
export async function startBackend(clock) {
  const databaseUrl = await createTemporaryDatabase();
  const database = openDatabase(databaseUrl);
  const mails = [];
  let mailCatcher;

  async function startSmtp() {
    mailCatcher = await startMailCatcher(mailCatcher?.port);
    mailCatcher.subscribe((mail) => mails.push(mail));
  }
  await startSmtp();

  return {
    clock,
    database,
    databaseUrl,
    smtpUrl: mailCatcher.smtpUrl,
    startSmtp,
    stopSmtp: () => mailCatcher.close(),
    listMail: async (email) => mails.filter(({ to }) => to === email),
    runSql: async (text, values) => (await database.$client.query(text, values)).rows,
    createAuthSession: (email) => createAuthSession({ db: database, now: clock.getNow() }, email),
    grantEntitlement: (serial, expiresAtMs) =>
      grantDeviceEntitlement(database, serial, new Date(expiresAtMs)),
    async provisionDevice() {
      const credentials = generateDeviceCredentials(
        `SW-${randomBytes(4).toString('hex').toUpperCase()}`,
      );
      await provisionDevice(database, credentials);
      return credentials;
    },
    async stop() {
      await Promise.all([database.$client.end(), mailCatcher.close()]);
      await dropDatabase(databaseUrl);
    },
  };
}
