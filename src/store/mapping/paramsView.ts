import {
  applyBluetoothWrite,
  pickVersionedParams,
  reconcileParams,
} from '@swathline/domain/mapping/params';
import type { MapParams, VersionedParams } from '@swathline/domain/schemas/params';
import type { QueuedParamsWrite, QueuedWrite } from '../WriteQueue';

export interface ParamsView extends MapParams {
  /** True while the newest change has reached neither the server nor the robot. */
  isUnsent?: boolean;
  refusalMessage?: string;
}

export function isParamsWriteFor(robotId: string, write: QueuedWrite): write is QueuedParamsWrite {
  return write.kind === 'params' && write.robotId === robotId;
}

function applyQueuedWrite(view: ParamsView, { body, refusal }: QueuedParamsWrite): ParamsView {
  const written = {
    ...pickVersionedParams(body),
    version: body.appliedVersion ?? body.version + 1,
  };
  if (body.appliedVersion !== undefined) return applyBluetoothWrite(view, written);
  if (refusal?.code === 'versionConflict')
    return { ...view, syncState: 'failed', conflict: written };
  if (refusal) return { ...view, syncState: 'failed', refusalMessage: refusal.message };
  return { ...view, ...written, syncState: 'pending', conflict: null, isUnsent: true };
}

/** Combines the server's parameters, the phone's unsent writes and the connected robot's values. */
export function deriveParamsView(
  serverParams: MapParams,
  writes: QueuedWrite[],
  robotParams: VersionedParams | undefined,
): ParamsView {
  const view = writes
    .filter((write) => isParamsWriteFor(serverParams.robotId, write))
    .reduce(applyQueuedWrite, serverParams);
  return robotParams ? reconcileParams(view, robotParams) : view;
}
