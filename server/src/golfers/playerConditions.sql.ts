// Conditions for `selectClubPlayers`. A migration defines `fold_name` and `name_suffixes`.
import { and, type Column, inArray, isNull, type SQL, sql } from 'drizzle-orm';

import { users } from '../database/schema/index.ts';
import type { NameSource } from './clubPlayers.sql.ts';

/** An account, or else a name in any case. */
export interface Golfer {
  userId?: string | null;
  name: string;
}

/** Tests each row, so it suits a few rows with many matches. */
export function containsTerms(name: Column, terms: string[]): SQL | undefined {
  return and(...terms.map((term) => sql`strpos(fold_name(${name}), fold_name(${term})) > 0`));
}

/** `containsTerms` through the index: a name contains a term when one of its suffixes starts with it. */
export function hasSuffixesWithTerms(name: Column, terms: string[]): SQL | undefined {
  return and(
    ...terms.map((term) => {
      const quotedTerm = sql`array_to_tsvector(array[fold_name(${term})])::text`;
      return sql`name_suffixes(${name}) @@ (${quotedTerm} || ':*')::tsquery`;
    }),
  );
}

export function listGolferConditions(source: NameSource, golfers: Golfer[]): (SQL | undefined)[] {
  const userIds = golfers.flatMap(({ userId }) => userId ?? []);
  const lowerNames = golfers.flatMap(({ userId, name }) => (userId ? [] : sql`lower(${name})`));
  const conditions = [];
  if (userIds.length > 0 && source.userId) conditions.push(inArray(source.userId, userIds));
  if (lowerNames.length > 0 && source.name !== users.displayName) {
    // The subquery hides the number of names, for which PostgreSQL would read all event rounds.
    const isListedName = sql`lower(${source.name}) = any((select array[${sql.join(lowerNames, sql`, `)}])::text[])`;
    conditions.push(and(source.userId && isNull(source.userId), isListedName));
  }
  return conditions;
}
