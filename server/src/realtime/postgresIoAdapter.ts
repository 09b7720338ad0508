import { setTimeout } from 'node:timers/promises';

import { type INestApplication, Logger } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Server, ServerOptions } from 'socket.io';

import { createPool } from '../database/connections.ts';

const POOL_SIZE = 4;
const PROBE_INTERVAL_MS = 4000;
const CLOSE_TIMEOUT_MS = 3000;

/** Clients send only the handshake. */
const MAX_CLIENT_PACKET_BYTES = 4096;

/** Each ping costs a phone mobile data. Proxies close a connection that is idle for 60 s. */
const PING_INTERVAL_MS = 50_000;

/** The adapter never releases a LISTEN client that lost its connection, which would fill `pool`. */
function releaseClosedClients(pool: pg.Pool): void {
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) =>
    client.on('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    }),
  );
}

/** A LISTEN client sends no query, so it would never notice that its connection hangs. */
function probeListeningClients(pool: pg.Pool): void {
  pool.on('connect', (client) => {
    const timer = setInterval(() => {
      if (client.listenerCount('notification') === 0) return;
      // Repeating a LISTEN changes nothing, and keeps the client recognisable in pg_stat_activity.
      client.query('LISTEN fairpace_probe').catch(() => client.connection.stream.destroy());
    }, PROBE_INTERVAL_MS).unref();
    client.on('end', () => clearInterval(timer));
  });
}

/** Resolves once the client that handles notifications has completed its LISTEN query. */
function waitForSubscription(pool: pg.Pool): Promise<void> {
  return new Promise((resolve) => {
    pool.on('connect', (client) =>
      client.on('drain', () => {
        if (client.listenerCount('notification') > 0) setImmediate(resolve);
      }),
    );
  });
}

/** While PostgreSQL is unreachable, a step of the relay's shutdown may never complete. */
function waitWithTimeout(step: Promise<void>): Promise<void> {
  return Promise.race([step, setTimeout(CLOSE_TIMEOUT_MS, undefined, { ref: false })]);
}

/** Relays Socket.IO events between server processes through PostgreSQL. */
export class PostgresIoAdapter extends IoAdapter {
  private readonly pool: pg.Pool;
  private readonly subscription: Promise<void>;

  constructor(app: INestApplication, databaseUrl: string) {
    super(app);
    this.pool = createPool(databaseUrl, POOL_SIZE);
    releaseClosedClients(this.pool);
    probeListeningClients(this.pool);
    this.subscription = waitForSubscription(this.pool);
  }

  override createIOServer(port: number, options: ServerOptions): Server {
    const server = super.createIOServer(port, {
      ...options,
      transports: ['websocket'],
      serveClient: false,
      pingInterval: PING_INTERVAL_MS,
      maxHttpBufferSize: MAX_CLIENT_PACKET_BYTES,
    });
    // Frees memory per socket. Socket.IO allows a null request, and nothing else reads it.
    server.engine.on('connection', (connection: { request: unknown }) => {
      connection.request = null;
    });
    server.adapter(
      createAdapter(this.pool, {
        errorHandler: (error) =>
          Logger.warn(`Event relay failed: ${error.message}`, PostgresIoAdapter.name),
      }),
    );
    return server;
  }

  /** An adapter that is closed while it subscribes keeps its client, and `pool.end` never resolves. */
  override async close(server: Server): Promise<void> {
    await waitWithTimeout(this.subscription);
    await super.close(server);
  }

  override async dispose(): Promise<void> {
    await waitWithTimeout(this.pool.end());
  }
}
