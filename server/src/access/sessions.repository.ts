import type { Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import DataLoader from 'dataloader';
import { and, eq, gt, lt, ne, sql } from 'drizzle-orm';

import { BATCH_OPTIONS } from '../database/batchOptions.ts';
import { matchAnyValue } from '../database/conditions.ts';
import { Database } from '../database/database.ts';
import { toJsonObject } from '../database/jsonRows.ts';
import { NOW } from '../database/schema/columns.ts';
import { type SessionEndReason, sessions, users } from '../database/schema/index.ts';

export interface Session {
  id: string;
  userId: string;
  isGuest: boolean;
}

export const SESSION_FIELDS = {
  id: sessions.id,
  userId: sessions.userId,
  isGuest: sql<boolean>`${users.guestFlightId} is not null`,
};

export const IS_VALID_SESSION = gt(sessions.expiresAt, NOW);

@Injectable()
export class SessionsRepository {
  private readonly sessionLoader: DataLoader<string, Session | undefined>;

  constructor(private readonly database: Database) {
    const selectSessions = database.client
      .select({ session: toJsonObject(SESSION_FIELDS), tokenHash: sessions.tokenHash })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(and(matchAnyValue(sessions.tokenHash, 'tokenHashes'), IS_VALID_SESSION))
      .prepare('select_sessions');

    // Every upload of fixes needs this lookup, so it is batched.
    this.sessionLoader = new DataLoader(async (tokenHashes) => {
      const rows = await selectSessions.execute({ tokenHashes });
      const sessionsByTokenHash = new Map(
        rows.map(({ tokenHash, session }) => [tokenHash, session]),
      );
      return tokenHashes.map((tokenHash) => sessionsByTokenHash.get(tokenHash));
    }, BATCH_OPTIONS);
  }

  findSession(tokenHash: string): Promise<Session | undefined> {
    return this.sessionLoader.load(tokenHash);
  }

  async insertSession(session: typeof sessions.$inferInsert): Promise<void> {
    await this.database.client.insert(sessions).values(session);
  }

  /** Why the expired session with this token ended. Undefined for an unknown token. */
  async findEndReason(tokenHash: string): Promise<SessionEndReason | 'expired' | undefined> {
    const [session] = await this.database.client
      .select({ endReason: sessions.endReason })
      .from(sessions)
      .where(eq(sessions.tokenHash, tokenHash));
    return session && (session.endReason ?? 'expired');
  }

  /** Null for a session that did not start from an e-mail. */
  async findPasswordResetDeadline(sessionId: string): Promise<Timestamp | null> {
    const [session] = await this.database.client
      .select({ deadline: sessions.passwordResetExpiresAt })
      .from(sessions)
      .where(eq(sessions.id, sessionId));
    return session?.deadline ?? null;
  }

  async deleteSession(sessionId: string): Promise<void> {
    await this.database.client.delete(sessions).where(eq(sessions.id, sessionId));
  }

  async expireUserSessions(
    userId: string,
    endReason: SessionEndReason,
    retainedSessionId?: string,
  ): Promise<void> {
    await this.database.client
      .update(sessions)
      // The column rounds to milliseconds, which could otherwise put the expiry in the future.
      .set({ endReason, expiresAt: sql`date_trunc('second', ${NOW})` })
      .where(
        and(
          eq(sessions.userId, userId),
          gt(sessions.expiresAt, NOW),
          retainedSessionId ? ne(sessions.id, retainedSessionId) : undefined,
        ),
      );
  }

  async deleteUserSessions(userId: string): Promise<void> {
    await this.database.client.delete(sessions).where(eq(sessions.userId, userId));
  }

  async deleteSessionsExpiredBefore(time: Timestamp): Promise<void> {
    await this.database.client.delete(sessions).where(lt(sessions.expiresAt, time));
  }
}
