import { hash } from 'node:crypto';

import { MS_PER_DAY } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';

import { ApiError } from '../errors/apiError.ts';
import { LogoEncoder } from './logoEncoder.ts';
import { LogosRepository } from './logos.repository.ts';
import type { SponsorLogo } from './sponsors.schemas.ts';

const UNUSED_LOGO_LIFETIME_MS = MS_PER_DAY;

@Injectable()
export class LogosService {
  constructor(
    private readonly repository: LogosRepository,
    private readonly encoder: LogoEncoder,
  ) {}

  /** The stored logo is the form's preview. No golfer sees it until a sponsor is saved with it. */
  async uploadLogo(file: Buffer): Promise<SponsorLogo> {
    const logo = await this.encoder.encodeFile(file);
    return this.repository.upsertLogo({ ...logo, id: hash('sha256', logo.content) });
  }

  async getContent(logoId: string): Promise<Buffer> {
    const content = await this.repository.findContent(logoId);
    if (!content) throw new ApiError('not_found', `No logo has id ${logoId}`);
    return content;
  }

  @Cron(CronExpression.EVERY_HOUR)
  async deleteUnusedLogos(): Promise<void> {
    await this.repository.deleteUnusedLogos(Date.now() - UNUSED_LOGO_LIFETIME_MS);
  }
}
