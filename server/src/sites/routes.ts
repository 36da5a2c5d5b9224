import { siteEndpoints } from '@swathline/domain/endpoints/sites';
import { eq } from 'drizzle-orm';
import { listSiteEntries } from '../audit/queries';
import { createQueryScope, runTransaction, type ServerContext } from '../context';
import { robots } from '../db/schema/robots';
import { createSinglePage } from '../http/pagination';
import type { App } from '../http/types';
import { listMappingSessions } from '../mapping/queries';
import { selectRobots } from '../robots/queries';
import { toRobot } from '../robots/serialize';
import { createSite, deleteSite, updateSite } from './commands';
import { listSites, requireSite, toSite } from './queries';

export function registerSiteRoutes(app: App, context: ServerContext): void {
  const { database } = context;

  app.route({
    ...siteEndpoints.listSites,
    handler: async ({ caller }) =>
      createSinglePage((await listSites(database, caller.id)).map(toSite)),
  });

  app.route({
    ...siteEndpoints.createSite,
    handler: async ({ caller, body }) =>
      toSite(await runTransaction(context, (transaction) => createSite(transaction, caller, body))),
  });

  app.route({
    ...siteEndpoints.getSite,
    handler: async ({ caller, params }) =>
      toSite(await requireSite(database, caller.id, params.id)),
  });

  app.route({
    ...siteEndpoints.updateSite,
    handler: async ({ caller, params, body }) =>
      toSite(
        await runTransaction(context, (transaction) =>
          updateSite(transaction, caller, params.id, body),
        ),
      ),
  });

  app.route({
    ...siteEndpoints.deleteSite,
    handler: async ({ caller, params }) => {
      await runTransaction(context, (transaction) => deleteSite(transaction, caller, params.id));
      return {};
    },
  });

  app.route({
    ...siteEndpoints.listRobots,
    handler: async ({ caller, params }) => {
      const site = await requireSite(database, caller.id, params.id);
      const rows = await selectRobots(createQueryScope(context), eq(robots.siteId, site.id));
      return createSinglePage(rows.map((row) => toRobot(row, caller.id)));
    },
  });

  app.route({
    ...siteEndpoints.listMappingSessions,
    handler: async ({ caller, params, query }) => {
      const site = await requireSite(database, caller.id, params.id);
      return listMappingSessions(database, site.id, query.cursor);
    },
  });

  app.route({
    ...siteEndpoints.listAuditEntries,
    handler: async ({ caller, params, query }) =>
      listSiteEntries(database, await requireSite(database, caller.id, params.id), query.cursor),
  });
}
