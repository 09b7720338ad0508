import { MS_PER_DAY, MS_PER_MINUTE } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';

import { type Session, SessionsRepository } from '../access/sessions.repository.ts';
import { generateToken, hashToken } from '../access/tokens.ts';
import type { SessionEndReason } from '../database/schema/index.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { UsersService } from '../users/users.service.ts';
import type { SignInResponse } from './auth.schemas.ts';

const SESSION_LIFETIME_MS = 180 * MS_PER_DAY;
const PASSWORD_RESET_WINDOW_MS = 15 * MS_PER_MINUTE;
/** How long a device can still learn why its session ended. */
const ENDED_SESSION_RETENTION_MS = 7 * MS_PER_DAY;

@Injectable()
export class SessionsService {
  constructor(
    private readonly repository: SessionsRepository,
    private readonly users: UsersService,
    private readonly realtime: RealtimeService,
  ) {}

  async startSession(
    userId: string,
    method: 'password' | 'email' | 'guest',
  ): Promise<SignInResponse> {
    const token = generateToken();
    await this.repository.insertSession({
      userId,
      tokenHash: hashToken(token),
      passwordResetExpiresAt: method === 'email' ? Date.now() + PASSWORD_RESET_WINDOW_MS : null,
      expiresAt: Date.now() + SESSION_LIFETIME_MS,
    });
    return { token, user: await this.users.getUser(userId) };
  }

  async endSession(session: Session): Promise<void> {
    await this.repository.deleteSession(session.id);
    this.realtime.syncUserRooms([session.userId]);
  }

  async endUserSessions(
    userId: string,
    reason: SessionEndReason,
    retainedSessionId?: string,
  ): Promise<void> {
    await this.repository.expireUserSessions(userId, reason, retainedSessionId);
    this.realtime.syncUserRooms([userId]);
  }

  async deleteUserSessions(userId: string): Promise<void> {
    await this.repository.deleteUserSessions(userId);
    this.realtime.syncUserRooms([userId]);
  }

  /** Whether the session started from an e-mail, recently enough to replace the password. */
  async getPasswordResetStatus(session: Session): Promise<'unavailable' | 'open' | 'expired'> {
    const deadline = await this.repository.findPasswordResetDeadline(session.id);
    if (deadline === null) return 'unavailable';
    return deadline > Date.now() ? 'open' : 'expired';
  }

  @Cron(CronExpression.EVERY_HOUR)
  async deleteExpiredSessions(): Promise<void> {
    await this.repository.deleteSessionsExpiredBefore(Date.now() - ENDED_SESSION_RETENTION_MS);
  }
}
