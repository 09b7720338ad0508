import { getTableColumns, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { isNil, snakeCase } from 'es-toolkit';

import type { DrizzleClient } from '#server/database/database';

/**
 * Inserts any number of rows with one array parameter per column. Drizzle's `values()` binds one
 * parameter per cell, and PostgreSQL allows 65,535. Every row must have the keys of the first.
 */
export async function insertRows<Table extends PgTable>(
  client: DrizzleClient,
  table: Table,
  rows: (Table['$inferInsert'] & Record<string, unknown>)[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;

  const columns = Object.entries(getTableColumns<PgTable>(table)).filter(
    ([key]) => key in firstRow,
  );
  const names = columns.map(([key]) => sql.identifier(snakeCase(key)));
  const arrays = columns.map(([key, column]) => {
    const values = rows.map((row) => (isNil(row[key]) ? null : column.mapToDriverValue(row[key])));
    return sql`${sql.param(values)}::${sql.raw(column.getSQLType())}[]`;
  });
  await client.execute(sql`insert into ${table} ${names} select * from unnest${arrays}`);
}
