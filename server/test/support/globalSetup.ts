import path from 'node:path';

import { createTemporaryDatabase } from '../../dev/databases.ts';
import { migrateDatabase } from '../../src/database/migrateDatabase.ts';

/** Migrates one database, which each test file copies. A copy takes a seventh of a migration's time. */
export default async function createTemplateDatabase(project) {
  const { url, drop } = await createTemporaryDatabase();
  await migrateDatabase(url);
  project.provide('templateDatabaseName', path.basename(new URL(url).pathname));
  return drop;
}
