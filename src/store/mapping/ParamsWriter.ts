import { mappingEndpoints } from '@swathline/domain/endpoints/mapping';
import { hasSameValues } from '@swathline/domain/mapping/params';
import type { MapParams, ParamsWrite } from '@swathline/domain/schemas/params';
import type { Robot } from '@swathline/domain/schemas/robots';
import { BleError } from '@/adapters/bleTransport';
import { ApiError } from '@/lib/api/apiClient';
import { getCachedRobot, updateCachedRobot } from '@/lib/api/queries';
import type { BluetoothConnection } from '../bluetooth/BluetoothConnection';
import type { UserContext } from '../userContext';
import type { QueuedParamsWrite, WriteQueue } from '../WriteQueue';
import { isParamsWriteFor } from './paramsView';

/** Saves map parameters over Bluetooth when the robot is connected, and otherwise through the cloud. */
export class ParamsWriter {
  constructor(
    private readonly context: UserContext,
    private readonly bluetooth: BluetoothConnection,
    private readonly writeQueue: WriteQueue,
  ) {}

  /** `body.version` is the version that the user saw. */
  async saveParams(robot: Robot, body: ParamsWrite): Promise<void> {
    await this.removeRefusedWrites(robot.id);
    if (!this.bluetooth.getConnected(robot.id)) {
      if (robot.cloudEnabled) return this.enqueueWrite(robot.id, body);
      throw new ApiError(
        403,
        'subscriptionNeeded',
        'Subscription needed. Without one, save within Bluetooth range.',
      );
    }
    try {
      await this.writeOverBluetooth(robot.id, body);
    } catch (error) {
      if (!(error instanceof BleError) || !robot.cloudEnabled) throw error;
      await this.enqueueWrite(robot.id, body);
    }
  }

  /** Accepts the robot's values after a conflict or a failed change. */
  async dismissFailure({ id, params }: Robot): Promise<void> {
    if (params.conflict)
      this.cacheParams(
        await this.context.api.request(mappingEndpoints.dismissParamsConflict, { params: { id } }),
      );
    await this.removeRefusedWrites(id);
    this.bluetooth.updateConnected(id, { acceptedParams: this.bluetooth.getConnected(id)?.params });
  }

  async uploadParams({ robotId, body }: QueuedParamsWrite): Promise<void> {
    const { api } = this.context;
    const params = { id: robotId };
    // A change that builds on a refused one could match the robot's version by chance.
    const earlierRefusal = this.writeQueue.store
      .getState()
      .find((write) => isParamsWriteFor(robotId, write) && write.refusal)?.refusal;
    if (earlierRefusal && body.appliedVersion === undefined)
      throw new ApiError(409, earlierRefusal.code, earlierRefusal.message);

    try {
      this.cacheParams(await api.request(mappingEndpoints.writeParams, { params, body }));
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== 'versionConflict') throw error;
      const stored = await api.request(mappingEndpoints.getParams, { params });
      this.cacheParams(stored);
      const isOwnEarlierAttempt =
        stored.version === body.version + 1 && hasSameValues(stored, body);
      if (!isOwnEarlierAttempt) throw error;
    }
  }

  private async writeOverBluetooth(robotId: string, body: ParamsWrite): Promise<void> {
    const appliedVersion = body.version + 1;
    const stored = await this.bluetooth.writeParams(robotId, { ...body, version: appliedVersion });
    await this.writeQueue.removeWrites(
      (write) => isParamsWriteFor(robotId, write) && write.body.appliedVersion === undefined,
    );
    if (stored.version === appliedVersion && hasSameValues(stored, body)) {
      await this.enqueueWrite(robotId, { ...body, appliedVersion });
    } else {
      await this.enqueueWrite(robotId, body, {
        code: 'versionConflict',
        message: 'The robot has newer parameters',
      });
    }
    this.bluetooth.updateConnected(robotId, { params: stored, acceptedParams: undefined });
  }

  private enqueueWrite(
    robotId: string,
    body: ParamsWrite,
    refusal?: QueuedParamsWrite['refusal'],
  ): Promise<void> {
    return this.writeQueue.enqueueWrite({
      kind: 'params',
      id: this.context.adapters.createId(),
      robotId,
      body,
      refusal,
    });
  }

  private removeRefusedWrites(robotId: string): Promise<void> {
    return this.writeQueue.removeWrites(
      (write) => isParamsWriteFor(robotId, write) && write.refusal !== undefined,
    );
  }

  private cacheParams(params: MapParams): void {
    const robot = getCachedRobot(this.context.queryClient, params.robotId);
    if (robot) updateCachedRobot(this.context.queryClient, { ...robot, params });
  }
}
