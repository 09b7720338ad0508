import { Injectable } from '@nestjs/common';
import DataLoader from 'dataloader';
import { and, eq, gt, lt, ne } from 'drizzle-orm';

import { BATCH_OPTIONS } from '../database/batchOptions.ts';
import { matchAnyValue } from '../database/conditions.ts';
import { Database } from '../database/database.ts';
import { NOW } from '../database/schema/columns.ts';
import { sessions } from '../database/schema/index.ts';

export interface Session {
  id: string;
  userId: string;
}

@Injectable()
export class SessionsRepository {
  private readonly sessionLoader: DataLoader<string, Session | undefined>;

  constructor(private readonly database: Database) {
    const selectSessions = database.client
      .select({ id: sessions.id, userId: sessions.userId, tokenHash: sessions.tokenHash })
      .from(sessions)
      .where(and(matchAnyValue(sessions.tokenHash, 'tokenHashes'), gt(sessions.expiresAt, NOW)))
      .prepare('select_sessions');

    // Every request needs this lookup, so it is batched.
    this.sessionLoader = new DataLoader(async (tokenHashes) => {
      const rows = await selectSessions.execute({ tokenHashes });
      const sessionsByTokenHash = new Map(
        rows.map(({ id, userId, tokenHash }) => [tokenHash, { id, userId }]),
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

  async canResetPassword(sessionId: string): Promise<boolean> {
    const condition = and(eq(sessions.id, sessionId), gt(sessions.passwordResetExpiresAt, NOW));
    return (await this.database.client.$count(sessions, condition)) > 0;
  }

  async deleteSession(sessionId: string): Promise<void> {
    await this.database.client.delete(sessions).where(eq(sessions.id, sessionId));
  }

  async deleteUserSessions(userId: string, retainedSessionId?: string): Promise<void> {
    await this.database.client
      .delete(sessions)
      .where(
        and(
          eq(sessions.userId, userId),
          retainedSessionId ? ne(sessions.id, retainedSessionId) : undefined,
        ),
      );
  }

  async deleteExpiredSessions(): Promise<void> {
    await this.database.client.delete(sessions).where(lt(sessions.expiresAt, NOW));
  }
}
