import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineTimestamp } from './columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Null after the account is deleted. The row stays for the records that refer to it. */
  email: text().unique(),
  displayName: text().notNull(),
  createdAt: defineTimestamp().notNull(),
});

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: defineTimestamp().notNull(),
  failureCount: integer().notNull(),
  lockedUntil: defineTimestamp(),
});

export const authSessions = pgTable(
  'auth_sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique('auth_sessions_token_hash_unique'),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: defineTimestamp().notNull(),
});
