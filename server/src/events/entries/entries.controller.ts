import { Body, Controller, Post } from '@nestjs/common';

import { AllowSignedIn, CurrentSession } from '../../access/accessRules.ts';
import type { Session } from '../../access/sessions.repository.ts';
import { type Flight, flightSchema } from '../../flights/schemas/flights.schemas.ts';
import { Returns } from '../../http/decorators.ts';
import { CodeLookupService } from './codeLookup.service.ts';
import {
  type CodeLookupRequest,
  codeLookupRequestSchema,
  type CodePreview,
  codePreviewSchema,
  type EntryRequest,
  entryRequestSchema,
} from './entries.schemas.ts';
import { EntriesService } from './entries.service.ts';

@Controller()
export class EntriesController {
  constructor(
    private readonly codeLookup: CodeLookupService,
    private readonly entries: EntriesService,
  ) {}

  /** A POST, so that the code stays out of URLs and proxy logs. */
  @Post('codes/lookup')
  @AllowSignedIn()
  @Returns(codePreviewSchema)
  lookUpCode(
    @CurrentSession() session: Session,
    @Body({ schema: codeLookupRequestSchema }) { code }: CodeLookupRequest,
  ): Promise<CodePreview> {
    return this.codeLookup.lookUpCode(session.userId, code);
  }

  @Post('event-entries')
  @AllowSignedIn()
  @Returns(flightSchema)
  joinEvent(
    @CurrentSession() session: Session,
    @Body({ schema: entryRequestSchema }) request: EntryRequest,
  ): Promise<Flight> {
    return this.entries.joinEvent(session, request);
  }
}
