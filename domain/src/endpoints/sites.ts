import { auditEntrySchema } from '../schemas/audit';
import { mappingSessionSchema } from '../schemas/mapping';
import { createPageSchema, emptySchema, pageQuerySchema } from '../schemas/primitives';
import { robotSchema } from '../schemas/robots';
import { siteChangeSchema, siteInputSchema, siteSchema } from '../schemas/sites';
import { type EndpointGroup, idParamsSchema } from './endpoint';

export const siteEndpoints = {
  listSites: {
    method: 'GET',
    url: '/sites',
    schema: { summary: "List the caller's sites", response: { 200: createPageSchema(siteSchema) } },
  },
  createSite: {
    method: 'POST',
    url: '/sites',
    schema: { summary: 'Create a site', body: siteInputSchema, response: { 200: siteSchema } },
  },
  getSite: {
    method: 'GET',
    url: '/sites/:id',
    schema: { summary: 'Read a site', params: idParamsSchema, response: { 200: siteSchema } },
  },
  updateSite: {
    method: 'PATCH',
    url: '/sites/:id',
    schema: {
      summary: 'Edit, archive or restore a site',
      params: idParamsSchema,
      body: siteChangeSchema,
      response: { 200: siteSchema },
    },
  },
  deleteSite: {
    method: 'DELETE',
    url: '/sites/:id',
    schema: {
      summary: 'Delete a site that has no sessions',
      params: idParamsSchema,
      response: { 200: emptySchema },
    },
  },
  listRobots: {
    method: 'GET',
    url: '/sites/:id/robots',
    schema: {
      summary: "List a site's robots, removed ones included",
      params: idParamsSchema,
      response: { 200: createPageSchema(robotSchema) },
    },
  },
  listMappingSessions: {
    method: 'GET',
    url: '/sites/:id/mapping-sessions',
    schema: {
      summary: "List a site's mapping sessions, newest first",
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(mappingSessionSchema) },
    },
  },
  listAuditEntries: {
    method: 'GET',
    url: '/sites/:id/audit-log',
    schema: {
      summary: "Read a site's audit log, newest first",
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(auditEntrySchema) },
    },
  },
} satisfies EndpointGroup;
