import { createRequire } from 'node:module';
import path from 'node:path';

const { Client } = createRequire(path.resolve('server/package.json'))('pg');

/** For what no API returns, such as stored fixes. */
export async function queryDatabase(query, values) {
  const client = new Client(process.env.DATABASE_URL);
  await client.connect();
  try {
    return (await client.query(query, values)).rows;
  } finally {
    await client.end();
  }
}
