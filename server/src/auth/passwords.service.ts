import { Injectable } from '@nestjs/common';
import * as argon2 from '@node-rs/argon2';

import type { Session } from '../access/sessions.repository.ts';
import { generateToken } from '../access/tokens.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../errors/apiError.ts';
import { RateLimitsService } from '../rateLimits/rateLimits.service.ts';
import { type AccountRow, type UserRow, UsersRepository } from '../users/users.repository.ts';
import type {
  ChangeEmailRequest,
  ChangePasswordRequest,
  LoginRequest,
  RegisterRequest,
  SignInResponse,
} from './auth.schemas.ts';
import { EmailVerificationService } from './emailVerification.service.ts';
import { LoginTokensRepository } from './loginTokens.repository.ts';
import { SessionsService } from './sessions.service.ts';

@Injectable()
export class PasswordsService {
  /** Verified in place of a missing hash, so that response time does not reveal an account. */
  private readonly placeholderHash = argon2.hashSync(generateToken());

  constructor(
    private readonly database: Database,
    private readonly usersRepository: UsersRepository,
    private readonly loginTokens: LoginTokensRepository,
    private readonly sessions: SessionsService,
    private readonly emailVerification: EmailVerificationService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  async registerUser({ password, ...account }: RegisterRequest): Promise<SignInResponse> {
    const user = await this.usersRepository.insertUser({
      ...account,
      passwordHash: await argon2.hash(password),
    });
    if (!user) throw new ApiError('email_taken', `An account with email ${account.email} exists`);

    this.emailVerification.sendLinkInBackground(user.id);
    return this.sessions.startSession(user.id, 'password');
  }

  /** The guest keeps their id, and with it their round, their session and their phone's outbox. */
  async registerGuest(userId: string, { password, ...account }: RegisterRequest): Promise<void> {
    await this.emailVerification.rejectTakenEmail(account.email);
    await this.usersRepository.updateUser(userId, {
      ...account,
      passwordHash: await argon2.hash(password),
      guestFlightId: null,
      guestRequestKeyHash: null,
    });
    this.emailVerification.sendLinkInBackground(userId);
  }

  async signIn({ email, password }: LoginRequest): Promise<SignInResponse> {
    const user = await this.findUserByPassword(email, password);
    if (!user) throw new ApiError('invalid_credentials', 'email and password match no account');
    return this.sessions.startSession(user.id, 'password');
  }

  async changePassword(
    session: Session,
    { currentPassword, newPassword }: ChangePasswordRequest,
  ): Promise<void> {
    const user = await this.confirmIdentity(session, currentPassword);
    const passwordHash = await argon2.hash(newPassword);
    await this.database.runInTransaction(async () => {
      await this.loginTokens.deleteTokens(user, ['magic_link']);
      await this.usersRepository.updateUser(user.id, { passwordHash });
      await this.sessions.endUserSessions(user.id, 'password_changed', session.id);
    });
  }

  async changeEmail(session: Session, request: ChangeEmailRequest): Promise<void> {
    const user = await this.confirmIdentity(session, request.currentPassword);
    await this.emailVerification.changeEmail(user, request.email);
  }

  /** Returns the session's user. Throws unless the caller may change their credentials. */
  private async confirmIdentity(session: Session, currentPassword = ''): Promise<AccountRow> {
    const user = await this.usersRepository.getAccount(session.userId);
    const resetStatus = await this.sessions.getPasswordResetStatus(session);
    if (user.passwordHash === null || resetStatus === 'open') return user;

    if (resetStatus === 'expired' && currentPassword === '')
      throw new ApiError(
        'password_reset_expired',
        'currentPassword is required, because the sign-in by e-mail is too old',
      );
    if (!(await this.findUserByPassword(user.email, currentPassword)))
      throw new ApiError('incorrect_password', 'currentPassword is missing or incorrect');
    return user;
  }

  private findUserByPassword(email: string, password: string): Promise<UserRow | undefined> {
    return this.rateLimits.limitGuesses(email, async () => {
      const user = await this.usersRepository.findUserByEmail(email);
      const isMatch = await argon2.verify(user?.passwordHash ?? this.placeholderHash, password);
      return isMatch ? user : undefined;
    });
  }
}
