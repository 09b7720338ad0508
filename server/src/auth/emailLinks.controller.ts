import { Body, Controller, Post, UseGuards } from '@nestjs/common';

import { AllowAnonymous, AllowSignedIn, CurrentSession } from '../access/accessRules.ts';
import type { Session } from '../access/sessions.repository.ts';
import { Returns, ReturnsNoContent } from '../http/decorators.ts';
import { SignInRateLimitGuard } from '../rateLimits/signInRateLimit.guard.ts';
import {
  type EmailSignInResponse,
  emailSignInResponseSchema,
  type MagicLinkRequest,
  magicLinkRequestSchema,
  type RedeemCodeRequest,
  redeemCodeRequestSchema,
  type RedeemLinkRequest,
  redeemLinkRequestSchema,
  type TokenRequest,
  tokenRequestSchema,
} from './auth.schemas.ts';
import { EmailSignInService } from './emailSignIn.service.ts';
import { EmailVerificationService } from './emailVerification.service.ts';

@Controller('auth')
@UseGuards(SignInRateLimitGuard)
export class EmailLinksController {
  constructor(
    private readonly emailSignIn: EmailSignInService,
    private readonly emailVerification: EmailVerificationService,
  ) {}

  @Post('magic')
  @AllowAnonymous()
  @ReturnsNoContent()
  sendMagicLink(
    @Body({ schema: magicLinkRequestSchema }) request: MagicLinkRequest,
  ): Promise<void> {
    return this.emailSignIn.sendMagicLink(request);
  }

  @Post('magic/link')
  @AllowAnonymous()
  @Returns(emailSignInResponseSchema)
  redeemMagicLink(
    @Body({ schema: redeemLinkRequestSchema }) request: RedeemLinkRequest,
  ): Promise<EmailSignInResponse> {
    return this.emailSignIn.redeemLink(request);
  }

  @Post('magic/code')
  @AllowAnonymous()
  @Returns(emailSignInResponseSchema)
  redeemMagicCode(
    @Body({ schema: redeemCodeRequestSchema }) request: RedeemCodeRequest,
  ): Promise<EmailSignInResponse> {
    return this.emailSignIn.redeemCode(request);
  }

  @Post('verification')
  @AllowSignedIn()
  @ReturnsNoContent()
  sendVerificationLink(@CurrentSession() session: Session): Promise<void> {
    return this.emailVerification.sendLink(session.userId);
  }

  @Post('verification/link')
  @AllowAnonymous()
  @ReturnsNoContent()
  verifyEmail(@Body({ schema: tokenRequestSchema }) { token }: TokenRequest): Promise<void> {
    return this.emailVerification.verifyEmail(token);
  }
}
