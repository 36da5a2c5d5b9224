import { daySchema, timestampSchema } from '@swathline/domain/schemas/primitives';
import { serialSchema } from '@swathline/domain/schemas/robots';
import { InvalidArgumentError, Option, program } from 'commander';
import { z } from 'zod';
import { verifyAuditLog } from '../audit/verify';
import { type Database, migrateDatabase, openDatabase } from '../db/database';
import { describeError } from '../db/errors';
import { databaseSettingsSchema, readSettings } from '../settings';
import {
  generateDeviceCredentials,
  grantDeviceEntitlement,
  provisionDevice,
  replaceDeviceToken,
} from './devices';

function createRequiredOption(
  flags: string,
  description: string,
  schema: z.ZodType<string>,
): Option {
  return new Option(flags, description).makeOptionMandatory().argParser((text) => {
    const result = schema.safeParse(text);
    if (!result.success) throw new InvalidArgumentError(result.error.issues[0].message);
    return result.data;
  });
}

/** Prints the result of `run` as one JSON line, or its error with exit code 1. */
async function runCommand(run: (database: Database) => Promise<object>): Promise<void> {
  const database = openDatabase(readSettings(databaseSettingsSchema).DATABASE_URL);
  try {
    await migrateDatabase(database);
    console.log(JSON.stringify(await run(database)));
  } catch (error) {
    console.error(describeError(error));
    process.exitCode = 1;
  } finally {
    await database.$client.end();
  }
}

const serialOption = createRequiredOption(
  '--serial <serial>',
  "the device's serial number",
  serialSchema,
);
const expiresOption = createRequiredOption(
  '--expires <date>',
  'a day (00:00 UTC) or an ISO 8601 time',
  z.union([daySchema, timestampSchema], 'Use the form 2030-01-01'),
);

program.name('npm run admin --');

program
  .command('provision-device')
  .description('register a device and print its credentials, which are shown only once')
  .addOption(serialOption)
  .action(({ serial }: { serial: string }) =>
    runCommand(async (database) => {
      const credentials = generateDeviceCredentials(serial);
      await provisionDevice(database, credentials);
      return credentials;
    }),
  );

program
  .command('replace-device-token')
  .description('revoke the device token and print a new one')
  .addOption(serialOption)
  .action(({ serial }: { serial: string }) =>
    runCommand(async (database) => ({
      serial,
      deviceToken: await replaceDeviceToken(database, serial),
    })),
  );

program
  .command('grant-entitlement')
  .description("set the expiry of cloud monitoring for the device's current robot")
  .addOption(serialOption)
  .addOption(expiresOption)
  .action(({ serial, expires }: { serial: string; expires: string }) =>
    runCommand(async (database) => {
      const expiresAt = new Date(expires);
      await grantDeviceEntitlement(database, serial, expiresAt);
      return { serial, expiresAt };
    }),
  );

program
  .command('verify-audit-log')
  .description('recompute every hash and digest, and name the first record that differs')
  .action(() =>
    runCommand(async (database) => {
      const difference = await verifyAuditLog(database);
      if (difference) throw new Error(difference);
      return { verified: true };
    }),
  );

await program.parseAsync();
