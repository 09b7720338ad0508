import { Module } from '@nestjs/common';

import { UsersModule } from '../users/users.module.ts';
import { AuthController } from './auth.controller.ts';
import { EmailLinksController } from './emailLinks.controller.ts';
import { EmailSignInService } from './emailSignIn.service.ts';
import { EmailVerificationService } from './emailVerification.service.ts';
import { LoginTokensRepository } from './loginTokens.repository.ts';
import { PasswordsService } from './passwords.service.ts';
import { SessionsService } from './sessions.service.ts';

@Module({
  imports: [UsersModule],
  controllers: [AuthController, EmailLinksController],
  providers: [
    EmailSignInService,
    EmailVerificationService,
    LoginTokensRepository,
    PasswordsService,
    SessionsService,
  ],
  exports: [EmailSignInService, LoginTokensRepository, PasswordsService, SessionsService],
})
export class AuthModule {}
