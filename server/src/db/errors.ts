import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;
/** Lock timeout and deadlock. */
const LOCK_CONFLICT_SQLSTATES = ['55P03', '40P01'];
/** node-postgres gives these errors no code. */
const UNAVAILABLE_MESSAGE = /Connection terminated|connection error|timeout exceeded when trying/;

/** Removes Drizzle's wrapper, whose message holds the query's parameters and must not be logged. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError)
    return cause.severity === 'FATAL' || UNAVAILABLE_SQLSTATE.test(cause.code ?? '');
  if (cause instanceof AggregateError) return cause.errors.some(isDatabaseUnavailable);
  return cause instanceof Error && ('syscall' in cause || UNAVAILABLE_MESSAGE.test(cause.message));
}

export function isLockConflict(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && LOCK_CONFLICT_SQLSTATES.includes(cause.code ?? '');
}

export function violatesConstraint(error: unknown, constraintName: string): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.constraint === constraintName;
}

/** One line for a command's standard error. */
export function describeError(error: unknown): string {
  const cause = unwrapQueryError(error);
  if (cause instanceof AggregateError) return describeError(cause.errors[0]);
  const message = cause instanceof Error ? cause.message : String(cause);
  return isDatabaseUnavailable(cause)
    ? `cannot use PostgreSQL at DATABASE_URL: ${message}`
    : message;
}
