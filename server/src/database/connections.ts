import { Logger } from '@nestjs/common';
import pg from 'pg';

import { StartupError } from '../config/serverConfig.ts';

const CONNECTION_TIMEOUT_MS = 7000;

/** A connection whose query exceeds this is closed, so that one that hangs is replaced. */
const QUERY_TIMEOUT_MS = 7000;

/** PostgreSQL then releases the locks of a transaction whose process is gone. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

const KEEPALIVE_DELAY_MS = 5000;

const PLANNER_OPTIONS = [
  // JIT compilation of a season's statistics query takes longer than the query itself.
  '-c jit=off',
  // The default assumes a spinning disk, and scans every season's hole logs to report on one.
  '-c random_page_cost=1.1',
];

const logger = new Logger('Database');

function logConnectionError(error: Error): void {
  logger.warn(`PostgreSQL connection failed: ${error.message}`);
}

export function createPool(databaseUrl: string, maxConnections: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    options: PLANNER_OPTIONS.join(' '),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // A transaction's concurrent queries share its connection, which pg supports only in this mode.
    pipeline: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
  });
  // The pool reports errors of idle clients only. An unhandled 'error' event ends the process.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** Runs `work` on a connection of its own. Throws `StartupError` when none can be opened. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const address = `postgres://${client.user}@${client.host}:${client.port}/${client.database}`;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${address} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
