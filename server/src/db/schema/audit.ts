import type { AuditChange } from '@swathline/domain/schemas/audit';
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { defineTimestamp } from './columns';

/** The head of an owner's chain. Its row lock orders concurrent appends. */
export const auditChains = pgTable('audit_chains', {
  ownerId: uuid()
    .primaryKey()
    .references(() => users.id),
  entryCount: integer().notNull(),
  newestHash: text().notNull(),
});

export const auditEntries = pgTable(
  'audit_entries',
  {
    ownerId: uuid()
      .notNull()
      .references(() => auditChains.ownerId),
    sequence: integer().notNull(),
    at: defineTimestamp().notNull(),
    /** The sites whose log shows the entry: the old and the new one when a robot moves. */
    siteIds: uuid().array().notNull(),
    robotId: uuid(),
    robotName: text(),
    actorId: uuid(),
    actorName: text().notNull(),
    change: jsonb().$type<AuditChange>().notNull(),
    previousHash: text().notNull(),
    hash: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.sequence] }),
    index().on(table.robotId, table.at),
  ],
);
