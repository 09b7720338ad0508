import type { SponsorFields } from '@fairpace/domain';
import { Body, Controller, Delete, Get, Put } from '@nestjs/common';

import { AllowRoles, STAFF_ROLES } from '../access/accessRules.ts';
import { IdParam, Returns, ReturnsList, ReturnsNoContent } from '../http/decorators.ts';
import { type Sponsor, sponsorRequestSchema, sponsorSchema } from './sponsors.schemas.ts';
import { SponsorsService } from './sponsors.service.ts';

@Controller()
export class SponsorsController {
  constructor(private readonly sponsors: SponsorsService) {}

  @Get('clubs/:clubId/sponsors')
  @AllowRoles('club', ['admin', 'organiser'])
  @ReturnsList(sponsorSchema)
  listClubSponsors(@IdParam('clubId') clubId: string): Promise<Sponsor[]> {
    return this.sponsors.listClubSponsors(clubId);
  }

  @Put('clubs/:clubId/sponsors/:sponsorId')
  @AllowRoles('club', ['admin'])
  @Returns(sponsorSchema)
  saveClubSponsor(
    @IdParam('clubId') clubId: string,
    @IdParam('sponsorId') sponsorId: string,
    @Body({ schema: sponsorRequestSchema }) fields: SponsorFields,
  ): Promise<Sponsor> {
    return this.sponsors.saveClubSponsor(clubId, sponsorId, fields);
  }

  @Delete('clubs/:clubId/sponsors/:sponsorId')
  @AllowRoles('club', ['admin'])
  @ReturnsNoContent()
  deleteClubSponsor(
    @IdParam('clubId') clubId: string,
    @IdParam('sponsorId') sponsorId: string,
  ): Promise<void> {
    return this.sponsors.deleteClubSponsor(clubId, sponsorId);
  }

  @Get('events/:eventId/sponsors')
  @AllowRoles('event', ['event_organiser'])
  @ReturnsList(sponsorSchema)
  listEventSponsors(@IdParam('eventId') eventId: string): Promise<Sponsor[]> {
    return this.sponsors.listEventSponsors(eventId);
  }

  @Put('events/:eventId/sponsors/:sponsorId')
  @AllowRoles('event', ['event_organiser'])
  @Returns(sponsorSchema)
  saveEventSponsor(
    @IdParam('eventId') eventId: string,
    @IdParam('sponsorId') sponsorId: string,
    @Body({ schema: sponsorRequestSchema }) fields: SponsorFields,
  ): Promise<Sponsor> {
    return this.sponsors.saveEventSponsor(eventId, sponsorId, fields);
  }

  @Delete('events/:eventId/sponsors/:sponsorId')
  @AllowRoles('event', ['event_organiser'])
  @ReturnsNoContent()
  deleteEventSponsor(
    @IdParam('eventId') eventId: string,
    @IdParam('sponsorId') sponsorId: string,
  ): Promise<void> {
    return this.sponsors.deleteEventSponsor(eventId, sponsorId);
  }

  @Get('flights/:flightId/sponsors')
  @AllowRoles('flight', ['player', 'event_organiser', ...STAFF_ROLES])
  @ReturnsList(sponsorSchema)
  listFlightSponsors(@IdParam('flightId') flightId: string): Promise<Sponsor[]> {
    return this.sponsors.listFlightSponsors(flightId);
  }
}
