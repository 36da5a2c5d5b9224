import { z } from 'zod';
import type { Queryable } from '../db/database';

export const CHANGE_CHANNEL = 'swathline_changes';

/** Keeps a payload below the 8,000-byte limit of NOTIFY. */
const MAX_IDS_PER_NOTIFICATION = 200;

/**
 * - `status`, `recordsChanged`: `ids` are robots
 * - `alertsQueued`: `ids` are users
 * - `accessEnded`: `ids` are users or auth sessions, whose streams close
 */
export const changeSchema = z.object({
  topic: z.enum(['status', 'recordsChanged', 'alertsQueued', 'accessEnded']),
  ids: z.array(z.string()),
});
export type Change = z.infer<typeof changeSchema>;

/** Notifies every server process when the surrounding transaction commits. */
export async function publishChange(
  db: Queryable,
  topic: Change['topic'],
  ids: string[],
): Promise<void> {
  for (let start = 0; start < ids.length; start += MAX_IDS_PER_NOTIFICATION) {
    const change: Change = { topic, ids: ids.slice(start, start + MAX_IDS_PER_NOTIFICATION) };
    await db.$client.query('select pg_notify($1, $2)', [CHANGE_CHANNEL, JSON.stringify(change)]);
  }
}
