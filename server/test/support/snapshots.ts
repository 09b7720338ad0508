import { Database } from '../../src/database/database.ts';

/** Copies every table's rows. `restoreRows()` puts them back. */
export async function createDatabaseSnapshot(server) {
  const { pool } = server.app.get(Database);
  const { rows: tables } = await pool.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const names = tables.map(({ tablename }) => tablename);
  const columns = names.map((name) => `(select json_agg(row)::text from ${name} row)`);
  const { rows } = await pool.query({ text: `select ${columns.join()}`, rowMode: 'array' });

  // Foreign keys are checked at the end of a statement, so each covers all tables.
  const deletions = names.map((name) => `delete_${name} as (delete from ${name})`);
  const insertions = names.map(
    (name, index) =>
      `insert_${name} as (insert into ${name} overriding system value select * from json_populate_recordset(null::${name}, $${index + 1}))`,
  );

  async function restoreRows() {
    await pool.query(`with ${deletions.join()} select`);
    await pool.query(`with ${insertions.join()} select`, rows[0]);
  }
  return { restoreRows };
}
