import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable, isLockConflict, unwrapQueryError } from '../db/errors';
import { HttpError } from './errors';

const BYTES_PER_MIB = 1024 * 1024;

function toHttpError(error: FastifyError, request: FastifyRequest): HttpError {
  if (error.validation) {
    const [{ instancePath, message }] = error.validation;
    const field = instancePath.slice(1) || error.validationContext;
    return new HttpError(400, 'invalidInput', `${message} (${field})`);
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limitMib = request.routeOptions.bodyLimit / BYTES_PER_MIB;
    return new HttpError(413, 'bodyTooLarge', `The request body exceeds ${limitMib} MiB`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new HttpError(error.statusCode, 'invalidRequest', error.message);
  }
  request.log.error(
    { err: unwrapQueryError(error), route: request.routeOptions.url },
    'request failed',
  );
  return isDatabaseUnavailable(error) || isLockConflict(error)
    ? new HttpError(503, 'unavailable', 'The service is unavailable. Try again shortly.')
    : new HttpError(500, 'internalError', 'Something went wrong on the server. Try again.');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, retryAfterS } =
    error instanceof HttpError ? error : toHttpError(error, request);
  if (retryAfterS !== undefined) reply.header('Retry-After', retryAfterS);
  reply.status(statusCode).send({ code, message });
}

export function handleNotFound(_request: FastifyRequest, reply: FastifyReply): void {
  reply.status(404).send({ code: 'notFound', message: 'This call does not exist' });
}
