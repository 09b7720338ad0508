import { type Column, type SQL, sql } from 'drizzle-orm';

export function toEpochMs(column: Column): SQL {
  return sql`(date_part('epoch', ${column}) * 1000)::bigint`;
}
