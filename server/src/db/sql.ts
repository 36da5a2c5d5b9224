import { getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

/** Like `inArray`, with one array parameter however many values there are. */
export function isAnyOf(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** An INSERT with all `rows` in one JSON parameter, which is far cheaper to build than VALUES. */
export function createBulkInsert<Table extends PgTable>(
  table: Table,
  rows: Table['$inferInsert'][],
): SQL {
  const columns = Object.entries(getTableColumns(table)).filter(
    ([, column]) => !column.generatedIdentity,
  );
  const names = columns.map(([key]) => `"${toSnakeCase(key)}"`).join();
  const definitions = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join();
  return sql`insert into ${table} (${sql.raw(names)})
    select * from json_to_recordset(${JSON.stringify(rows)}) as source(${sql.raw(definitions)})`;
}

/** The `YYYY-MM-DD` day of `timestamp` in `timeZone`. */
export function selectLocalDay(timestamp: SQLWrapper, timeZone: SQLWrapper | string): SQL<string> {
  return sql`to_char(${timestamp} at time zone ${timeZone}, 'YYYY-MM-DD')`;
}
