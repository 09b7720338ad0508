import { Controller, Get, Post } from '@nestjs/common';

import { AllowAnonymous, AllowSignedIn, CurrentSession } from '../access/accessRules.ts';
import type { Session } from '../access/sessions.repository.ts';
import { IdParam, Returns, ReturnsNoContent } from '../http/decorators.ts';
import { type DeletionStatus, deletionStatusSchema } from './accountDeletion.schemas.ts';
import { AccountDeletionService } from './accountDeletion.service.ts';

@Controller()
export class AccountDeletionController {
  constructor(private readonly accountDeletion: AccountDeletionService) {}

  @Post('me/deletion')
  @AllowSignedIn()
  @ReturnsNoContent()
  deleteAccount(@CurrentSession() session: Session): Promise<void> {
    return this.accountDeletion.deleteAccount(session.userId);
  }

  /** Anonymous, because a deletion ends the sessions of the devices that must erase their data. */
  @Get('users/:userId/deletion')
  @AllowAnonymous()
  @Returns(deletionStatusSchema)
  getDeletionStatus(@IdParam('userId') userId: string): Promise<DeletionStatus> {
    return this.accountDeletion.getDeletionStatus(userId);
  }
}
