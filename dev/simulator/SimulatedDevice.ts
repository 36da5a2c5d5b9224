import { addMs, DAY_MS, SECOND_MS, systemClock } from '@swathline/domain/time';
import { grantDeviceEntitlement } from '@swathline/server/admin/devices';
import type { Database } from '@swathline/server/db/database';
import { devices, robots } from '@swathline/server/db/schema/robots';
import { selectRobots } from '@swathline/server/robots/queries';
import { and, eq, isNull } from 'drizzle-orm';
import { getPlot } from '../airfield/layout';
import { createBoundaryRoute } from '../airfield/routes';
import { type DemoDevice, getDemoCredentials } from '../demo';
import { FakeCloudModule } from '../robot/FakeCloudModule';
import { FakePeripheral } from '../robot/FakePeripheral';
import { FakeRobot } from '../robot/FakeRobot';
import { Motion } from './Motion';

const TICK_INTERVAL_MS = 100;
const TICKS_PER_SECOND = SECOND_MS / TICK_INTERVAL_MS;
/** Faster than a real robot's minute, so that mowing is visible and instructions arrive soon. */
const DEMO_REPORT_INTERVAL_S = 4;
const REAL_REPORT_INTERVAL_S = 60;

/** Runs one fake robot in real time. */
export class SimulatedDevice {
  readonly robot: FakeRobot;
  readonly peripheral: FakePeripheral;
  readonly motion: Motion;
  /** Null while unclaimed. */
  name: string | null = null;
  isReporting: boolean;
  isSubscribed = false;

  private readonly cloudModule: FakeCloudModule;
  private nextReportAtMs = 0;
  private uploadedConfiguration = '';

  constructor(
    { serial, bayIndex, activity, isInRange }: DemoDevice,
    serverUrl: string,
    private readonly database: Database,
  ) {
    this.robot = new FakeRobot(
      getDemoCredentials(serial),
      createBoundaryRoute(getPlot(bayIndex, 0), 'clean')[0],
    );
    this.peripheral = new FakePeripheral(this.robot);
    this.cloudModule = new FakeCloudModule(this.robot, serverUrl, systemClock);
    this.motion = new Motion(this.robot, bayIndex);
    this.peripheral.isInRange = isInRange;
    this.isReporting = activity !== 'offline';
    this.robot.updateReading({ batteryPct: 100 - 17 * bayIndex });
    if (activity === 'mowing') this.motion.startMowing();
    if (activity === 'charging') this.robot.updateReading({ state: 'charging', charging: true });
  }

  start(): void {
    let tickCount = 0;
    setInterval(() => {
      const isWholeSecond = tickCount++ % TICKS_PER_SECOND === 0;
      const { mappingSessionId } = this.peripheral;
      this.motion.advanceStep(mappingSessionId);
      if (mappingSessionId || isWholeSecond) this.peripheral.notifyFix();
      Promise.all([this.sendDueReport(), isWholeSecond && this.followClaim()]).catch(
        (error: unknown) =>
          console.error(`simulated robot ${this.robot.credentials.serial}: ${String(error)}`),
      );
    }, TICK_INTERVAL_MS);
  }

  scheduleImmediateReport(): void {
    this.nextReportAtMs = 0;
  }

  async setSubscribed(isSubscribed: boolean): Promise<void> {
    if (this.name)
      await grantDeviceEntitlement(
        this.database,
        this.robot.credentials.serial,
        addMs(new Date(), isSubscribed ? 365 * DAY_MS : 0),
      );
  }

  private async sendDueReport(): Promise<void> {
    const nowMs = Date.now();
    if (!this.isReporting || nowMs < this.nextReportAtMs) return;
    this.nextReportAtMs = nowMs + DEMO_REPORT_INTERVAL_S * SECOND_MS;
    await this.cloudModule.sendReport();
    const { reportIntervalS } = this.cloudModule;
    if (reportIntervalS < REAL_REPORT_INTERVAL_S)
      this.nextReportAtMs = nowMs + reportIntervalS * SECOND_MS;
  }

  /** Grants a new claim its entitlement, and uploads the configuration when it changes. */
  private async followClaim(): Promise<void> {
    const isThisDevice = and(
      eq(devices.serial, this.robot.credentials.serial),
      isNull(robots.removedAt),
    );
    const claim = (await selectRobots({ db: this.database, now: new Date() }, isThisDevice)).at(0);
    this.name = claim?.name ?? null;
    this.isSubscribed = claim?.cloudEnabled ?? false;
    if (!claim) return;
    if (!claim.entitlementExpiresAt) await this.setSubscribed(true);

    const configuration = JSON.stringify([claim.id, this.robot.getConfiguration()]);
    if (this.isReporting && configuration !== this.uploadedConfiguration) {
      await this.cloudModule.uploadConfiguration();
      this.uploadedConfiguration = configuration;
    }
  }
}
