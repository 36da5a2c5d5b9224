import {
  applyBluetoothWrite,
  pickVersionedParams,
  reconcileParams,
} from '@swathline/domain/mapping/params';
import type { AuditChange } from '@swathline/domain/schemas/audit';
import type { MapParams, VersionedParams } from '@swathline/domain/schemas/params';
import { and, eq } from 'drizzle-orm';
import { appendRobotEntry, createRobotActor } from '../audit/append';
import type { Transaction } from '../context';
import { auditEntries } from '../db/schema/audit';
import { robots } from '../db/schema/robots';
import { HttpError } from '../http/errors';
import type { Caller } from '../http/types';
import { requireSubscription } from '../robots/access';
import { type RobotRow, selectRobots } from '../robots/queries';
import { publishChange } from '../stream/changes';

async function storeParams({ db }: Transaction, params: MapParams): Promise<MapParams> {
  await db.update(robots).set({ params }).where(eq(robots.id, params.robotId));
  await publishChange(db, 'status', [params.robotId]);
  return params;
}

/** `write.version` is the version that the caller last read. */
export async function queueParamsChange(
  transaction: Transaction,
  caller: Caller,
  robot: RobotRow,
  write: VersionedParams,
): Promise<MapParams> {
  requireSubscription(robot.cloudEnabled);
  if (write.version !== robot.params.version) {
    throw new HttpError(409, 'versionConflict', 'The parameters changed since you last read them');
  }
  const params = { ...pickVersionedParams(write), version: write.version + 1 };
  await appendRobotEntry(transaction, caller, robot, {
    action: 'paramsChanged',
    params,
    channel: 'cloud',
  });
  return storeParams(transaction, {
    ...params,
    robotId: robot.id,
    syncState: 'pending',
    conflict: null,
  });
}

export async function recordBluetoothWrite(
  transaction: Transaction,
  caller: Caller,
  robot: RobotRow,
  written: VersionedParams,
): Promise<MapParams> {
  const change: AuditChange = {
    action: 'paramsChanged',
    params: pickVersionedParams(written),
    channel: 'bluetooth',
  };
  const recordedCount = await transaction.db.$count(
    auditEntries,
    and(eq(auditEntries.robotId, robot.id), eq(auditEntries.change, change)),
  );
  if (recordedCount > 0) return robot.params;
  await appendRobotEntry(transaction, caller, robot, change);
  return storeParams(transaction, applyBluetoothWrite(robot.params, written));
}

export function dismissConflict(
  transaction: Transaction,
  { params }: RobotRow,
): Promise<MapParams> {
  const syncState = params.syncState === 'failed' ? 'synced' : params.syncState;
  return storeParams(transaction, { ...params, syncState, conflict: null });
}

export async function applyReportedParams(
  transaction: Transaction,
  known: MapParams,
  reported: VersionedParams,
): Promise<MapParams> {
  const params = reconcileParams(known, reported);
  if (params === known) return known;
  if (params.conflict !== known.conflict) {
    const [robot] = await selectRobots(transaction, eq(robots.id, known.robotId));
    await appendRobotEntry(transaction, createRobotActor(robot), robot, {
      action: 'paramsChanged',
      params: reported,
      channel: 'robot',
    });
  }
  return storeParams(transaction, params);
}
