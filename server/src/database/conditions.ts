import { type Column, type SQL, sql } from 'drizzle-orm';

/**
 * For a prepared query whose parameter `parameterName` is an array. The subquery hides the array's
 * length, so that PostgreSQL keeps one generic plan instead of planning each execution.
 */
export function matchAnyValue(column: Column, parameterName: string): SQL {
  const arrayType = sql.raw(`${column.getSQLType()}[]`);
  return sql`${column} = any((select ${sql.placeholder(parameterName)}::${arrayType})::${arrayType})`;
}
