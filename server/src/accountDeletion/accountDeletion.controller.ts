import { Controller, Post } from '@nestjs/common';

import { AllowSignedIn, CurrentSession } from '../access/accessRules.ts';
import type { Session } from '../access/sessions.repository.ts';
import { ReturnsNoContent } from '../http/decorators.ts';
import { AccountDeletionService } from './accountDeletion.service.ts';

@Controller('me')
export class AccountDeletionController {
  constructor(private readonly accountDeletion: AccountDeletionService) {}

  @Post('deletion')
  @AllowSignedIn()
  @ReturnsNoContent()
  deleteAccount(@CurrentSession() session: Session): Promise<void> {
    return this.accountDeletion.deleteAccount(session.userId);
  }
}
