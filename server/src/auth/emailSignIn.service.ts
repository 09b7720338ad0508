import { MS_PER_MINUTE } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import { generateCode, generateToken, hashToken } from '../access/tokens.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../errors/apiError.ts';
import { MailService } from '../mail/mail.service.ts';
import { RateLimitsService } from '../rateLimits/rateLimits.service.ts';
import { type UserRow, UsersRepository } from '../users/users.repository.ts';
import type { Profile } from '../users/users.schemas.ts';
import type {
  EmailSignInResponse,
  MagicLinkRequest,
  RedeemCodeRequest,
  RedeemLinkRequest,
} from './auth.schemas.ts';
import { LoginTokensRepository, MAX_CODE_ATTEMPTS } from './loginTokens.repository.ts';
import { SessionsService } from './sessions.service.ts';

const MAGIC_LINK_LIFETIME_MINUTES = 15;

@Injectable()
export class EmailSignInService {
  constructor(
    private readonly database: Database,
    private readonly loginTokens: LoginTokensRepository,
    private readonly users: UsersRepository,
    private readonly sessions: SessionsService,
    private readonly mail: MailService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  async sendMagicLink({ email, destination }: MagicLinkRequest): Promise<void> {
    const token = generateToken();
    const code = generateCode();
    await this.mail.sendMail(email, {
      subject: `${code} is your Fairpace sign-in code`,
      introduction: 'Here is your link to sign in to Fairpace.',
      actionLabel: 'Sign in',
      actionUrl: this.mail.createLink('magic-link', token),
      code,
      footnote: `It works once, for ${MAGIC_LINK_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this e-mail.`,
    });
    // Stored after sending, so that the e-mail limit also bounds the number of guessable codes.
    await this.loginTokens.insertToken({
      purpose: 'magic_link',
      email,
      destination,
      tokenHash: hashToken(token),
      codeHash: hashToken(code),
      expiresAt: Date.now() + MAGIC_LINK_LIFETIME_MINUTES * MS_PER_MINUTE,
    });
  }

  redeemLink({ token, profile }: RedeemLinkRequest): Promise<EmailSignInResponse> {
    return this.redeemToken(hashToken(token), profile);
  }

  async redeemCode({ email, code, profile }: RedeemCodeRequest): Promise<EmailSignInResponse> {
    const loginToken = await this.rateLimits.limitGuesses(
      email,
      async () => {
        const candidates = await this.loginTokens.recordCodeAttempt(email);
        return candidates.find(({ codeHash }) => codeHash === hashToken(code));
      },
      'failedLoginCodes',
    );
    if (!loginToken)
      throw new ApiError(
        'invalid_login_code',
        `code is incorrect, used, expired or past its limit of ${MAX_CODE_ATTEMPTS} attempts`,
      );
    return this.redeemToken(loginToken.tokenHash, profile);
  }

  /** Signs in a caller who has proved control of `email`. Call it inside a transaction. */
  async signInAddressOwner(email: string, profile?: Profile): Promise<EmailSignInResponse> {
    const user =
      (await this.users.findUserByEmail(email)) ?? (await this.createUser(email, profile));
    const isFirstVerification = user.emailVerifiedAt === null;
    if (isFirstVerification) {
      // Someone else may have registered this address, so their credentials stop working.
      await this.users.updateUser(user.id, { emailVerifiedAt: Date.now(), passwordHash: null });
      await this.sessions.endUserSessions(user.id, 'address_claimed');
    }
    return {
      ...(await this.sessions.startSession(user.id, 'email')),
      wasPasswordCleared: isFirstVerification && user.passwordHash !== null,
    };
  }

  private redeemToken(tokenHash: string, profile?: Profile): Promise<EmailSignInResponse> {
    return this.database.runInTransaction(async () => {
      const token = await this.loginTokens.consumeToken(tokenHash, 'magic_link');
      if (!token) throw new ApiError('invalid_link', 'token is unknown, used or expired');
      const response = await this.signInAddressOwner(token.email, profile);
      return { ...response, destination: token.destination ?? undefined };
    });
  }

  private async createUser(email: string, profile?: Profile): Promise<UserRow> {
    if (!profile)
      throw new ApiError(
        'profile_required',
        `profile is required, because email ${email} has no account`,
      );
    const user = await this.users.insertUser({ email, ...profile });
    if (!user) throw new ApiError('email_taken', `A concurrent request registered email ${email}`);
    return user;
  }
}
