import { entitlementEndpoints } from '@swathline/domain/endpoints/entitlements';
import type { Entitlement } from '@swathline/domain/schemas/entitlements';
import { and, eq, isNull } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { entitlements, purchases } from '../db/schema/entitlements';
import { robots } from '../db/schema/robots';
import { HttpError } from '../http/errors';
import { createSinglePage } from '../http/pagination';
import type { App } from '../http/types';
import { readRobot, writeRobot } from '../robots/access';
import { grantEntitlement } from './grants';

export function registerEntitlementRoutes(app: App, context: ServerContext): void {
  function toEntitlement(userId: string, robotId: string, expiresAt: Date): Entitlement {
    return {
      userId,
      robotId,
      active: expiresAt > context.clock.getNow(),
      expiresAt: expiresAt.toISOString(),
    };
  }

  app.route({
    ...entitlementEndpoints.listEntitlements,
    handler: async ({ caller }) => {
      const rows = await context.database
        .select({ robotId: robots.id, expiresAt: entitlements.expiresAt })
        .from(entitlements)
        .innerJoin(robots, eq(robots.id, entitlements.robotId))
        .where(and(eq(robots.ownerId, caller.id), isNull(robots.removedAt)));
      return createSinglePage(
        rows.map(({ robotId, expiresAt }) => toEntitlement(caller.id, robotId, expiresAt)),
      );
    },
  });

  app.route({
    ...entitlementEndpoints.redeemPurchase,
    handler: async (request) => {
      await readRobot(context, request, 'owner');
      if (!context.purchaseVerifier)
        throw new HttpError(
          403,
          'purchasesDisabled',
          'Subscriptions are activated by your administrator',
        );
      const purchase = await context.purchaseVerifier.verifyReceipt(request.body.receipt);
      if (!purchase)
        throw new HttpError(400, 'invalidReceipt', 'The store did not confirm this purchase');

      return writeRobot(context, request, 'owner', async ({ db }, robot) => {
        const id = purchase.purchaseId;
        const [stored] = await db
          .insert(purchases)
          .values({ id, robotId: robot.id })
          .onConflictDoUpdate({ target: purchases.id, set: { id } })
          .returning();
        if (stored.robotId !== robot.id)
          throw new HttpError(409, 'purchaseUsed', 'This purchase belongs to another robot');

        const currentExpiry = robot.entitlementExpiresAt;
        if (currentExpiry && currentExpiry >= purchase.expiresAt)
          return toEntitlement(robot.ownerId, robot.id, currentExpiry);
        await grantEntitlement(db, robot.id, purchase.expiresAt);
        return toEntitlement(robot.ownerId, robot.id, purchase.expiresAt);
      });
    },
  });
}
