import {
  acknowledgementSchema,
  eventQuerySchema,
  eventSchema,
  phoneBreachSchema,
} from '../schemas/events';
import { createPageSchema, idSchema } from '../schemas/primitives';
import { type EndpointGroup, idParamsSchema } from './endpoint';

export const eventEndpoints = {
  listEvents: {
    method: 'GET',
    url: '/events',
    schema: {
      summary: "List the fleet's events, newest first",
      querystring: eventQuerySchema,
      response: { 200: createPageSchema(eventSchema) },
    },
  },
  listRobotEvents: {
    method: 'GET',
    url: '/robots/:id/events',
    schema: {
      summary: "List a robot's events, newest first",
      params: idParamsSchema,
      querystring: eventQuerySchema.omit({ robotId: true }),
      response: { 200: createPageSchema(eventSchema) },
    },
  },
  getEvent: {
    method: 'GET',
    url: '/events/:id',
    schema: { summary: 'Read an event', params: idParamsSchema, response: { 200: eventSchema } },
  },
  acknowledgeEvent: {
    method: 'POST',
    url: '/events/:id/ack',
    schema: {
      summary: 'Acknowledge an event; the first acknowledgement stands',
      params: idParamsSchema,
      body: acknowledgementSchema.nullish(),
      response: { 200: eventSchema },
    },
  },
  uploadBreach: {
    method: 'PUT',
    url: '/robots/:id/events/:eventId',
    schema: {
      summary: 'Record a geofence breach that the phone saw',
      params: idParamsSchema.extend({ eventId: idSchema }),
      body: phoneBreachSchema,
      response: { 200: eventSchema },
    },
  },
} satisfies EndpointGroup;
