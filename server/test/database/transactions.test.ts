import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';

import { Database } from '../../src/database/database.ts';
import { clubs } from '../../src/database/schema/index.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

it("runs a transaction's concurrent queries without pg's deprecation warning", async () => {
  const database = server.app.get(Database);
  const emitWarning = vi.spyOn(process, 'emitWarning');
  onTestFinished(() => emitWarning.mockRestore());

  await database.runInTransaction(() =>
    Promise.all([1, 2, 3].map(() => database.client.$count(clubs))),
  );

  expect(emitWarning).not.toHaveBeenCalled();
});

it('gives each concurrent query of a transaction its own result', async () => {
  const database = server.app.get(Database);
  const selectValue = (value) =>
    database.runPreparedQuery('select_value', { value }, (client) =>
      client.select({ value: sql`${sql.placeholder('value')}::int` }).from(sql`(select) as row`),
    );

  const results = await database.runInTransaction(() => Promise.all([1, 2, 3].map(selectValue)));

  expect(results.flat()).toEqual([{ value: 1 }, { value: 2 }, { value: 3 }]);
});

it('rolls back the concurrent queries of a transaction when one fails', async () => {
  const database = server.app.get(Database);
  const insertClub = (name) => database.client.insert(clubs).values({ name });

  const transaction = database.runInTransaction(() =>
    Promise.all(['First', null, 'Third'].map(insertClub)),
  );

  await expect(transaction).rejects.toThrow();
  expect(await server.database.$count(clubs)).toBe(0);
});
