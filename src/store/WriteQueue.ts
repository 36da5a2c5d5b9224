import type { PhoneBreach } from '@swathline/domain/schemas/events';
import type { ParamsWrite } from '@swathline/domain/schemas/params';
import { isPermanentRefusal } from '@/lib/api/apiClient';
import { createCoalescedTask } from '@/lib/coalescedTask';
import type { PersistedStore } from './persistedStore';
import type { UserContext } from './userContext';

const RETRY_INTERVAL_MS = 15_000;

interface WriteFields {
  /** A write replaces a queued one with the same id. */
  id: string;
  robotId: string;
  /** Set when the server refused the write permanently. It is then never sent again. */
  refusal?: { code: string; message: string };
}

export type BreachWrite = WriteFields & { kind: 'breach'; body: PhoneBreach };
export type QueuedParamsWrite = WriteFields & { kind: 'params'; body: ParamsWrite };
/** Refers to the recording with the same id, whose points stay in their chunks. */
type MappingSessionWrite = WriteFields & { kind: 'mappingSession' };

export type QueuedWrite = BreachWrite | QueuedParamsWrite | MappingSessionWrite;

/** Writes of one kind for one robot are sent in order. Partitions never wait for each other. */
function getPartition({ kind, robotId }: QueuedWrite): string {
  return `${kind}:${robotId}`;
}

/** Keeps writes on the phone until the server has answered them. */
export class WriteQueue {
  private readonly flushTasks = new Map<string, () => void>();
  private sendWrite: ((write: QueuedWrite) => Promise<void>) | null = null;

  constructor(
    private readonly context: UserContext,
    readonly store: PersistedStore<QueuedWrite[]>,
  ) {}

  start(sendWrite: (write: QueuedWrite) => Promise<void>): () => void {
    this.sendWrite = sendWrite;
    const timer = setInterval(() => this.flushWrites(), RETRY_INTERVAL_MS);
    const unsubscribe = this.context.adapters.onReconnect(() => this.flushWrites());
    this.flushWrites();
    return () => {
      this.sendWrite = null;
      clearInterval(timer);
      unsubscribe();
    };
  }

  /** Resolves when the write is stored on the phone. */
  async enqueueWrite(write: QueuedWrite): Promise<void> {
    await this.store.updateState((writes) => [
      ...writes.filter(({ id }) => id !== write.id),
      write,
    ]);
    this.flushWrites();
  }

  removeWrites(shouldRemove: (write: QueuedWrite) => boolean): Promise<void> {
    return this.store.updateState((writes) => writes.filter((write) => !shouldRemove(write)));
  }

  flushWrites(): void {
    for (const partition of new Set(this.store.getState().map(getPartition))) {
      const flushPartition =
        this.flushTasks.get(partition) ?? createCoalescedTask(() => this.sendPartition(partition));
      this.flushTasks.set(partition, flushPartition);
      flushPartition();
    }
  }

  /** Stops at a temporary failure, which leaves the write queued for the next flush. */
  private async sendPartition(partition: string): Promise<void> {
    while (this.sendWrite) {
      const write = this.store
        .getState()
        .find((queued) => getPartition(queued) === partition && !queued.refusal);
      if (!write) return;
      try {
        await this.sendWrite(write);
        await this.removeWrites((queued) => queued === write);
      } catch (error) {
        if (!isPermanentRefusal(error)) throw error;
        const refused = { ...write, refusal: { code: error.code, message: error.message } };
        await this.store.updateState((writes) =>
          writes.map((queued) => (queued === write ? refused : queued)),
        );
      }
    }
  }
}
