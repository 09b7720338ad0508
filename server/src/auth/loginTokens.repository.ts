import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { and, eq, gt, inArray, lt, or, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { NOW } from '../database/schema/columns.ts';
import { loginTokens } from '../database/schema/index.ts';

type LoginToken = typeof loginTokens.$inferSelect;

export const MAX_CODE_ATTEMPTS = 5;

@Injectable()
export class LoginTokensRepository {
  constructor(private readonly database: Database) {}

  async insertToken(token: typeof loginTokens.$inferInsert): Promise<void> {
    await this.database.client.insert(loginTokens).values(token);
  }

  /** Deletes a valid token and returns it. Of concurrent callers, one gets it. */
  async consumeToken(
    tokenHash: string,
    purpose: LoginToken['purpose'],
  ): Promise<LoginToken | undefined> {
    const [token] = await this.database.client
      .delete(loginTokens)
      .where(
        and(
          eq(loginTokens.tokenHash, tokenHash),
          eq(loginTokens.purpose, purpose),
          gt(loginTokens.expiresAt, NOW),
        ),
      )
      .returning();
    return token;
  }

  /** Invalidates the address's unused links, and the user's pending changes of address. */
  async deleteTokens(
    user: { id: string; email: string },
    purposes: LoginToken['purpose'][],
  ): Promise<void> {
    const isOwnToken = and(
      eq(loginTokens.email, user.email),
      inArray(loginTokens.purpose, purposes),
    );
    await this.database.client
      .delete(loginTokens)
      .where(or(isOwnToken, eq(loginTokens.userId, user.id)));
  }

  /** Counts one attempt against each of the address's codes, and returns those that allowed it. */
  recordCodeAttempt(email: string): Promise<LoginToken[]> {
    return this.database.client
      .update(loginTokens)
      .set({ codeAttemptCount: sql`${loginTokens.codeAttemptCount} + 1` })
      .where(
        and(
          eq(loginTokens.email, email),
          eq(loginTokens.purpose, 'magic_link'),
          gt(loginTokens.expiresAt, NOW),
          lt(loginTokens.codeAttemptCount, MAX_CODE_ATTEMPTS),
        ),
      )
      .returning();
  }

  @Cron(CronExpression.EVERY_HOUR)
  async deleteExpiredTokens(): Promise<void> {
    await this.database.client.delete(loginTokens).where(lt(loginTokens.expiresAt, NOW));
  }

  async deleteAllTokens(userId: string, email: string): Promise<void> {
    await this.database.client
      .delete(loginTokens)
      .where(or(eq(loginTokens.email, email), eq(loginTokens.userId, userId)));
  }
}
