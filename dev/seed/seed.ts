import { accountEndpoints } from '@swathline/domain/endpoints/accounts';
import { robotEndpoints } from '@swathline/domain/endpoints/robots';
import { siteEndpoints } from '@swathline/domain/endpoints/sites';
import { addMs, DAY_MS, HOUR_MS } from '@swathline/domain/time';
import { createAuthSession } from '@swathline/server/accounts/users';
import { grantDeviceEntitlement, provisionDevice } from '@swathline/server/admin/devices';
import { buildServer } from '@swathline/server/app';
import { type Database, migrateDatabase } from '@swathline/server/db/database';
import { devices } from '@swathline/server/db/schema/robots';
import { sendQueuedMail } from '@swathline/server/mail/delivery';
import { MIN_HISTORY_RETENTION_MONTHS } from '@swathline/server/settings';
import { type ApiClient, createApiClient } from '@/lib/api/apiClient';
import { ManualClock } from '../../test/fakes/ManualClock';
import { getPlot, toPosition } from '../airfield/layout';
import {
  DEMO_BLE_AUTH_SECRET,
  DEMO_DEVICES,
  DEMO_PIN,
  DEMO_SITES,
  DEMO_TIME_ZONE,
  getDemoCredentials,
  OPERATOR,
  SUPERVISOR,
  UNCLAIMED_SERIAL,
} from '../demo';
import { FakeCloudModule } from '../robot/FakeCloudModule';
import { FakeRobot } from '../robot/FakeRobot';
import { type SeededRobot, seedOfflineEvent, seedWorkDay } from './history';
import { seedMap } from './maps';

const HISTORY_DAYS = 90;

interface SeedContext {
  database: Database;
  serverUrl: string;
  clock: ManualClock;
}

async function seedAccount(
  { database, serverUrl, clock }: SeedContext,
  { email, displayName }: typeof OPERATOR,
): Promise<ApiClient> {
  const { token } = await createAuthSession({ db: database, now: clock.getNow() }, email);
  const api = createApiClient({ serverUrl, token });
  await api.request(accountEndpoints.updateAccount, { body: { displayName } });
  return api;
}

async function seedFleet(
  { database, serverUrl, clock }: SeedContext,
  api: ApiClient,
): Promise<SeededRobot[]> {
  const seededRobots: SeededRobot[] = [];
  for (const demoSite of DEMO_SITES) {
    const site = await api.request(siteEndpoints.createSite, {
      body: { ...demoSite, timeZone: DEMO_TIME_ZONE },
    });
    for (const { serial, bayIndex, claim } of DEMO_DEVICES) {
      if (claim?.siteCode !== site.code) continue;
      const { id: robotId } = await api.request(robotEndpoints.claimRobot, {
        body: { serial, pin: DEMO_PIN, name: claim.name, siteId: site.id },
      });
      await grantDeviceEntitlement(database, serial, addMs(new Date(), 365 * DAY_MS));
      await api.request(robotEndpoints.addShare, {
        params: { id: robotId },
        body: { email: SUPERVISOR.email },
      });
      await seedMap(api, clock, { robotId, site, bayIndex, zoneNames: claim.zoneNames });

      const plot = getPlot(bayIndex, 0);
      const robot = new FakeRobot(
        getDemoCredentials(serial),
        toPosition([plot.u + 20, plot.v + 20]),
      );
      const cloudModule = new FakeCloudModule(robot, serverUrl, clock);
      await cloudModule.sendReport();
      await cloudModule.uploadConfiguration();
      seededRobots.push({ robotId, plot, robot, cloudModule });
    }
  }
  return seededRobots;
}

async function seedAirfield(context: SeedContext): Promise<SeededRobot[]> {
  const { database, clock } = context;
  const firstDayStartMs = Math.floor(clock.nowMs / DAY_MS) * DAY_MS;
  for (const { serial, claim } of DEMO_DEVICES) {
    if (claim) await provisionDevice(database, getDemoCredentials(serial));
  }
  const supervisorApi = await seedAccount(context, SUPERVISOR);
  const seededRobots = await seedFleet(context, await seedAccount(context, OPERATOR));

  for (let index = 1; index < HISTORY_DAYS; index++) {
    const startMs = firstDayStartMs + index * DAY_MS;
    const isWeekend = [0, 6].includes(new Date(startMs).getUTCDay());
    if (isWeekend || startMs + 9 * HOUR_MS > Date.now()) continue;
    for (const seededRobot of seededRobots)
      await seedWorkDay(seededRobot, { index, startMs }, clock, supervisorApi);
  }
  return seededRobots;
}

/** Fills an empty database through the real API, on a clock that starts 90 days ago. */
export async function seedDatabase(database: Database): Promise<void> {
  await migrateDatabase(database);
  const existingDevices = await database.select().from(devices);
  // The unclaimed device is provisioned last, so it marks a complete seed.
  if (existingDevices.some(({ serial }) => serial === UNCLAIMED_SERIAL)) return;
  if (!existingDevices.every(({ bleAuthSecret }) => bleAuthSecret === DEMO_BLE_AUTH_SECRET)) {
    throw new Error('DATABASE_URL names a database with real devices; use another for development');
  }
  if (existingDevices.length > 0)
    await database.execute('truncate users, devices, telemetry_reports cascade');

  console.log('Creating the demo airfield with 90 days of history…');
  const clock = new ManualClock(Date.now() - (HISTORY_DAYS - 1) * DAY_MS);
  const mailer = { sendMail: () => Promise.resolve() };
  const { app, context } = await buildServer({
    database,
    clock,
    mailer,
    historyRetentionMonths: MIN_HISTORY_RETENTION_MONTHS,
    logLevel: 'warn',
  });
  const seededRobots = await seedAirfield({
    database,
    clock,
    serverUrl: await app.listen({ host: '127.0.0.1', port: 0 }),
  });
  await seedOfflineEvent(context, clock, seededRobots);
  await sendQueuedMail(context);
  await app.close();
  await provisionDevice(database, getDemoCredentials(UNCLAIMED_SERIAL));
}
