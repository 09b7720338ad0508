import { type Column, type SQL, sql } from 'drizzle-orm';

/**
 * For a prepared query whose parameter `parameterName` is an array of UUIDs. The subquery hides the
 * array's length, so that PostgreSQL keeps one generic plan instead of planning each execution.
 */
export function matchAnyId(column: Column, parameterName: string): SQL {
  return sql`${column} = any((select ${sql.placeholder(parameterName)}::uuid[])::uuid[])`;
}
