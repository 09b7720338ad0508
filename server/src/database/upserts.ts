import { type SQL, sql } from 'drizzle-orm';
import { snakeCase } from 'es-toolkit';

/** The `set` of `onConflictDoUpdate` that copies these columns from the row being inserted. */
export function pickExcludedColumns<Key extends string>(keys: Key[]): Record<Key, SQL> {
  const entries = keys.map((key) => [key, sql`excluded.${sql.identifier(snakeCase(key))}`]);
  // `Object.fromEntries` widens the keys to `string`.
  return Object.fromEntries(entries) as Record<Key, SQL>;
}
