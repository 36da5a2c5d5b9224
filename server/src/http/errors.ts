import { SECOND_MS } from '@swathline/domain/time';

/** A refusal. The app shows `message` to the user. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly retryAfterS?: number,
  ) {
    super(message);
  }
}

export function createNotFoundError(recordName: string): HttpError {
  return new HttpError(
    404,
    'notFound',
    `This ${recordName} does not exist, or you have no access to it`,
  );
}

export function createDeviceTokenError(): HttpError {
  return new HttpError(401, 'unauthorized', 'The device token is not valid');
}

export function createRateLimitError(reason: string, now: Date, retryAt: Date): HttpError {
  const retryAfterS = Math.ceil((retryAt.getTime() - now.getTime()) / SECOND_MS);
  const wait = retryAfterS > 60 ? `${Math.ceil(retryAfterS / 60)} min` : `${retryAfterS} s`;
  return new HttpError(429, 'tooManyAttempts', `${reason}. Try again in ${wait}.`, retryAfterS);
}
