import { randomUUID } from 'node:crypto';

import type { SponsorFields } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { uniq } from 'es-toolkit';

import { CourseNotifier } from '../courses/courseNotifier.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../errors/apiError.ts';
import { requireFlight } from '../errors/requireFlight.ts';
import { LogosRepository } from './logos.repository.ts';
import {
  mergeSponsors,
  placeSponsor,
  requireAvailablePlacement,
  type ScopeHole,
  selectHoles,
} from './placements.ts';
import { type SponsorScope, SponsorsRepository } from './sponsors.repository.ts';
import type { Sponsor } from './sponsors.schemas.ts';

@Injectable()
export class SponsorsService {
  constructor(
    private readonly database: Database,
    private readonly repository: SponsorsRepository,
    private readonly logosRepository: LogosRepository,
    private readonly notifier: CourseNotifier,
  ) {}

  listClubSponsors(clubId: string): Promise<Sponsor[]> {
    return this.listSponsors({ clubId, eventId: null });
  }

  saveClubSponsor(clubId: string, sponsorId: string, fields: SponsorFields): Promise<Sponsor> {
    return this.saveSponsor({ clubId, eventId: null }, sponsorId, fields);
  }

  deleteClubSponsor(clubId: string, sponsorId: string): Promise<void> {
    return this.deleteSponsor({ clubId, eventId: null }, sponsorId);
  }

  async listEventSponsors(eventId: string): Promise<Sponsor[]> {
    return this.listSponsors(await this.getEventScope(eventId));
  }

  async saveEventSponsor(
    eventId: string,
    sponsorId: string,
    fields: SponsorFields,
  ): Promise<Sponsor> {
    return this.saveSponsor(await this.getEventScope(eventId), sponsorId, fields);
  }

  async deleteEventSponsor(eventId: string, sponsorId: string): Promise<void> {
    await this.deleteSponsor(await this.getEventScope(eventId), sponsorId);
  }

  /** Does nothing when the event already has sponsors, so that a request can be repeated. */
  async copyEventSponsors(sourceId: string, eventId: string): Promise<void> {
    const scope = await this.getEventScope(eventId);
    await this.repository.lockScope(scope);
    if ((await this.repository.listSponsors(scope)).length > 0) return;
    for (const sponsor of await this.repository.listSponsors({ ...scope, eventId: sourceId }))
      await this.repository.upsertSponsor(scope, { ...sponsor, id: randomUUID() });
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
    const clubSponsors = await this.repository.listSponsors({ ...scope, eventId: null });
    const sponsors = mergeSponsors(eventSponsors, clubSponsors);
    if (sponsors.length === 0) return [];
    const holes = await this.repository.listHoles(scope);
    return sponsors
      .map((sponsor) => placeSponsor(sponsor, holes))
      .filter(({ isOnLeaderboard, holeIds }) => isOnLeaderboard || holeIds.length > 0);
  }

  private async listSponsors(scope: SponsorScope): Promise<Sponsor[]> {
    const holes = await this.repository.listHoles(scope);
    const sponsors = await this.repository.listSponsors(scope);
    return sponsors.map((sponsor) => placeSponsor(sponsor, holes));
  }

  private async deleteSponsor(scope: SponsorScope, sponsorId: string): Promise<void> {
    await this.repository.deleteSponsor(scope, sponsorId);
    this.notifyPlayers(scope, await this.repository.listHoles(scope));
  }

  private notifyPlayers({ clubId }: SponsorScope, holes: ScopeHole[]): void {
    for (const id of uniq(holes.map(({ courseId }) => courseId)))
      this.notifier.emitUpdate({ id, clubId }, 'sponsors');
  }

  private async getEventScope(eventId: string): Promise<SponsorScope> {
    const scope = await this.repository.findEventScope(eventId);
    if (!scope) throw new ApiError('not_found', `No event has id ${eventId}`);
    return scope;
  }

  private saveSponsor(
    scope: SponsorScope,
    sponsorId: string,
    fields: SponsorFields,
  ): Promise<Sponsor> {
    const { name, logoId, isOnLeaderboard } = fields;
    return this.database.runInTransaction(async () => {
      if (!(await this.repository.lockScope(scope)))
        throw new ApiError('not_found', `No event has id ${scope.eventId}`);
      const logo = await this.logosRepository.lockLogo(logoId);
      if (!logo) throw new ApiError('logo_expired', `logoId ${logoId} matches no stored logo`);

      const holes = await this.repository.listHoles(scope);
      const selectedHoles = selectHoles(fields, holes);
      const storedSponsors = await this.repository.listSponsors(scope);
      requireAvailablePlacement(
        selectedHoles,
        storedSponsors.filter(({ id }) => id !== sponsorId),
      );

      const holeIds = uniq(selectedHoles.map(({ holeId }) => holeId));
      const sponsor = { id: sponsorId, name, logo, holeIds, isOnLeaderboard };
      if (!(await this.repository.upsertSponsor(scope, sponsor)))
        throw new ApiError('not_found', `Sponsor ${sponsorId} is not in this club or event`);
      this.notifyPlayers(scope, holes);
      return placeSponsor(sponsor, holes);
    });
  }
}
