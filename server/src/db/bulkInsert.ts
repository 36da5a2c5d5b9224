import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

/**
 * A prepared INSERT whose one parameter is the rows as JSON, which is far cheaper to build than
 * VALUES. `clauses` follow it.
 */
export function defineBulkInsert(table: PgTable, clauses: string): { name: string; text: string } {
  const tableName = getTableName(table);
  const columns = Object.entries(getTableColumns(table)).filter(
    ([, column]) => !column.generatedIdentity,
  );
  const names = columns.map(([key]) => `"${toSnakeCase(key)}"`);
  const definitions = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`);
  return {
    name: `bulk_insert_${tableName}`,
    text: `insert into ${tableName} (${names.join()})
      select * from json_to_recordset($1) as source(${definitions.join()}) ${clauses}`,
  };
}
