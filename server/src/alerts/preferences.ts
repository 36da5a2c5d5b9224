import type { AlertChannels } from '@swathline/domain/schemas/alerts';
import type { Severity } from '@swathline/domain/schemas/events';
import type { alertPreferences } from '../db/schema/alerts';

/** By default every event is pushed, and a critical one is also e-mailed. */
export function resolveChannels(
  preference: typeof alertPreferences.$inferSelect | undefined,
  severity: Severity,
): AlertChannels {
  return { push: preference?.push ?? true, email: preference?.email ?? severity === 'critical' };
}
