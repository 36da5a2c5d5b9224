import { accountEndpoints } from '@swathline/domain/endpoints/accounts';
import { and, eq, isNull } from 'drizzle-orm';
import { runTransaction, type ServerContext, type Transaction } from '../context';
import { authSessions, users } from '../db/schema/accounts';
import { alertPreferences } from '../db/schema/alerts';
import { robots } from '../db/schema/robots';
import type { App, Caller } from '../http/types';
import { isVisibleTo, lockRobots } from '../robots/queries';
import { removeRobot } from '../robots/removal';
import { publishChange } from '../stream/changes';
import { toUser } from './users';

async function deleteAccount(transaction: Transaction, caller: Caller): Promise<void> {
  const { db } = transaction;
  for (const robot of await lockRobots(
    transaction,
    and(isVisibleTo(caller.id), isNull(robots.removedAt)),
  )) {
    await removeRobot(transaction, caller, robot);
  }
  await db.delete(authSessions).where(eq(authSessions.userId, caller.id));
  await db.delete(alertPreferences).where(eq(alertPreferences.userId, caller.id));
  await db
    .update(users)
    .set({ email: null, displayName: 'Deleted account' })
    .where(eq(users.id, caller.id));
  await publishChange(db, 'accessEnded', [caller.id]);
}

export function registerAccountRoutes(app: App, context: ServerContext): void {
  app.route({
    ...accountEndpoints.signOut,
    handler: ({ caller }) =>
      runTransaction(context, async ({ db }) => {
        await db.delete(authSessions).where(eq(authSessions.id, caller.authSessionId));
        await publishChange(db, 'accessEnded', [caller.authSessionId]);
        return {};
      }),
  });

  app.route({
    ...accountEndpoints.updateAccount,
    handler: async ({ caller, body }) => {
      const [row] = await context.database
        .update(users)
        .set(body)
        .where(eq(users.id, caller.id))
        .returning();
      return toUser(row);
    },
  });

  app.route({
    ...accountEndpoints.deleteAccount,
    handler: async ({ caller }) => {
      await runTransaction(context, (transaction) => deleteAccount(transaction, caller));
      return {};
    },
  });
}
