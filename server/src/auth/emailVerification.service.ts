import { MS_PER_DAY } from '@fairpace/domain';
import { Injectable, Logger } from '@nestjs/common';

import { generateToken, hashToken } from '../access/tokens.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../errors/apiError.ts';
import { MailService } from '../mail/mail.service.ts';
import { UsersRepository } from '../users/users.repository.ts';
import { UsersService } from '../users/users.service.ts';
import { LoginTokensRepository } from './loginTokens.repository.ts';

const LINK_LIFETIME_DAYS = 7;

@Injectable()
export class EmailVerificationService {
  private readonly logger = new Logger(EmailVerificationService.name);

  constructor(
    private readonly database: Database,
    private readonly loginTokens: LoginTokensRepository,
    private readonly usersRepository: UsersRepository,
    private readonly users: UsersService,
    private readonly mail: MailService,
  ) {}

  async sendLink(userId: string): Promise<void> {
    const { email, isEmailVerified } = await this.users.getUser(userId);
    if (isEmailVerified) return;

    const token = generateToken();
    await this.loginTokens.insertToken({
      purpose: 'verification',
      email,
      tokenHash: hashToken(token),
      expiresAt: Date.now() + LINK_LIFETIME_DAYS * MS_PER_DAY,
    });
    await this.mail.sendMail(email, {
      subject: 'Confirm your e-mail address',
      introduction:
        'Welcome to Fairpace. Confirm your address, so that events can find your flight.',
      actionLabel: 'Confirm my address',
      actionUrl: this.mail.createLink('verify-email', token),
      footnote: `The link works for ${LINK_LIFETIME_DAYS} days. If you did not create an account, ignore this e-mail.`,
    });
  }

  /** Registration succeeds while mail is down; the user can request the link again. */
  sendLinkInBackground(userId: string): void {
    this.sendLink(userId).catch(() =>
      this.logger.warn(`Verification e-mail to user ${userId} was not sent`),
    );
  }

  async verifyEmail(token: string): Promise<void> {
    await this.database.runInTransaction(async () => {
      const email = await this.loginTokens.consumeToken(hashToken(token), 'verification');
      const user = email && (await this.usersRepository.findUserByEmail(email));
      if (!user) throw new ApiError('invalid_link', 'token is unknown, used or expired');
      await this.usersRepository.updateUser(user.id, { emailVerifiedAt: Date.now() });
    });
  }
}
