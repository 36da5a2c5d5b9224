import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Like `inArray`, with one array parameter however many values there are. */
export function isAnyOf(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** The `YYYY-MM-DD` day of `timestamp` in `timeZone`. */
export function selectLocalDay(timestamp: SQLWrapper, timeZone: SQLWrapper | string): SQL<string> {
  return sql`to_char(${timestamp} at time zone ${timeZone}, 'YYYY-MM-DD')`;
}
