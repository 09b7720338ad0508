import { type Column, type SQL, sql } from 'drizzle-orm';

/**
 * An array parameter of a prepared query. The subquery hides the array's length, so that PostgreSQL
 * keeps one generic plan instead of planning each execution.
 */
export function toArrayParameter(parameterName: string, elementType: string): SQL {
  const arrayType = sql.raw(`${elementType}[]`);
  return sql`(select ${sql.placeholder(parameterName)}::${arrayType})::${arrayType}`;
}

/** For a prepared query whose parameter `parameterName` is an array. */
export function matchAnyValue(column: Column, parameterName: string): SQL {
  return sql`${column} = any(${toArrayParameter(parameterName, column.getSQLType())})`;
}
