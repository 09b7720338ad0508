import { Body, Controller, Post, UseGuards } from '@nestjs/common';

import { AllowAnonymous } from '../access/accessRules.ts';
import {
  type EmailSignInResponse,
  emailSignInResponseSchema,
  type RedeemLinkRequest,
  redeemLinkRequestSchema,
  type TokenRequest,
  tokenRequestSchema,
} from '../auth/auth.schemas.ts';
import { Returns } from '../http/decorators.ts';
import { SignInRateLimitGuard } from '../rateLimits/signInRateLimit.guard.ts';
import { type InvitationPreview, invitationPreviewSchema } from './clubs.schemas.ts';
import { InvitationsService } from './invitations.service.ts';

@Controller('invitations')
@UseGuards(SignInRateLimitGuard)
export class InvitationsController {
  constructor(private readonly invitations: InvitationsService) {}

  @Post('preview')
  @AllowAnonymous()
  @Returns(invitationPreviewSchema)
  previewInvitation(
    @Body({ schema: tokenRequestSchema }) { token }: TokenRequest,
  ): Promise<InvitationPreview> {
    return this.invitations.previewInvitation(token);
  }

  @Post('acceptance')
  @AllowAnonymous()
  @Returns(emailSignInResponseSchema)
  acceptInvitation(
    @Body({ schema: redeemLinkRequestSchema }) request: RedeemLinkRequest,
  ): Promise<EmailSignInResponse> {
    return this.invitations.acceptInvitation(request);
  }
}
