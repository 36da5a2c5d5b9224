import { setTimeout } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { unwrapQueryError } from '../db/errors';

interface PeriodicTask {
  name: string;
  intervalMs: number;
  run: (signal: AbortSignal) => Promise<void>;
}

/** Runs the task now and after each interval. Returns a function that stops it and awaits its end. */
export function startPeriodicTask(
  log: FastifyBaseLogger,
  { name, intervalMs, run }: PeriodicTask,
): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;

  async function repeatTask(): Promise<void> {
    while (!signal.aborted) {
      await run(signal).catch((error: unknown) =>
        log.error({ err: unwrapQueryError(error), task: name }, 'periodic task failed'),
      );
      await setTimeout(intervalMs, undefined, { signal }).catch(() => {});
    }
  }

  const completion = repeatTask();
  return () => {
    controller.abort();
    return completion;
  };
}
