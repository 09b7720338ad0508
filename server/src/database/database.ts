import { AsyncLocalStorage } from 'node:async_hooks';

import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type pg from 'pg';

import { SERVER_CONFIG, type ServerConfig } from '../config/serverConfig.ts';
import { createPool } from './connections.ts';

export type DrizzleClient = PgDatabase<NodePgQueryResultHKT>;

interface Transaction {
  client: DrizzleClient;
  commitCallbacks: (() => void)[];
}

@Injectable()
export class Database implements OnApplicationShutdown {
  readonly pool: pg.Pool;
  private readonly poolClient: DrizzleClient;
  private readonly currentTransaction = new AsyncLocalStorage<Transaction>();

  constructor(@Inject(SERVER_CONFIG) config: ServerConfig) {
    this.pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
    this.poolClient = drizzle(this.pool, { casing: 'snake_case' });
  }

  /** The enclosing transaction, or the pool outside one. */
  get client(): DrizzleClient {
    return this.currentTransaction.getStore()?.client ?? this.poolClient;
  }

  /** Every repository call inside `work` joins one transaction. A nested call joins the outer one. */
  async runInTransaction<Result>(work: () => Promise<Result>): Promise<Result> {
    if (this.currentTransaction.getStore()) return work();

    const commitCallbacks: Transaction['commitCallbacks'] = [];
    const result = await this.poolClient.transaction((client) =>
      this.currentTransaction.run({ client, commitCallbacks }, work),
    );
    for (const callback of commitCallbacks) callback();
    return result;
  }

  /** Runs `callback` when the enclosing transaction commits, or immediately outside one. */
  runAfterCommit(callback: () => void): void {
    const transaction = this.currentTransaction.getStore();
    if (transaction) transaction.commitCallbacks.push(callback);
    else callback();
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
