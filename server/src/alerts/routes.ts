import { alertEndpoints } from '@swathline/domain/endpoints/alerts';
import { EVENT_TYPES } from '@swathline/domain/monitoring/eventTypes';
import { eventTypeSchema } from '@swathline/domain/schemas/events';
import { eq } from 'drizzle-orm';
import { consumeAttempt } from '../auth/rateLimit';
import { runTransaction, type ServerContext } from '../context';
import { alertPreferences, pushTokens } from '../db/schema/alerts';
import { createSinglePage } from '../http/pagination';
import type { App } from '../http/types';
import { resolveChannels } from './preferences';
import { confirmAlert, enqueuePush } from './pushQueue';

const MAX_TEST_ALERTS_PER_HOUR = 20;

export function registerAlertRoutes(app: App, context: ServerContext): void {
  const { database } = context;

  app.route({
    ...alertEndpoints.registerPushToken,
    handler: async ({ caller, body }) => {
      const values = { ...body, userId: caller.id, authSessionId: caller.authSessionId };
      await database
        .insert(pushTokens)
        .values(values)
        .onConflictDoUpdate({ target: [pushTokens.userId, pushTokens.token], set: values });
      return {};
    },
  });

  app.route({
    ...alertEndpoints.unregisterPushToken,
    handler: async ({ caller }) => {
      await database.delete(pushTokens).where(eq(pushTokens.authSessionId, caller.authSessionId));
      return {};
    },
  });

  app.route({
    ...alertEndpoints.confirmAlert,
    handler: async ({ caller, params }) => {
      await confirmAlert(database, caller, params.id);
      return {};
    },
  });

  app.route({
    ...alertEndpoints.listPreferences,
    handler: async ({ caller }) => {
      const rows = await database
        .select()
        .from(alertPreferences)
        .where(eq(alertPreferences.userId, caller.id));
      const rowsByType = new Map(rows.map((row) => [row.type, row]));
      return createSinglePage(
        eventTypeSchema.options.map((type) => ({
          type,
          ...resolveChannels(rowsByType.get(type), EVENT_TYPES[type].severity),
        })),
      );
    },
  });

  app.route({
    ...alertEndpoints.updatePreference,
    handler: async ({ caller, params, body }) => {
      const values = { ...body, userId: caller.id, type: params.type };
      await database
        .insert(alertPreferences)
        .values(values)
        .onConflictDoUpdate({
          target: [alertPreferences.userId, alertPreferences.type],
          set: values,
        });
      return {};
    },
  });

  app.route({
    ...alertEndpoints.sendTestAlert,
    handler: ({ caller }) =>
      runTransaction(context, async (transaction) => {
        await consumeAttempt(transaction, {
          key: `testAlert:${caller.id}`,
          maxAttemptsPerHour: MAX_TEST_ALERTS_PER_HOUR,
          reason: 'Too many test alerts',
        });
        const title = 'Swathline test alert';
        const body = 'Alerts reach you. No robot needs attention.';
        await enqueuePush(transaction, caller.id, {
          eventId: null,
          robotId: null,
          severity: 'critical',
          title,
          body,
        });
        await transaction.enqueueMail({
          userId: caller.id,
          robotId: null,
          subject: title,
          text: body,
        });
        return {};
      }),
  });
}
