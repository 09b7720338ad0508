import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { runWithConnection } from '#server/database/connections';

import { DEVELOPMENT_DATABASE_URL, replaceDatabaseName } from './databaseUrl.ts';

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

function runMaintenanceQuery(query: string, values?: string[]): Promise<pg.QueryResult> {
  return runWithConnection(replaceDatabaseName('postgres'), (client) =>
    client.query(query, values),
  );
}

export async function ensureDevelopmentDatabase(): Promise<void> {
  const name = decodeURIComponent(new URL(DEVELOPMENT_DATABASE_URL).pathname.slice(1));
  const { rowCount } = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (rowCount === 0) await runMaintenanceQuery(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
}

/** Creates a copy of `templateName`, empty by default, on the server that `DATABASE_URL` names. */
export async function createTemporaryDatabase(
  templateName = 'template0',
  optionsSql = "ENCODING 'UTF8'",
): Promise<TemporaryDatabase> {
  const name = `fairpace_temporary_${randomBytes(6).toString('hex')}`;
  await runMaintenanceQuery(
    `CREATE DATABASE ${name} TEMPLATE ${pg.escapeIdentifier(templateName)} ${optionsSql}`,
  );
  return {
    url: replaceDatabaseName(name),
    drop: async () => {
      await runMaintenanceQuery(`DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
