import { MS_PER_MINUTE, MS_PER_SECOND } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import { hashToken } from '../access/tokens.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../errors/apiError.ts';

const WINDOW_MINUTES = 15;

const RATE_LIMITS = {
  failedGuesses: { limit: 10, description: 'failed password or code guesses per account' },
  emails: { limit: 5, description: 'e-mails to one address' },
  /** High enough for a whole field that registers on one clubhouse network. */
  signInRequests: { limit: 2000, description: 'sign-in requests per client address' },
};

type RateLimitName = keyof typeof RATE_LIMITS;

/** Hashed, so that the table holds no e-mail or client address. */
function createKey(name: RateLimitName, subject: string): string {
  return `${name}:${hashToken(subject)}`;
}

/**
 * Counters in PostgreSQL, shared by all processes. They use a connection of their own, so that a
 * rollback does not undo them. Do not call this service inside a transaction: concurrent
 * transactions that each wait for a second connection exhaust the pool.
 */
@Injectable()
export class RateLimitsService {
  private readonly counters: RateLimiterPostgres;

  constructor(database: Database) {
    this.counters = new RateLimiterPostgres({
      storeClient: database.pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      points: Number.MAX_SAFE_INTEGER,
      duration: (WINDOW_MINUTES * MS_PER_MINUTE) / MS_PER_SECOND,
    });
  }

  /** Counts one use by `subject`, and throws `rate_limited` past the limit. */
  async consumeLimit(name: RateLimitName, subject: string): Promise<void> {
    const { limit, description } = RATE_LIMITS[name];
    const { consumedPoints, msBeforeNext } = await this.counters.consume(createKey(name, subject));
    if (consumedPoints <= limit) return;
    throw new ApiError(
      'rate_limited',
      `Exceeded the limit of ${limit} ${description} per ${WINDOW_MINUTES} minutes`,
      {
        limit,
        retryAfterSeconds: Math.ceil(msBeforeNext / MS_PER_SECOND),
      },
    );
  }

  /**
   * Runs a password or code check for `account`. A result of undefined is a failed guess.
   * The guess is counted first and refunded on success, so parallel requests cannot pass the limit.
   */
  async limitGuesses<Result>(
    account: string,
    checkGuess: () => Promise<Result | undefined>,
  ): Promise<Result | undefined> {
    await this.consumeLimit('failedGuesses', account);
    const result = await checkGuess();
    if (result !== undefined) await this.counters.reward(createKey('failedGuesses', account));
    return result;
  }
}
