import type { EventType } from '@swathline/domain/schemas/events';
import type { MapParams } from '@swathline/domain/schemas/params';
import type { TelemetryRequest } from '@swathline/domain/schemas/telemetry';
import type { liveStates, telemetryReports } from '../db/schema/telemetry';
import type { Claim } from '../robots/claims';

export interface TelemetryUpload {
  deviceId: string;
  tokenHash: string;
  receivedAt: Date;
  body: TelemetryRequest;
}

export type StoredReport = typeof telemetryReports.$inferSelect;
export type IncomingReport = Omit<StoredReport, 'sequence'>;
export type LiveState = typeof liveStates.$inferSelect;

/** What the rules know about a robot. They update it as they apply the reports of a batch. */
export interface TrackedRobot extends Claim {
  params: MapParams;
  mapVersion: number;
  appliedMapVersion: number;
  geofenceVersion: number;
  theftMode: 'off' | 'requested' | 'confirmed';
  /** Who has seen the uncleared event of each type. */
  unclearedEvents: Partial<Record<EventType, 'server' | 'phone'>>;
  liveState: LiveState | null;
}

export interface TrackedDevice {
  tokenHash: string;
  claimVersion: number;
  /** Current and ended claims. */
  claims: TrackedRobot[];
  linkedRobot: TrackedRobot | null;
}

/** An upload, its device, and the reports that it adds, oldest first. */
export interface IngestItem {
  upload: TelemetryUpload;
  device: TrackedDevice;
  reports: IncomingReport[];
}
