import { emailInputSchema } from '../schemas/accounts';
import { createPageSchema, emptySchema } from '../schemas/primitives';
import {
  bleCredentialsSchema,
  claimInputSchema,
  robotChangeSchema,
  robotSchema,
  robotStatusSchema,
} from '../schemas/robots';
import { type EndpointGroup, idParamsSchema } from './endpoint';

export const robotEndpoints = {
  listRobots: {
    method: 'GET',
    url: '/robots',
    schema: {
      summary: 'List every robot that the caller owns or supervises',
      response: { 200: createPageSchema(robotSchema) },
    },
  },
  claimRobot: {
    method: 'POST',
    url: '/robots/claim',
    schema: {
      summary: 'Claim a device by serial and PIN',
      body: claimInputSchema,
      response: { 200: robotSchema },
    },
  },
  getRobot: {
    method: 'GET',
    url: '/robots/:id',
    schema: { summary: 'Read a robot', params: idParamsSchema, response: { 200: robotSchema } },
  },
  updateRobot: {
    method: 'PATCH',
    url: '/robots/:id',
    schema: {
      summary: 'Rename a robot or move it to another site',
      params: idParamsSchema,
      body: robotChangeSchema,
      response: { 200: robotSchema },
    },
  },
  removeRobot: {
    method: 'DELETE',
    url: '/robots/:id',
    schema: {
      summary: 'Remove the robot for the caller',
      params: idParamsSchema,
      response: { 200: emptySchema },
    },
  },
  getStatus: {
    method: 'GET',
    url: '/robots/:id/status',
    schema: {
      summary: 'Read the live status; null before the first report',
      params: idParamsSchema,
      response: { 200: robotStatusSchema.nullable() },
    },
  },
  getBleCredentials: {
    method: 'GET',
    url: '/robots/:id/ble-credentials',
    schema: {
      summary: 'Read the key that authenticates Bluetooth writes',
      params: idParamsSchema,
      response: { 200: bleCredentialsSchema },
    },
  },
  addShare: {
    method: 'POST',
    url: '/robots/:id/shares',
    schema: {
      summary: 'Share a robot with a supervisor',
      params: idParamsSchema,
      body: emailInputSchema,
      response: { 200: robotSchema },
    },
  },
  revokeShare: {
    method: 'DELETE',
    url: '/robots/:id/shares',
    schema: {
      summary: "Revoke a supervisor's share",
      params: idParamsSchema,
      querystring: emailInputSchema,
      response: { 200: robotSchema },
    },
  },
} satisfies EndpointGroup;
