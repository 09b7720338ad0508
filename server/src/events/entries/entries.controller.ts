import { Body, Controller, Post } from '@nestjs/common';

import { AllowSignedIn, CurrentSession } from '../../access/accessRules.ts';
import type { Session } from '../../access/sessions.repository.ts';
import { type Flight, flightSchema } from '../../flights/flights.schemas.ts';
import { Returns } from '../../http/decorators.ts';
import {
  type EntryLookupRequest,
  entryLookupRequestSchema,
  type EntryPreview,
  entryPreviewSchema,
  type EntryRequest,
  entryRequestSchema,
} from './entries.schemas.ts';
import { EntriesService } from './entries.service.ts';

@Controller('event-entries')
export class EntriesController {
  constructor(private readonly entries: EntriesService) {}

  @Post('lookup')
  @AllowSignedIn()
  @Returns(entryPreviewSchema)
  previewEventEntry(
    @CurrentSession() session: Session,
    @Body({ schema: entryLookupRequestSchema }) { code }: EntryLookupRequest,
  ): Promise<EntryPreview> {
    return this.entries.previewEntry(session.userId, code);
  }

  @Post()
  @AllowSignedIn()
  @Returns(flightSchema)
  joinEvent(
    @CurrentSession() session: Session,
    @Body({ schema: entryRequestSchema }) request: EntryRequest,
  ): Promise<Flight> {
    return this.entries.joinEvent(session, request);
  }
}
