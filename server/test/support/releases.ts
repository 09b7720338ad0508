import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { readMigrationFiles } from 'drizzle-orm/migrator';
import { onTestFinished } from 'vitest';

import { createTemporaryDatabase } from '../../dev/databases.ts';
import { runWithConnection } from '../../src/database/connections.ts';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../drizzle');

/** A database with the first `migrationCount` migrations and the rows of `sqlFileUrl`. Returns its URL. */
export async function createReleaseDatabase(migrationCount, sqlFileUrl) {
  const { url, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  await runWithConnection(url, async (client) => {
    await client.query(`create schema drizzle;
      create table drizzle.__drizzle_migrations (id serial primary key, hash text, created_at bigint)`);
    for (const { sql, hash, folderMillis } of migrations.slice(0, migrationCount)) {
      await client.query(sql.join(''));
      await client.query('insert into drizzle.__drizzle_migrations values (default, $1, $2)', [
        hash,
        folderMillis,
      ]);
    }
    await client.query(await readFile(sqlFileUrl, 'utf8'));
  });
  return url;
}
