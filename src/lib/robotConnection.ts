import { OFFLINE_TIMEOUT_MS } from '@swathline/domain/monitoring/eventTypes';
import type { Robot } from '@swathline/domain/schemas/robots';
import { MINUTE_MS } from '@swathline/domain/time';

const STALE_AFTER_MS = 2 * MINUTE_MS;

export type RobotConnection = 'ble' | 'cloud' | 'offline';

export function isStale(timestamp: string, nowMs: number): boolean {
  return nowMs - Date.parse(timestamp) > STALE_AFTER_MS;
}

export function isCloudOnline({ lastSeen }: Robot, nowMs: number): boolean {
  return lastSeen !== null && nowMs - Date.parse(lastSeen) < OFFLINE_TIMEOUT_MS;
}

/** An active theft mode outlasts the subscription. */
export function needsSubscription({ cloudEnabled, theftMode }: Robot): boolean {
  return !cloudEnabled && !theftMode;
}

export function canEditRobot({ role, removedAt }: Robot): boolean {
  return role === 'owner' && !removedAt;
}
