import { AsyncLocalStorage } from 'node:async_hooks';

import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type pg from 'pg';

import { SERVER_CONFIG, type ServerConfig } from '../config/serverConfig.ts';
import { isConnectionFailure } from './connectionFailure.ts';
import { createPool } from './connections.ts';

export type DrizzleClient = PgDatabase<NodePgQueryResultHKT>;

type QueryParameters = Record<string, unknown>;

interface PreparedQuery<Result> {
  execute: (parameters: QueryParameters) => Promise<Result>;
}

export interface PreparableQuery<Result> {
  prepare: (name: string) => PreparedQuery<Result>;
}

/** The pool or one of its connections, with the queries that were prepared for it. */
interface Executor {
  client: DrizzleClient;
  queriesByName: Map<string, PreparedQuery<unknown>>;
}

interface Transaction {
  executor: Executor;
  commitCallbacks: (() => void)[];
}

function createExecutor(connection: pg.Pool | pg.PoolClient): Executor {
  return { client: drizzle(connection, { casing: 'snake_case' }), queriesByName: new Map() };
}

@Injectable()
export class Database implements OnApplicationShutdown {
  readonly pool: pg.Pool;
  private readonly poolExecutor: Executor;
  private readonly connectionExecutors = new WeakMap<pg.PoolClient, Executor>();
  private readonly currentTransaction = new AsyncLocalStorage<Transaction>();

  constructor(@Inject(SERVER_CONFIG) config: ServerConfig) {
    this.pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
    this.poolExecutor = createExecutor(this.pool);
  }

  /** The enclosing transaction, or the pool outside one. */
  get client(): DrizzleClient {
    return this.executor.client;
  }

  get isInTransaction(): boolean {
    return this.currentTransaction.getStore() !== undefined;
  }

  /** Identifies the enclosing transaction, as the key of a `WeakMap`. Undefined outside one. */
  get transactionKey(): object | undefined {
    return this.currentTransaction.getStore();
  }

  private get executor(): Executor {
    return this.currentTransaction.getStore()?.executor ?? this.poolExecutor;
  }

  /**
   * For frequent queries, which take longer to build and plan than to run. The result of
   * `buildQuery` is cached by `name`, so it must read all of `parameters` with `sql.placeholder`.
   */
  runPreparedQuery<Result>(
    name: string,
    parameters: QueryParameters,
    buildQuery: (client: DrizzleClient) => PreparableQuery<Result>,
  ): Promise<Result> {
    const { client, queriesByName } = this.executor;
    const query = queriesByName.get(name) ?? buildQuery(client).prepare(name);
    queriesByName.set(name, query);
    // A name always belongs to the same `buildQuery`, and so to the same `Result`.
    return query.execute(parameters) as Promise<Result>;
  }

  /** Every repository call inside `work` joins one transaction. A nested call joins the outer one. */
  async runInTransaction<Result>(work: () => Promise<Result>): Promise<Result> {
    if (this.isInTransaction) return work();

    const commitCallbacks: Transaction['commitCallbacks'] = [];
    const connection = await this.pool.connect();
    const executor = this.connectionExecutors.get(connection) ?? createExecutor(connection);
    this.connectionExecutors.set(connection, executor);
    const result = await executor.client
      .transaction(() => this.currentTransaction.run({ executor, commitCallbacks }, work))
      .catch((error: unknown) => {
        // `true` closes the connection, which may still be inside the transaction.
        connection.release(isConnectionFailure(error));
        throw error;
      });
    connection.release();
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
