import type { TimedPoint } from '@swathline/domain/schemas/primitives';
import type { KeyValueStorage } from '@/adapters/platform';
import { createStoredValue, type StoredValue } from '../storage';

const POINTS_PER_CHUNK = 100;

/**
 * The points of a recording, stored in numbered chunks so that a write has a constant cost.
 * `points` holds only what is stored. The caller awaits each change before the next.
 */
export class PointLog {
  readonly points: TimedPoint[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly userId: string,
    private readonly recordingId: string,
  ) {}

  async load(): Promise<this> {
    for (let index = 0; ; index++) {
      const chunk = await this.getChunk(index).read();
      if (!chunk) return this;
      this.points.push(...chunk);
    }
  }

  async appendPoint(point: TimedPoint): Promise<void> {
    const index = Math.floor(this.points.length / POINTS_PER_CHUNK);
    await this.getChunk(index).write([...this.points.slice(index * POINTS_PER_CHUNK), point]);
    this.points.push(point);
  }

  /** Works from the last chunk backwards, so that an interruption leaves no hole. */
  async truncate(pointCount: number): Promise<void> {
    while (this.points.length > pointCount) {
      const index = Math.floor((this.points.length - 1) / POINTS_PER_CHUNK);
      const chunkStart = index * POINTS_PER_CHUNK;
      const keptPoints = this.points.slice(chunkStart, Math.max(chunkStart, pointCount));
      await (keptPoints.length > 0
        ? this.getChunk(index).write(keptPoints)
        : this.getChunk(index).remove());
      this.points.length = chunkStart + keptPoints.length;
    }
  }

  private getChunk(index: number): StoredValue<TimedPoint[]> {
    return createStoredValue(this.storage, this.userId, 'points', this.recordingId, index);
  }
}
