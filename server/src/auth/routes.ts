import { accountEndpoints } from '@swathline/domain/endpoints/accounts';
import { createAuthSession } from '../accounts/users';
import { createQueryScope, runTransaction, type ServerContext } from '../context';
import { HttpError } from '../http/errors';
import type { App } from '../http/types';
import { consumeAttempt } from './rateLimit';
import { CODE_LIFETIME_MINUTES, issueSignInCode, redeemSignInCode } from './signInCodes';

const MAX_CODES_PER_ADDRESS = 10;
const MAX_CODES_PER_CLIENT = 200;

export function registerSignInRoutes(app: App, context: ServerContext): void {
  app.route({
    ...accountEndpoints.requestCode,
    handler: async ({ body: { email }, ip, log }) => {
      const scope = createQueryScope(context);
      const reason = 'Too many codes were requested';
      await consumeAttempt(scope, {
        key: `client:${ip}`,
        maxAttemptsPerHour: MAX_CODES_PER_CLIENT,
        reason,
      });
      await consumeAttempt(scope, {
        key: `address:${email}`,
        maxAttemptsPerHour: MAX_CODES_PER_ADDRESS,
        reason,
      });
      const code = await issueSignInCode(scope, email);
      try {
        // Sent directly, so that no job row holds the code.
        await context.mailer.sendMail({
          to: email,
          subject: `${code} is your Swathline sign-in code`,
          text: `Enter ${code} in the Swathline app. It works once, for ${CODE_LIFETIME_MINUTES} minutes.\n\nIf you did not ask for it, ignore this e-mail.`,
        });
      } catch (error) {
        log.error({ err: error }, 'sign-in mail failed');
        throw new HttpError(
          503,
          'mailUnavailable',
          'The code could not be sent. Check the address and try again.',
        );
      }
      return {};
    },
  });

  app.route({
    ...accountEndpoints.verifyCode,
    handler: async ({ body: { email, code } }) => {
      const result = await runTransaction(context, async (transaction) => {
        const refusal = await redeemSignInCode(transaction, email, code);
        return refusal ?? createAuthSession(transaction, email);
      });
      if (result instanceof HttpError) throw result;
      return result;
    },
  });
}
