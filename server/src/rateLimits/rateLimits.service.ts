import { MS_PER_MINUTE, MS_PER_SECOND } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import { hashToken } from '../access/tokens.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../errors/apiError.ts';

const WINDOW_MINUTES = 15;

const RATE_LIMITS = {
  failedGuesses: { limit: 10, description: 'failed password or join code guesses per account' },
  /** Apart from `failedGuesses`, so that wrong passwords do not block an e-mailed code. */
  failedLoginCodes: { limit: 10, description: 'failed sign-in code guesses per address' },
  /** Golfers without an account share the clubhouse's network address. */
  failedGuestCodes: { limit: 100, description: 'unknown codes per client address' },
  /** High enough for every golfer whom one poster can start from several tees. */
  guestSessions: { limit: 60, description: 'guest sessions per code' },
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

  /** Returns a use that `consumeLimit` counted. */
  async refundLimit(name: RateLimitName, subject: string): Promise<void> {
    await this.counters.reward(createKey(name, subject));
  }

  /**
   * Runs a password or code check for `subject`. A result of undefined is a failed guess.
   * The guess is counted first and refunded on success, so parallel requests cannot pass the limit.
   */
  async limitGuesses<Result>(
    subject: string,
    checkGuess: () => Promise<Result | undefined>,
    name: RateLimitName = 'failedGuesses',
  ): Promise<Result | undefined> {
    await this.consumeLimit(name, subject);
    const result = await checkGuess();
    if (result !== undefined) await this.refundLimit(name, subject);
    return result;
  }
}
