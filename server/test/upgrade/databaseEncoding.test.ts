import { expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase } from '../../dev/databases.ts';
import { runWithConnection } from '../../src/database/connections.ts';
import { migrateDatabase } from '../../src/database/migrateDatabase.ts';

it('indexes a name with accents in a database whose encoding is SQL_ASCII', async () => {
  const database = await createTemporaryDatabase('template0', "ENCODING 'SQL_ASCII' LOCALE 'C'");
  onTestFinished(database.drop);
  await migrateDatabase(database.url);

  const { rows } = await runWithConnection(database.url, async (client) => {
    await client.query('insert into users (display_name) values ($1)', ["Zoë O'Brien"]);
    return client.query(
      "select display_name from users where name_suffixes(display_name) @@ 'obri:*'::tsquery",
    );
  });

  expect(rows).toEqual([{ display_name: "Zoë O'Brien" }]);
});
