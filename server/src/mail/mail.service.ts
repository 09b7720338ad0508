import { Inject, Injectable, Logger } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';

import { SERVER_CONFIG, type ServerConfig } from '../config/serverConfig.ts';
import { ApiError } from '../errors/apiError.ts';
import { RateLimitsService } from '../rateLimits/rateLimits.service.ts';
import { type MailContent, renderMailHtml, renderMailText } from './renderMail.ts';

/** Shorter than the app's request timeout, so that the user sees the real cause. */
const SMTP_TIMEOUT_MS = 8000;

@Injectable()
export class MailService {
  private readonly logger = new Logger(MailService.name);
  private readonly transport: Transporter;

  constructor(
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
    private readonly rateLimits: RateLimitsService,
  ) {
    this.transport = createTransport({
      url: config.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  }

  /** The token is in the fragment, which reaches neither a mail scanner's request nor a log. */
  createLink(
    page: 'magic-link' | 'verify-email' | 'invitation' | 'stop-report',
    token: string,
  ): string {
    return `${this.config.CONSOLE_URL}/${page}#token=${token}`;
  }

  async sendMail(recipient: string, content: MailContent): Promise<void> {
    await this.rateLimits.consumeLimit('emails', recipient);
    await this.transport
      .sendMail({
        from: this.config.MAIL_FROM,
        to: { name: '', address: recipient },
        subject: content.subject,
        text: renderMailText(content),
        html: renderMailHtml(content),
      })
      .catch(async (error: NodeJS.ErrnoException) => {
        await this.rateLimits.refundLimit('emails', recipient);
        // An SMTP reply can quote the recipient, so only the error code is logged.
        const message = `The server at SMTP_URL did not accept the message (${error.code})`;
        this.logger.warn(message);
        throw new ApiError('mail_unavailable', message);
      });
  }
}
