import path from 'node:path';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { runWithConnection } from './connections.ts';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../drizzle');

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runWithConnection(databaseUrl, async (client) => {
    // Serialises processes that start together. Closing the connection releases the lock.
    await client.query("SELECT pg_advisory_lock(hashtext('fairpace_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
