import type { Alert } from '@swathline/domain/schemas/alerts';
import type { EventType } from '@swathline/domain/schemas/events';
import { boolean, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { authSessions, users } from './accounts';
import { defineTimestamp } from './columns';

/** A null channel, like a missing row, means the default for the event's severity. */
export const alertPreferences = pgTable(
  'alert_preferences',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: text().$type<EventType>().notNull(),
    push: boolean(),
    email: boolean(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.type] })],
);

export const pushTokens = pgTable(
  'push_tokens',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    token: text().notNull(),
    platform: text().notNull(),
    authSessionId: uuid()
      .notNull()
      .references(() => authSessions.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.userId, table.token] })],
);

/** The push queue. A row is deleted when the phone confirms receipt. */
export const pushDeliveries = pgTable(
  'push_deliveries',
  {
    authSessionId: uuid()
      .notNull()
      .references(() => authSessions.id, { onDelete: 'cascade' }),
    alertId: uuid().notNull(),
    alert: jsonb().$type<Alert>().notNull(),
    robotId: uuid(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.authSessionId, table.alertId] })],
);
