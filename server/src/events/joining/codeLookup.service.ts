import { isActiveParticipant } from '@fairpace/domain';

import { Injectable } from '@nestjs/common';

import { getUtcOffsetMinutes } from '../../courses/localTime.ts';
import { ApiError } from '../../errors/apiError.ts';
import { FlightJoiningService } from '../../flights/players/flightJoining.service.ts';
import { RateLimitsService } from '../../rateLimits/rateLimits.service.ts';
import { UsersService } from '../../users/users.service.ts';
import { EventEditor, requireLiveEvent } from '../eventEditor.ts';
import { type CodeTarget, EventsRepository } from '../events.repository.ts';
import { EventFlightsRepository } from '../flights/eventFlights.repository.ts';
import { getEventUtcOffsetMinutes } from '../flights/startSlots.ts';
import { ParticipantsService } from '../participants/participants.service.ts';
import type { CodePreview, EventPreview } from './joining.schemas.ts';
import { findOwnParticipant, isNameListed } from './joinRules.ts';

@Injectable()
export class CodeLookupService {
  constructor(
    private readonly events: EventsRepository,
    private readonly editor: EventEditor,
    private readonly participants: ParticipantsService,
    private readonly flightsRepository: EventFlightsRepository,
    private readonly joining: FlightJoiningService,
    private readonly users: UsersService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  /** One route takes both kinds of code, because a request to the wrong route would count as a guess. */
  async lookUpCode(userId: string, code: string): Promise<CodePreview> {
    return (await this.events.findCodeTarget(code))
      ? this.previewEvent(userId, code)
      : this.joining.previewFlight(userId, code);
  }

  private async previewEvent(userId: string, code: string): Promise<EventPreview> {
    const target = await this.resolveEventCode(userId, code);
    const context = await this.editor.readContext(target.eventId);
    requireLiveEvent(context.event);
    const participants = await this.participants.listParticipants(target.eventId);
    const flights = await this.flightsRepository.listFlights(target.eventId);
    const user = await this.users.getUser(userId);
    const ownParticipant = findOwnParticipant(participants, user);
    const flight = flights.find(({ id }) => id === (target.flightId ?? ownParticipant?.flightId));
    const flightParticipants = participants
      .filter(({ flightId }) => flightId === flight?.id)
      .map((participant) => ({ ...participant, isClaimed: participant.userId !== null }));
    const playerCount = flightParticipants.filter(isActiveParticipant).length;
    return {
      type: 'event',
      event: context.event,
      courseCentre: context.course.centre,
      isOpenEntryEnabled: context.event.isOpenEntryEnabled,
      utcOffsetMinutes: flight
        ? getUtcOffsetMinutes(flight.teeTime, context.course.timeZone)
        : getEventUtcOffsetMinutes(context),
      ownParticipantId: ownParticipant?.id ?? null,
      isOwnCardScored: ownParticipant?.hasScores ?? false,
      isNameListed: !ownParticipant && isNameListed(participants, user),
      flight: flight ? { ...flight, participants: flightParticipants, playerCount } : null,
    };
  }

  /** A wrong `code` counts as a failed guess of the user. */
  async resolveEventCode(userId: string, code: string): Promise<CodeTarget> {
    const target = await this.rateLimits.limitGuesses(userId, () =>
      this.events.findCodeTarget(code),
    );
    if (!target)
      throw new ApiError('unknown_event_code', `No event or event flight has code "${code}"`);
    return target;
  }
}
