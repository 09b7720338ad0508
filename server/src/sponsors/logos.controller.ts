import { logoIdField, MAX_LOGO_BYTES } from '@fairpace/domain';
import { Controller, Get, Param, Post, Res, StreamableFile } from '@nestjs/common';
import { ApiOkResponse, ApiParam } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';

import { AllowAnonymous, AllowRoles } from '../access/accessRules.ts';
import { Returns } from '../http/decorators.ts';
import { AcceptsFile, FileContent } from '../http/uploads.ts';
import { LogosService } from './logos.service.ts';
import { type SponsorLogo, sponsorLogoSchema } from './sponsors.schemas.ts';

const LOGO_HEADERS = {
  'cache-control': 'public, max-age=31536000, immutable',
  'cross-origin-resource-policy': 'cross-origin',
};

@Controller()
export class LogosController {
  constructor(private readonly logos: LogosService) {}

  @Post('clubs/:clubId/sponsor-logos')
  @AllowRoles('club', ['admin', 'organiser'])
  @ApiParam({ name: 'clubId', type: String, format: 'uuid' })
  @AcceptsFile()
  @Returns(sponsorLogoSchema)
  uploadSponsorLogo(@FileContent(MAX_LOGO_BYTES) file: Buffer): Promise<SponsorLogo> {
    return this.logos.uploadLogo(file);
  }

  @Get('sponsor-logos/:logoId')
  @AllowAnonymous()
  @ApiOkResponse({ content: { 'image/png': { schema: { type: 'string', format: 'binary' } } } })
  async getSponsorLogo(
    @Param('logoId', { schema: logoIdField }) logoId: string,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<StreamableFile> {
    const content = await this.logos.getContent(logoId);
    // `@Header` would also make a 404 response cacheable.
    reply.headers(LOGO_HEADERS);
    return new StreamableFile(content, { type: 'image/png' });
  }
}
