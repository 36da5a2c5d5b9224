import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { openDatabase } from '@swathline/server/db/database';
import { describeError } from '@swathline/server/db/errors';
import { readSettings } from '@swathline/server/settings';
import { z } from 'zod';
import { DEMO_PIN, OPERATOR, SUPERVISOR, UNCLAIMED_SERIAL } from './demo';
import { seedDatabase } from './seed/seed';
import { DEV_DATABASE_URL, ensureDatabase } from './server/databases';
import { buildDevServer } from './server/devServer';
import { startMailCatcher } from './server/mailCatcher';
import { buildSimulator } from './simulator/simulator';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './tools/expoCli';

const isPhone = parseArgs({ options: { phone: { type: 'boolean' } } }).values.phone;
const { HOST, PORT, SIMULATOR_PORT, APP_PORT } = readSettings(
  z.object({
    HOST: isPhone
      ? z.string("Set it to this computer's address on the phone's network")
      : z.string().optional(),
    PORT: z.coerce.number().default(3000),
    SIMULATOR_PORT: z.coerce.number().default(3001),
    APP_PORT: z.coerce.number().default(8081),
  }),
);
const host = isPhone && HOST ? HOST : '127.0.0.1';
const appOrigins = [`http://localhost:${APP_PORT}`, `http://127.0.0.1:${APP_PORT}`];

/** Metro is the only child process. When either it or this process ends, so does the other. */
function startMetro(serverUrl: string, simulatorUrl: string): void {
  const targetOptions = isPhone
    ? ['--dev-client', '--scheme', 'swathline', '--lan']
    : ['--localhost'];
  const metro = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--port', String(APP_PORT), ...targetOptions],
    {
      cwd: fileURLToPath(new URL(isPhone ? 'phone' : '.', import.meta.url)),
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_SERVER_URL: serverUrl,
        EXPO_PUBLIC_SIMULATOR_URL: simulatorUrl,
        ...(isPhone && { REACT_NATIVE_PACKAGER_HOSTNAME: host }),
      },
    },
  );
  metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => metro.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));
}

async function startDevelopment(): Promise<void> {
  await ensureDatabase(DEV_DATABASE_URL);
  const database = openDatabase(DEV_DATABASE_URL);
  await seedDatabase(database);

  const mailCatcher = await startMailCatcher();
  mailCatcher.subscribe(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`));
  const server = await buildDevServer(database, mailCatcher.smtpUrl, appOrigins);
  const serverUrl = await server.listen({ host, port: PORT });
  const simulator = await buildSimulator(serverUrl, appOrigins, database, mailCatcher);
  const simulatorUrl = await simulator.listen({ host, port: SIMULATOR_PORT });
  startMetro(serverUrl, simulatorUrl);

  console.log(`
  App        ${isPhone ? `http://${host}:${APP_PORT} (open it from the development build)` : appOrigins[0]}
  Simulator  ${simulatorUrl}
  Server     ${serverUrl}
  Mail       ${mailCatcher.smtpUrl} (shown here and in the app)

  Sign in as ${OPERATOR.email} or ${SUPERVISOR.email}.
  The unclaimed robot is ${UNCLAIMED_SERIAL}, with PIN ${DEMO_PIN}. Ctrl-C stops everything.
`);
}

await startDevelopment().catch((error: unknown) => {
  console.error(describeError(error));
  process.exit(1);
});
