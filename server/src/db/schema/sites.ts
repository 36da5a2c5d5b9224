import { isNull } from 'drizzle-orm';
import { jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { defineTimestamp } from './columns';

export const SITE_CODE_INDEX = 'sites_owner_code_unique';

export const sites = pgTable(
  'sites',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    code: text().notNull(),
    /** Oldest first. A record made under an earlier code keeps it, however late it is uploaded. */
    formerCodes: jsonb().$type<{ code: string; replacedAt: string }[]>().notNull().default([]),
    name: text().notNull(),
    timeZone: text().notNull(),
    createdAt: defineTimestamp().notNull(),
    archivedAt: defineTimestamp(),
    deletedAt: defineTimestamp(),
  },
  (table) => [
    uniqueIndex(SITE_CODE_INDEX).on(table.ownerId, table.code).where(isNull(table.deletedAt)),
  ],
);
