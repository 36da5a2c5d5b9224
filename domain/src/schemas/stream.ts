import type { Alert } from './alerts';
import type { Robot } from './robots';

export const STREAM_PATH = '/stream';
export const HEARTBEAT_INTERVAL_MS = 15_000;

export type ServerMessage =
  /** The stream is live. Earlier changes may have been missed, so the client reloads its data. */
  | { type: 'ready' }
  | { type: 'heartbeat' }
  | { type: 'status'; robot: Robot }
  /** The robot's events, map, geofence, history or access changed. */
  | { type: 'recordsChanged'; robot: Robot }
  | { type: 'alert'; alert: Alert };
