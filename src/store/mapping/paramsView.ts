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

function getWrittenParams({ body }: QueuedParamsWrite): VersionedParams {
  return { ...pickVersionedParams(body), version: body.appliedVersion ?? body.version + 1 };
}

function applyUnsentWrite(view: ParamsView, write: QueuedParamsWrite): ParamsView {
  const written = getWrittenParams(write);
  return write.body.appliedVersion === undefined
    ? { ...view, ...written, syncState: 'pending', conflict: null, isUnsent: true }
    : applyBluetoothWrite(view, written);
}

function applyRefusedWrite(view: ParamsView, write: QueuedParamsWrite): ParamsView {
  return write.refusal?.code === 'versionConflict'
    ? { ...view, syncState: 'failed', conflict: getWrittenParams(write) }
    : { ...view, syncState: 'failed', refusalMessage: write.refusal?.message };
}

/** Combines the server's parameters, the phone's queued writes and the connected robot's values. */
export function deriveParamsView(
  serverParams: MapParams,
  queuedWrites: QueuedWrite[],
  robotParams: VersionedParams | undefined,
): ParamsView {
  const writes = queuedWrites.filter((write) => isParamsWriteFor(serverParams.robotId, write));
  const phoneView = writes.filter(({ refusal }) => !refusal).reduce(applyUnsentWrite, serverParams);
  const robotView = robotParams ? reconcileParams(phoneView, robotParams) : phoneView;
  return writes.filter(({ refusal }) => refusal).reduce(applyRefusedWrite, robotView);
}
