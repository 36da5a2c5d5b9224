import { randomUUID } from 'node:crypto';
import { deviceEndpoints } from '@swathline/domain/endpoints/device';
import type { WorkSessionInput } from '@swathline/domain/schemas/history';
import type { Clock } from '@swathline/domain/time';
import { type ApiClient, createApiClient } from '@/lib/api/apiClient';
import type { FakeRobot } from './FakeRobot';

/** The robot's side of the `/device` calls. */
export class FakeCloudModule {
  /** As the server last asked. */
  reportIntervalS = 60;

  private readonly api: ApiClient;

  constructor(
    private readonly robot: FakeRobot,
    serverUrl: string,
    private readonly clock: Clock,
  ) {
    this.api = createApiClient({ serverUrl, token: robot.credentials.deviceToken });
  }

  /** Sends the current reading, and follows the server's instructions. */
  async sendReport(): Promise<void> {
    const { robot, api } = this;
    const { params, mapVersion, claimVersion } = robot;
    const sentAt = this.clock.getNow().toISOString();
    const reports = [{ ...robot.getReading(), id: randomUUID(), at: sentAt }];
    const instructions = await api.request(deviceEndpoints.sendTelemetry, {
      body: { sentAt, reports, params, mapVersion, claimVersion },
    });

    this.reportIntervalS = instructions.reportIntervalS;
    robot.adoptClaimVersion(instructions.claimVersion);
    robot.isTheftMode = instructions.theftMode;
    if (instructions.pendingParams) robot.applyParams(instructions.pendingParams);
    if (instructions.mapVersion !== robot.mapVersion) {
      const map = await api.request(deviceEndpoints.getMap, {});
      robot.applyMapChanges(map);
      robot.mapVersion = map.mapVersion;
    }
  }

  async uploadConfiguration(): Promise<void> {
    await this.api.request(deviceEndpoints.uploadConfiguration, {
      body: this.robot.getConfiguration(),
    });
  }

  async uploadWorkSession(body: WorkSessionInput): Promise<void> {
    await this.api.request(deviceEndpoints.uploadWorkSession, { body });
  }
}
