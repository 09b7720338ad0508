import { sql } from 'drizzle-orm';
import { index, type IndexBuilder } from 'drizzle-orm/pg-core';

/** Finds any part of a name without an extension. A migration defines `name_suffixes`. */
export function createNameSuffixIndex(tableName: string, columnName: string): IndexBuilder {
  return (
    index(`${tableName}_name_suffixes_index`)
      .using('gin', sql.raw(`name_suffixes(${columnName})`))
      // Every search would otherwise read the list of entries that await a vacuum.
      .with({ fastupdate: 'off' })
  );
}

export function createLowerNameIndex(tableName: string, columnName: string): IndexBuilder {
  return index(`${tableName}_lower_name_index`).on(sql.raw(`lower(${columnName})`));
}
