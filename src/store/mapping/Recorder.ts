import { MAX_BOUNDARY_POINTS } from '@swathline/domain/limits';
import { acceptMappingFix } from '@swathline/domain/mapping/fixGate';
import type { TimedPoint } from '@swathline/domain/schemas/primitives';
import type { Fix } from '@swathline/domain/schemas/telemetry';
import { createStore } from 'zustand/vanilla';
import type { Adapters } from '@/adapters/adapters';
import type { PointLog } from '@/lib/recording/PointLog';
import {
  advanceProgress,
  countPointsAfterUndo,
  measureProgress,
  type RecordingProgress,
} from '@/lib/recording/progress';
import { createSerialExecutor } from '@/lib/serialExecutor';
import type { BluetoothConnection } from '../bluetooth/BluetoothConnection';
import type { Recording, RecordingList } from './RecordingList';

const CHECKPOINT_INTERVAL_MS = 5000;

export interface RecorderState extends RecordingProgress {
  recordingId: string | null;
  isPaused: boolean;
  /** Why the recorder paused itself. */
  failure: 'storage' | 'pointLimit' | null;
}

const IDLE_STATE: RecorderState = {
  ...measureProgress([]),
  recordingId: null,
  isPaused: true,
  failure: null,
};

/** Adds Bluetooth fixes to the open recording. A point is counted only once it is stored. */
export class Recorder {
  readonly store = createStore<RecorderState>(() => IDLE_STATE);

  private readonly runSerially = createSerialExecutor();
  private current: { id: string; robotId: string; pointLog: PointLog } | null = null;
  private hadRtkFix = false;

  constructor(
    private readonly adapters: Adapters,
    private readonly bluetooth: BluetoothConnection,
    private readonly recordings: RecordingList,
  ) {}

  start(): () => void {
    const expiryTimer = setInterval(
      () => void this.recordings.expireRecordings(),
      CHECKPOINT_INTERVAL_MS,
    );
    const removeObserver = this.bluetooth.addObserver({
      onFix: (robotId, fix) => {
        if (robotId === this.current?.robotId) this.handleFix(fix);
      },
      onDisconnect: () => this.interruptRecording(null),
    });
    return () => {
      clearInterval(expiryTimer);
      removeObserver();
    };
  }

  /** Loads a recording, paused. Does nothing if it is already open. */
  openRecording({ id, robotId }: Pick<Recording, 'id' | 'robotId'>): Promise<void> {
    return this.runSerially(async () => {
      if (this.current?.id === id) return;
      this.current = { id, robotId, pointLog: await this.recordings.loadPointLog(id) };
      this.store.setState({
        ...IDLE_STATE,
        ...measureProgress(this.current.pointLog.points),
        recordingId: id,
      });
    });
  }

  /** The robot must be connected. Does nothing once the resume window has passed. */
  async resumeRecording(recording: Recording, signal?: AbortSignal): Promise<void> {
    await this.recordings.expireRecordings();
    if (this.recordings.findRecording(recording.id)?.status !== 'recording') return;
    await this.openRecording(recording);
    await this.bluetooth.setMappingSession(recording.robotId, recording.id);
    this.store.setState({ isPaused: false, failure: null });
    if (signal?.aborted) this.pauseRecording();
  }

  pauseRecording(): void {
    if (!this.current || this.store.getState().isPaused) return;
    this.store.setState({ isPaused: true });
    // A disconnect ends the faster stream too, so a failure needs no handling.
    this.bluetooth.setMappingSession(this.current.robotId, null).catch(() => {});
  }

  undoLastMetres(): Promise<void> {
    return this.runSerially(async () => {
      if (!this.current) return;
      const { pointLog } = this.current;
      await pointLog.truncate(countPointsAfterUndo(pointLog.points));
      this.store.setState(measureProgress(pointLog.points));
    });
  }

  finishRecording(recordingId: string): Promise<void> {
    this.pauseRecording();
    return this.runSerially(async () => {
      await this.recordings.updateRecording(recordingId, {
        status: 'review',
        endedAt: this.adapters.clock.getNow().toISOString(),
      });
      this.current = null;
    });
  }

  private handleFix(fix: Fix): void {
    const now = this.adapters.clock.getNow();
    const { isPaused } = this.store.getState();
    const hasRtkFix = fix.fixType === 'fixed';
    if (this.hadRtkFix && !hasRtkFix && !isPaused) this.adapters.vibrate();
    this.hadRtkFix = hasRtkFix;

    this.runSerially(async () => {
      const isResumable = await this.storeCheckpoint(now);
      if (isResumable && !isPaused) await this.storePoint(fix, now);
    }).catch(() => this.interruptRecording('storage'));
  }

  /** Restarts the resume window. Returns false if it has already passed. */
  private async storeCheckpoint(now: Date): Promise<boolean> {
    await this.recordings.expireRecordings();
    const recording = this.current && this.recordings.findRecording(this.current.id);
    if (recording?.status !== 'recording') return false;
    if (now.getTime() - Date.parse(recording.endedAt) >= CHECKPOINT_INTERVAL_MS) {
      await this.recordings.updateRecording(recording.id, { endedAt: now.toISOString() });
    }
    return true;
  }

  private async storePoint(fix: Fix, now: Date): Promise<void> {
    if (!this.current) return;
    const { pointLog } = this.current;
    const position = acceptMappingFix(fix, pointLog.points.at(-1));
    if (!position) return;
    if (pointLog.points.length >= MAX_BOUNDARY_POINTS) return this.interruptRecording('pointLimit');

    const point: TimedPoint = [...position, now.getTime()];
    await pointLog.appendPoint(point);
    this.store.setState((state) => advanceProgress(state, point));
  }

  private interruptRecording(failure: RecorderState['failure']): void {
    if (this.store.getState().isPaused) return;
    this.pauseRecording();
    this.store.setState({ failure });
    this.adapters.vibrate();
  }
}
