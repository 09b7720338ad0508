import { type Column, type SQL, sql } from 'drizzle-orm';

/**
 * The values of a prepared INSERT or UPDATE, each from the parameter of its column's name. Drizzle's
 * own placeholders pass null to the column's encoder, which would store it as 1970 or as JSON.
 */
export function createPlaceholders<Key extends string>(
  table: Record<NoInfer<Key>, Column>,
  keys: readonly Key[],
): Record<Key, SQL> {
  const entries = keys.map((key) => {
    const encoder = {
      mapToDriverValue: (value: unknown) =>
        value === null ? null : table[key].mapToDriverValue(value),
    };
    return [key, sql`${sql.param(sql.placeholder(key), encoder)}`];
  });
  // `Object.fromEntries` widens the keys to `string`.
  return Object.fromEntries(entries) as Record<Key, SQL>;
}
