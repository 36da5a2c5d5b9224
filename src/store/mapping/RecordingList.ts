import type { LatLon } from '@swathline/domain/schemas/primitives';
import type { Site } from '@swathline/domain/schemas/sites';
import { MINUTE_MS } from '@swathline/domain/time';
import { PointLog } from '@/lib/recording/PointLog';
import type { PersistedStore } from '../persistedStore';
import { loadUserStore, type UserContext } from '../userContext';

export const RESUME_WINDOW_MS = 30 * MINUTE_MS;

/** A mapping session on the phone. Its id is also the id of its zone. Its points are in a PointLog. */
export interface Recording {
  id: string;
  robotId: string;
  siteId: string;
  siteCode: string;
  /** `saving` lasts until both the robot and the cloud have the zone. */
  status: 'recording' | 'review' | 'saving' | 'saved';
  startedAt: string;
  /** The last time that the robot was connected. The resume window starts here. */
  endedAt: string;
  zoneName: string;
  isTrimmed: boolean;
  extendGeofence: boolean;
  /** A simplified polygon that shows the zone on the map until the cloud has it. */
  outline: LatLon[];
  isOnRobot: boolean;
  /** The map version that holds the zone, once the cloud has it. */
  cloudMapVersion: number | null;
  /** Why the server refused the recording. */
  refusalMessage: string | null;
}

export function isWithinResumeWindow({ endedAt }: Recording, nowMs: number): boolean {
  return nowMs - Date.parse(endedAt) <= RESUME_WINDOW_MS;
}

export class RecordingList {
  private constructor(
    private readonly context: UserContext,
    readonly store: PersistedStore<Recording[]>,
  ) {}

  static async load(context: UserContext): Promise<RecordingList> {
    const recordings = new RecordingList(
      context,
      await loadUserStore<Recording[]>(context, 'recordings', []),
    );
    for (const { id, status } of recordings.store.getState()) {
      if (status === 'saved') await recordings.removeRecording(id);
    }
    await recordings.expireRecordings();
    return recordings;
  }

  findRecording(recordingId: string): Recording | undefined {
    return this.store.getState().find(({ id }) => id === recordingId);
  }

  loadPointLog(recordingId: string): Promise<PointLog> {
    return new PointLog(this.context.adapters.storage, this.context.userId, recordingId).load();
  }

  async createRecording(robotId: string, site: Pick<Site, 'id' | 'code'>): Promise<Recording> {
    const { clock, createId } = this.context.adapters;
    const now = clock.getNow().toISOString();
    const recording: Recording = {
      id: createId(),
      robotId,
      siteId: site.id,
      siteCode: site.code,
      status: 'recording',
      startedAt: now,
      endedAt: now,
      zoneName: '',
      isTrimmed: false,
      extendGeofence: true,
      outline: [],
      isOnRobot: false,
      cloudMapVersion: null,
      refusalMessage: null,
    };
    await this.store.updateState((recordings) => [...recordings, recording]);
    return recording;
  }

  updateRecording(recordingId: string, changes: Partial<Recording>): Promise<void> {
    return this.store.updateState((recordings) =>
      recordings.map((recording) =>
        recording.id === recordingId ? { ...recording, ...changes } : recording,
      ),
    );
  }

  async removeRecording(recordingId: string): Promise<void> {
    await (await this.loadPointLog(recordingId)).truncate(0);
    await this.store.updateState((recordings) => recordings.filter(({ id }) => id !== recordingId));
  }

  /** Moves each recording whose resume window has passed to Review. */
  async expireRecordings(): Promise<void> {
    const nowMs = this.context.adapters.clock.getNow().getTime();
    for (const recording of this.store.getState()) {
      if (recording.status === 'recording' && !isWithinResumeWindow(recording, nowMs))
        await this.updateRecording(recording.id, { status: 'review' });
    }
  }
}
