import { Body, Controller, Ip, Post, UseGuards } from '@nestjs/common';

import { AllowAnonymous, AllowSignedIn, CurrentSession } from '../access/accessRules.ts';
import type { Session } from '../access/sessions.repository.ts';
import {
  type RegisterRequest,
  registerRequestSchema,
  type SignInResponse,
  signInResponseSchema,
} from '../auth/auth.schemas.ts';
import { Returns, ReturnsNoContent } from '../http/decorators.ts';
import { SignInRateLimitGuard } from '../rateLimits/signInRateLimit.guard.ts';
import { type User, userSchema } from '../users/users.schemas.ts';
import { GuestAccountsService } from './guestAccounts.service.ts';
import {
  type GuestRoundRequest,
  guestRoundRequestSchema,
  type GuestSessionRequest,
  guestSessionRequestSchema,
} from './guests.schemas.ts';
import { GuestSessionsService } from './guestSessions.service.ts';

@Controller()
@UseGuards(SignInRateLimitGuard)
export class GuestsController {
  constructor(
    private readonly sessions: GuestSessionsService,
    private readonly accounts: GuestAccountsService,
  ) {}

  @Post('auth/guest')
  @AllowAnonymous()
  @Returns(signInResponseSchema)
  startGuestSession(
    @Ip() clientAddress: string,
    @Body({ schema: guestSessionRequestSchema }) request: GuestSessionRequest,
  ): Promise<SignInResponse> {
    return this.sessions.startSession(clientAddress, request);
  }

  @Post('me/account')
  @AllowSignedIn()
  @Returns(userSchema)
  createGuestAccount(
    @CurrentSession() session: Session,
    @Body({ schema: registerRequestSchema }) request: RegisterRequest,
  ): Promise<User> {
    return this.accounts.createAccount(session, request);
  }

  @Post('me/guest-round')
  @AllowSignedIn()
  @ReturnsNoContent()
  adoptGuestRound(
    @CurrentSession() session: Session,
    @Body({ schema: guestRoundRequestSchema }) { guestToken }: GuestRoundRequest,
  ): Promise<void> {
    return this.accounts.adoptRound(session.userId, guestToken);
  }
}
