import {
  accountInputSchema,
  authSessionSchema,
  emailInputSchema,
  signInInputSchema,
  userSchema,
} from '../schemas/accounts';
import { emptySchema } from '../schemas/primitives';
import type { EndpointGroup } from './endpoint';

export const accountEndpoints = {
  requestCode: {
    method: 'POST',
    url: '/auth/code',
    schema: {
      summary: 'Send a sign-in code by e-mail',
      body: emailInputSchema,
      response: { 200: emptySchema },
    },
  },
  verifyCode: {
    method: 'POST',
    url: '/auth/verify',
    schema: {
      summary: 'Exchange a sign-in code for a token',
      body: signInInputSchema,
      response: { 200: authSessionSchema },
    },
  },
  signOut: {
    method: 'DELETE',
    url: '/auth/session',
    schema: {
      summary: 'Revoke the token, its push tokens and its streams',
      response: { 200: emptySchema },
    },
  },
  updateAccount: {
    method: 'PATCH',
    url: '/account',
    schema: {
      summary: 'Change the display name',
      body: accountInputSchema,
      response: { 200: userSchema },
    },
  },
  deleteAccount: {
    method: 'DELETE',
    url: '/account',
    schema: { summary: 'Delete the account and remove its robots', response: { 200: emptySchema } },
  },
} satisfies EndpointGroup;
