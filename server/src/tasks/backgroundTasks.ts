import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@swathline/domain/time';
import type { ServerContext } from '../context';
import { sendExpiryNotices } from '../entitlements/notices';
import { sendQueuedMail } from '../mail/delivery';
import { purgeExpiredData } from '../retention/purge';
import { detectOfflineRobots } from '../telemetry/rules/offline';
import { startPeriodicTask } from './periodicTask';

/** Every process runs every task. Row locks keep them from repeating each other's work. */
const TASKS: {
  run: (context: ServerContext, signal: AbortSignal) => Promise<void>;
  intervalMs: number;
}[] = [
  { run: sendQueuedMail, intervalMs: SECOND_MS },
  { run: detectOfflineRobots, intervalMs: 5 * SECOND_MS },
  { run: sendExpiryNotices, intervalMs: MINUTE_MS },
  { run: purgeExpiredData, intervalMs: HOUR_MS },
];

export function startBackgroundTasks(context: ServerContext): () => Promise<void> {
  const stopFunctions = TASKS.map(({ run, intervalMs }) =>
    startPeriodicTask(context.log, {
      name: run.name,
      intervalMs,
      run: (signal) => run(context, signal),
    }),
  );
  return async () => {
    await Promise.all(stopFunctions.map((stopTask) => stopTask()));
  };
}
