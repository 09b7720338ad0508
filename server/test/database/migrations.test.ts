import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { readMigrationFiles } from 'drizzle-orm/migrator';
import { omit } from 'es-toolkit';
import { expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase } from '../../dev/databases.ts';
import { runWithConnection } from '../../src/database/connections.ts';
import { migrateDatabase } from '../../src/database/migrateDatabase.ts';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../drizzle');

/** A database as the first release leaves it, with the rows of initialRelease.sql. */
async function createInitialDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  const [initial] = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  await runWithConnection(url, async (client) => {
    await client.query(initial.sql.join(''));
    await client.query(`create schema drizzle;
      create table drizzle.__drizzle_migrations (id serial primary key, hash text, created_at bigint)`);
    await client.query('insert into drizzle.__drizzle_migrations values (default, $1, $2)', [
      initial.hash,
      initial.folderMillis,
    ]);
    await client.query(await readFile(new URL('initialRelease.sql', import.meta.url), 'utf8'));
  });
  return url;
}

function readTables(url) {
  return runWithConnection(url, async (client) => {
    const { rows: tables } = await client.query(
      "select tablename from pg_tables where schemaname = 'public'",
    );
    const rowsByTable = {};
    for (const { tablename } of tables)
      rowsByTable[tablename] = (await client.query(`select * from ${tablename}`)).rows;
    return rowsByTable;
  });
}

it('keeps every value that the first release stored', async () => {
  const url = await createInitialDatabase();
  const storedTables = await readTables(url);

  await migrateDatabase(url);

  expect(storedTables.hole_logs).toHaveLength(1);
  expect(await readTables(url)).toMatchObject(omit(storedTables, ['holes']));
});
