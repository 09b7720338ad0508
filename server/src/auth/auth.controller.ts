import { Body, Controller, Post, Put, UseGuards } from '@nestjs/common';

import { AllowAnonymous, AllowSignedIn, CurrentSession } from '../access/accessRules.ts';
import type { Session } from '../access/sessions.repository.ts';
import { Returns, ReturnsNoContent } from '../http/decorators.ts';
import { SignInRateLimitGuard } from '../rateLimits/signInRateLimit.guard.ts';
import {
  type ChangeEmailRequest,
  changeEmailRequestSchema,
  type ChangePasswordRequest,
  changePasswordRequestSchema,
  type LoginRequest,
  loginRequestSchema,
  type RegisterRequest,
  registerRequestSchema,
  type SignInResponse,
  signInResponseSchema,
} from './auth.schemas.ts';
import { PasswordsService } from './passwords.service.ts';
import { SessionsService } from './sessions.service.ts';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly passwords: PasswordsService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('register')
  @AllowAnonymous()
  @UseGuards(SignInRateLimitGuard)
  @Returns(signInResponseSchema)
  registerUser(
    @Body({ schema: registerRequestSchema }) request: RegisterRequest,
  ): Promise<SignInResponse> {
    return this.passwords.registerUser(request);
  }

  @Post('login')
  @AllowAnonymous()
  @UseGuards(SignInRateLimitGuard)
  @Returns(signInResponseSchema)
  signIn(@Body({ schema: loginRequestSchema }) request: LoginRequest): Promise<SignInResponse> {
    return this.passwords.signIn(request);
  }

  @Post('logout')
  @AllowSignedIn()
  @ReturnsNoContent()
  signOut(@CurrentSession() session: Session): Promise<void> {
    return this.sessions.endSession(session);
  }

  @Put('password')
  @AllowSignedIn()
  @ReturnsNoContent()
  changePassword(
    @CurrentSession() session: Session,
    @Body({ schema: changePasswordRequestSchema }) request: ChangePasswordRequest,
  ): Promise<void> {
    return this.passwords.changePassword(session, request);
  }

  @Put('email')
  @AllowSignedIn()
  @UseGuards(SignInRateLimitGuard)
  @ReturnsNoContent()
  changeEmail(
    @CurrentSession() session: Session,
    @Body({ schema: changeEmailRequestSchema }) request: ChangeEmailRequest,
  ): Promise<void> {
    return this.passwords.changeEmail(session, request);
  }
}
