import path from 'node:path';

import { readMigrationFiles } from 'drizzle-orm/migrator';

import { runWithConnection } from '../../src/database/connections.ts';

const MIGRATIONS = readMigrationFiles({
  migrationsFolder: path.join(import.meta.dirname, '../../drizzle'),
});

/** Gives the empty database at `url` the first `migrationCount` migrations, then runs `dataSql`. */
export function restoreDatabase(url, migrationCount, dataSql) {
  return runWithConnection(url, async (client) => {
    await client.query(`create schema drizzle;
      create table drizzle.__drizzle_migrations (id serial primary key, hash text, created_at bigint)`);
    for (const { sql, hash, folderMillis } of MIGRATIONS.slice(0, migrationCount)) {
      await client.query(sql.join(''));
      await client.query('insert into drizzle.__drizzle_migrations values (default, $1, $2)', [
        hash,
        folderMillis,
      ]);
    }
    await client.query(dataSql);
  });
}
