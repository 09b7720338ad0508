import { MS_PER_DAY } from '@fairpace/domain';
import { Injectable, Logger } from '@nestjs/common';

import { generateToken, hashToken } from '../access/tokens.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../errors/apiError.ts';
import { MailService } from '../mail/mail.service.ts';
import { type AccountRow, UsersRepository } from '../users/users.repository.ts';
import { LoginTokensRepository } from './loginTokens.repository.ts';

const LINK_LIFETIME_DAYS = 7;

@Injectable()
export class EmailVerificationService {
  private readonly logger = new Logger(EmailVerificationService.name);

  constructor(
    private readonly database: Database,
    private readonly loginTokens: LoginTokensRepository,
    private readonly users: UsersRepository,
    private readonly mail: MailService,
  ) {}

  async sendLink(userId: string): Promise<void> {
    const { email, emailVerifiedAt } = await this.users.getAccount(userId);
    if (emailVerifiedAt === null) await this.sendToken({ email });
  }

  /** Registration succeeds while mail is down; the user can request the link again. */
  sendLinkInBackground(userId: string): void {
    this.sendLink(userId).catch(() =>
      this.logger.warn(`Verification e-mail to user ${userId} was not sent`),
    );
  }

  /**
   * An unverified address is replaced at once. A verified one stays until the link to `email` is
   * opened, so that a typing error cannot lock the user out.
   */
  async changeEmail(user: AccountRow, email: string): Promise<void> {
    if (email === user.email) return;
    await this.rejectTakenEmail(email);
    if (user.emailVerifiedAt !== null) {
      await this.loginTokens.deleteTokens(user, []);
      return this.sendToken({ email, userId: user.id });
    }
    await this.replaceEmail(user, { email, emailVerifiedAt: null });
    this.sendLinkInBackground(user.id);
  }

  async verifyEmail(tokenText: string): Promise<void> {
    await this.database.runInTransaction(async () => {
      const token = await this.loginTokens.consumeToken(hashToken(tokenText), 'verification');
      if (token?.userId) {
        await this.rejectTakenEmail(token.email);
        const account = await this.users.getAccount(token.userId);
        return this.replaceEmail(account, { email: token.email, emailVerifiedAt: Date.now() });
      }
      const user = token && (await this.users.findUserByEmail(token.email));
      if (!user) throw new ApiError('invalid_link', 'token is unknown, used or expired');
      await this.users.updateUser(user.id, { emailVerifiedAt: Date.now() });
    });
  }

  async rejectTakenEmail(email: string): Promise<void> {
    if (await this.users.findUserByEmail(email))
      throw new ApiError('email_taken', `An account with email ${email} exists`);
  }

  private async replaceEmail(
    user: AccountRow,
    changes: Pick<AccountRow, 'email' | 'emailVerifiedAt'>,
  ): Promise<void> {
    await this.loginTokens.deleteTokens(user, ['magic_link', 'verification']);
    await this.users.updateUser(user.id, changes);
  }

  private async sendToken(recipient: { email: string; userId?: string }): Promise<void> {
    const token = generateToken();
    await this.loginTokens.insertToken({
      ...recipient,
      purpose: 'verification',
      tokenHash: hashToken(token),
      expiresAt: Date.now() + LINK_LIFETIME_DAYS * MS_PER_DAY,
    });
    await this.mail.sendMail(recipient.email, {
      subject: 'Confirm your e-mail address',
      introduction: recipient.userId
        ? 'Confirm this address, and it replaces the old one on your Fairpace account.'
        : 'Welcome to Fairpace. Confirm your address, so that bookings and events can find you.',
      actionLabel: 'Confirm my address',
      actionUrl: this.mail.createLink('verify-email', token),
      footnote: `The link works for ${LINK_LIFETIME_DAYS} days. If you did not ask for it, ignore this e-mail.`,
    });
  }
}
