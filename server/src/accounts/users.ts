import { MAX_NAME_LENGTH } from '@swathline/domain/limits';
import type { AuthSession, User } from '@swathline/domain/schemas/accounts';
import { computeSha256, generateToken } from '../auth/secrets';
import type { QueryScope } from '../context';
import { authSessions, users } from '../db/schema/accounts';

export function toUser({ id, email, displayName, createdAt }: typeof users.$inferSelect): User {
  return { id, email: email ?? '', displayName, createdAt: createdAt.toISOString() };
}

export async function findOrCreateUser({ db, now }: QueryScope, email: string): Promise<User> {
  const [row] = await db
    .insert(users)
    .values({ email, displayName: email.slice(0, MAX_NAME_LENGTH), createdAt: now })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return toUser(row);
}

export async function createAuthSession(scope: QueryScope, email: string): Promise<AuthSession> {
  const user = await findOrCreateUser(scope, email);
  const token = generateToken();
  await scope.db
    .insert(authSessions)
    .values({ userId: user.id, tokenHash: computeSha256(token), createdAt: scope.now });
  return { token, user };
}
