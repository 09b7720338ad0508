import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { is } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { snakeCase, uniq } from 'es-toolkit';
import { expect, it } from 'vitest';

import * as schema from '../../src/database/schema/index.ts';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../../src');

const SOURCES = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((file) => file.endsWith('.ts'))
  .map((file) => ({
    moduleName: file.split(path.sep)[0],
    text: readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'),
  }));

function listWritingModules(tableName) {
  const pattern = new RegExp(
    `\\.(insert|update|delete)\\(${tableName}\\)|(insert into|update|delete from) (${snakeCase(tableName)}\\s+(set|using|where|\\()|\\$\\{${tableName}\\})`,
  );
  return uniq(SOURCES.filter(({ text }) => pattern.test(text)).map(({ moduleName }) => moduleName));
}

it('writes each table from one module', () => {
  const tableNames = Object.keys(schema).filter((name) => is(schema[name], PgTable));
  const writers = tableNames.map((tableName) => [tableName, listWritingModules(tableName)]);

  expect(writers).toContainEqual(['courses', ['courses']]);
  expect(writers.filter(([, moduleNames]) => moduleNames.length > 1)).toEqual([]);
});
