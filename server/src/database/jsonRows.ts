import { type Column, is, type SQL, sql } from 'drizzle-orm';
import { PgColumn } from 'drizzle-orm/pg-core';
import type { TypedQueryBuilder } from 'drizzle-orm/query-builders/query-builder';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

import { toEpochMs } from './epochTime.ts';

// A round trip costs the process more than a small subquery costs PostgreSQL. With these functions,
// one statement returns the results of several queries.

export type RowQuery<Row> = TypedQueryBuilder<unknown, { row: Row }[]>;

function toJsonValue(field: Column | SQL): Column | SQL {
  return is(field, PgColumn) && field.getSQLType().startsWith('timestamp')
    ? toEpochMs(field)
    : field;
}

/** `fields` as one JSON value. An instant becomes a `Timestamp`. A field's `mapWith` is not applied. */
export function toJsonObject<Fields extends Record<string, Column | SQL>>(
  fields: Fields,
): SQL<SelectResultFields<Fields>> {
  const properties = Object.entries(fields).map(
    ([name, field]) => sql`${sql.raw(`'${name}'`)}, ${toJsonValue(field)}`,
  );
  return sql`json_build_object(${sql.join(properties, sql`, `)})`;
}

/** Every `row` of `query`, in its order. */
export function selectJsonArray<Row>(query: RowQuery<Row>): SQL<Row[]> {
  return sql`to_json(array${query})`;
}

/** The `row` of a query that returns at most one. */
export function selectJsonRow<Row>(query: RowQuery<Row>): SQL<Row | null> {
  return sql`${query}`;
}
