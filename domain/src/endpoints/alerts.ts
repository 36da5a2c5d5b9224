import { z } from 'zod';
import { alertChannelsSchema, alertPreferenceSchema, pushTokenSchema } from '../schemas/alerts';
import { eventTypeSchema } from '../schemas/events';
import { createPageSchema, emptySchema } from '../schemas/primitives';
import { type EndpointGroup, idParamsSchema } from './endpoint';

export const alertEndpoints = {
  registerPushToken: {
    method: 'PUT',
    url: '/push-token',
    schema: {
      summary: "Deliver the caller's alerts to this auth session's stream",
      body: pushTokenSchema,
      response: { 200: emptySchema },
    },
  },
  unregisterPushToken: {
    method: 'DELETE',
    url: '/push-token',
    schema: { summary: 'Stop push delivery for this auth session', response: { 200: emptySchema } },
  },
  confirmAlert: {
    method: 'DELETE',
    url: '/alerts/:id',
    schema: {
      summary: 'Confirm that an alert arrived, so that it is not delivered again',
      params: idParamsSchema,
      response: { 200: emptySchema },
    },
  },
  listPreferences: {
    method: 'GET',
    url: '/alert-preferences',
    schema: {
      summary: 'Read the alert channels per event type',
      response: { 200: createPageSchema(alertPreferenceSchema) },
    },
  },
  updatePreference: {
    method: 'PATCH',
    url: '/alert-preferences/:type',
    schema: {
      summary: 'Change the alert channels of an event type',
      params: z.object({ type: eventTypeSchema }),
      body: alertChannelsSchema.partial(),
      response: { 200: emptySchema },
    },
  },
  sendTestAlert: {
    method: 'POST',
    url: '/test-alert',
    schema: {
      summary: 'Send the caller a test alert by push and e-mail',
      body: emptySchema.nullish(),
      response: { 200: emptySchema },
    },
  },
} satisfies EndpointGroup;
