import type { SponsorFields } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { uniq } from 'es-toolkit';

import { Database } from '../database/database.ts';
import { ApiError } from '../errors/apiError.ts';
import { requireFlight } from '../flights/flightStates.repository.ts';
import { LogosRepository } from './logos.repository.ts';
import { requireAvailablePlacement, mergeSponsors } from './placements.ts';
import { type EventScope, type SponsorScope, SponsorsRepository } from './sponsors.repository.ts';
import type { Sponsor } from './sponsors.schemas.ts';

@Injectable()
export class SponsorsService {
  constructor(
    private readonly database: Database,
    private readonly repository: SponsorsRepository,
    private readonly logosRepository: LogosRepository,
  ) {}

  listClubSponsors(clubId: string): Promise<Sponsor[]> {
    return this.repository.listSponsors({ clubId, eventId: null });
  }

  saveClubSponsor(clubId: string, sponsorId: string, fields: SponsorFields): Promise<Sponsor> {
    return this.saveSponsor({ clubId, eventId: null }, sponsorId, fields);
  }

  deleteClubSponsor(clubId: string, sponsorId: string): Promise<void> {
    return this.repository.deleteSponsor({ clubId, eventId: null }, sponsorId);
  }

  async listEventSponsors(eventId: string): Promise<Sponsor[]> {
    return this.repository.listSponsors(await this.getEventScope(eventId));
  }

  async saveEventSponsor(
    eventId: string,
    sponsorId: string,
    fields: SponsorFields,
  ): Promise<Sponsor> {
    const scope = await this.getEventScope(eventId);
    const holeNumber = fields.holeNumbers.find((number) => number > scope.holeCount);
    if (holeNumber !== undefined)
      throw new ApiError(
        'invalid_input',
        `holeNumbers contains ${holeNumber}, but the course has ${scope.holeCount} holes`,
        { path: 'holeNumbers', reason: `Choose holes from 1 to ${scope.holeCount}` },
      );
    return this.saveSponsor(scope, sponsorId, fields);
  }

  async deleteEventSponsor(eventId: string, sponsorId: string): Promise<void> {
    await this.repository.deleteSponsor(await this.getEventScope(eventId), sponsorId);
  }

  /** The sponsors that a flight sees, each with the placements that it has there. */
  async listFlightSponsors(flightId: string): Promise<Sponsor[]> {
    const scope = requireFlight(await this.repository.findFlightScope(flightId), flightId);
    return this.listVisibleSponsors(scope);
  }

  /** The event's leaderboard sponsors, or else the club's. */
  async listLeaderboardSponsors(eventId: string): Promise<Sponsor[]> {
    const sponsors = await this.listVisibleSponsors(await this.getEventScope(eventId));
    return sponsors.filter((sponsor) => sponsor.isOnLeaderboard);
  }

  private async listVisibleSponsors(scope: SponsorScope): Promise<Sponsor[]> {
    const eventSponsors = scope.eventId === null ? [] : await this.repository.listSponsors(scope);
    return mergeSponsors(eventSponsors, await this.listClubSponsors(scope.clubId));
  }

  private async getEventScope(eventId: string): Promise<EventScope> {
    const scope = await this.repository.findEventScope(eventId);
    if (!scope) throw new ApiError('not_found', `No event has id ${eventId}`);
    return scope;
  }

  private saveSponsor(
    scope: SponsorScope,
    sponsorId: string,
    { logoId, ...fields }: SponsorFields,
  ): Promise<Sponsor> {
    return this.database.runInTransaction(async () => {
      if (!(await this.repository.lockScope(scope)))
        throw new ApiError('not_found', `No event has id ${scope.eventId}`);
      const logo = await this.logosRepository.lockLogo(logoId);
      if (!logo) throw new ApiError('logo_expired', `logoId ${logoId} matches no stored logo`);

      const holeNumbers = uniq(fields.holeNumbers).sort((first, second) => first - second);
      const storedSponsors = await this.repository.listSponsors(scope);
      requireAvailablePlacement(
        holeNumbers,
        storedSponsors.filter(({ id }) => id !== sponsorId),
      );

      const sponsor = { ...fields, id: sponsorId, logo, holeNumbers };
      if (!(await this.repository.upsertSponsor(scope, sponsor)))
        throw new ApiError('not_found', `Sponsor ${sponsorId} is not in this club or event`);
      return sponsor;
    });
  }
}
