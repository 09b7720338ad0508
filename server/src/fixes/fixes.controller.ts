import { Body, Controller, Post } from '@nestjs/common';

import { AllowSignedIn, CurrentSession } from '../access/accessRules.ts';
import type { Session } from '../access/sessions.repository.ts';
import { Returns } from '../http/decorators.ts';
import {
  type FixBatch,
  type FixBatchResult,
  fixBatchResultSchema,
  fixBatchSchema,
} from './fixes.schemas.ts';
import { FixesService } from './fixes.service.ts';

@Controller('fixes')
export class FixesController {
  constructor(private readonly fixes: FixesService) {}

  /** The service checks that the caller is a player, with the read that it needs anyway. */
  @Post()
  @AllowSignedIn()
  @Returns(fixBatchResultSchema)
  uploadFixes(
    @CurrentSession() session: Session,
    @Body({ schema: fixBatchSchema }) batch: FixBatch,
  ): Promise<FixBatchResult> {
    return this.fixes.uploadFixes(session, batch);
  }
}
