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
  type JoinEventRequest,
  joinEventRequestSchema,
} from './joining.schemas.ts';
import { JoiningService } from './joining.service.ts';

@Controller()
export class JoiningController {
  constructor(
    private readonly codeLookup: CodeLookupService,
    private readonly joining: JoiningService,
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
    @Body({ schema: joinEventRequestSchema }) request: JoinEventRequest,
  ): Promise<Flight> {
    return this.joining.joinEvent(session, request);
  }
}
