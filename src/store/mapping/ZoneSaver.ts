import { mappingEndpoints } from '@swathline/domain/endpoints/mapping';
import { limitPointCount } from '@swathline/domain/geometry/simplify';
import { encodeMapChanges } from '@swathline/domain/mapping/mapChanges';
import type { LatLon, TimedPoint } from '@swathline/domain/schemas/primitives';
import { createStore } from 'zustand/vanilla';
import { isPermanentRefusal } from '@/lib/api/apiClient';
import { getCachedRobot, onFleetChange } from '@/lib/api/queries';
import { MAX_DRAWN_POINTS } from '@/lib/recording/progress';
import { reviewBoundary } from '@/lib/recording/review';
import type { BluetoothConnection } from '../bluetooth/BluetoothConnection';
import type { UserContext } from '../userContext';
import type { WriteQueue } from '../WriteQueue';
import type { Recording, RecordingList } from './RecordingList';

type SaveOptions = Pick<
  Recording,
  'zoneName' | 'isTrimmed' | 'extendGeofence' | 'siteId' | 'siteCode'
>;

interface RobotWrite {
  isWriting: boolean;
  error?: unknown;
}

/** Writes a reviewed recording to the robot and to the cloud, and retries whichever is missing. */
export class ZoneSaver {
  /** The newest Bluetooth attempt for each recording id. */
  readonly robotWrites = createStore<Partial<Record<string, RobotWrite>>>(() => ({}));

  constructor(
    private readonly context: UserContext,
    private readonly bluetooth: BluetoothConnection,
    private readonly recordings: RecordingList,
    private readonly writeQueue: WriteQueue,
  ) {}

  start(): () => void {
    // The app may have stopped between marking a recording and queuing it.
    for (const recording of this.listSaving()) void this.enqueueUpload(recording);
    const unsubscribeFunctions = [
      this.bluetooth.addObserver({
        onConnect: () => this.listSaving().forEach(({ id }) => void this.writeToRobot(id)),
      }),
      onFleetChange(this.context.queryClient, () => this.detectCloudDelivery()),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  /** Resolves once the save is stored on the phone. Both writes continue in the background. */
  async saveZone(recording: Recording, options: SaveOptions): Promise<void> {
    const { polygon } = await this.loadGeometry({ ...recording, ...options });
    await this.recordings.updateRecording(recording.id, {
      ...options,
      outline: limitPointCount(polygon, MAX_DRAWN_POINTS),
      status: 'saving',
      isOnRobot: false,
      refusalMessage: null,
    });
    await this.enqueueUpload(recording);
    void this.writeToRobot(recording.id);
  }

  async writeToRobot(recordingId: string): Promise<void> {
    const recording = this.recordings.findRecording(recordingId);
    const isNeeded =
      recording?.status === 'saving' &&
      !recording.isOnRobot &&
      !this.robotWrites.getState()[recordingId]?.isWriting;
    if (!isNeeded || !this.bluetooth.getConnected(recording.robotId)) return;

    this.robotWrites.setState({ [recordingId]: { isWriting: true } });
    try {
      const { polygon } = await this.loadGeometry(recording);
      await this.bluetooth.writeMap(
        recording.robotId,
        encodeMapChanges({ zones: [{ id: recordingId, name: recording.zoneName, polygon }] }),
      );
      await this.recordResult(recordingId, { isOnRobot: true });
      this.robotWrites.setState({ [recordingId]: undefined });
    } catch (error) {
      this.robotWrites.setState({ [recordingId]: { isWriting: false, error } });
    }
  }

  async uploadRecording(recordingId: string): Promise<void> {
    const recording = this.recordings.findRecording(recordingId);
    if (recording?.status !== 'saving' || recording.cloudMapVersion !== null) return;
    const { id, robotId, siteId, siteCode, zoneName, startedAt, endedAt, extendGeofence } =
      recording;
    const body = {
      id,
      robotId,
      siteId,
      siteCode,
      zoneName,
      startedAt,
      endedAt,
      extendGeofence,
      ...(await this.loadGeometry(recording)),
    };
    try {
      const { mapVersion } = await this.context.api.request(mappingEndpoints.saveMappingSession, {
        body,
      });
      await this.recordResult(id, { cloudMapVersion: mapVersion });
    } catch (error) {
      if (!isPermanentRefusal(error)) throw error;
      await this.recordings.updateRecording(id, {
        status: 'review',
        refusalMessage: error.message,
      });
    }
    void this.context.queryClient.invalidateQueries();
  }

  async discardRecording({ id, robotId, isOnRobot }: Recording): Promise<void> {
    // The server never had this zone, so only Bluetooth can take it off the robot.
    if (isOnRobot && getCachedRobot(this.context.queryClient, robotId)) {
      await this.bluetooth.writeMap(robotId, encodeMapChanges({ deletedIds: [id] }));
    }
    await this.recordings.removeRecording(id);
  }

  private listSaving(): Recording[] {
    return this.recordings.store.getState().filter(({ status }) => status === 'saving');
  }

  private enqueueUpload({ id, robotId }: Recording): Promise<void> {
    return this.writeQueue.enqueueWrite({ kind: 'mappingSession', id, robotId });
  }

  private async loadGeometry({
    id,
    isTrimmed,
  }: Recording): Promise<{ points: TimedPoint[]; polygon: LatLon[] }> {
    const { points } = await this.recordings.loadPointLog(id);
    return { points, polygon: reviewBoundary(points, isTrimmed).boundary.polygon };
  }

  private detectCloudDelivery(): void {
    for (const { id, robotId, cloudMapVersion } of this.listSaving()) {
      const robot = getCachedRobot(this.context.queryClient, robotId);
      // Nothing more can be delivered to a robot that was removed.
      const isDelivered =
        cloudMapVersion !== null && (!robot || robot.appliedMapVersion >= cloudMapVersion);
      if (isDelivered) void this.recordResult(id, { isOnRobot: true });
    }
  }

  private recordResult(
    recordingId: string,
    result: Partial<Pick<Recording, 'isOnRobot' | 'cloudMapVersion'>>,
  ): Promise<void> {
    return this.recordings.store.updateState((recordings) =>
      recordings.map((stored): Recording => {
        if (stored.id !== recordingId) return stored;
        const recording = { ...stored, ...result };
        return recording.isOnRobot && recording.cloudMapVersion !== null
          ? { ...recording, status: 'saved' }
          : recording;
      }),
    );
  }
}
