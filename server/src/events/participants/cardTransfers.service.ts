import { Injectable } from '@nestjs/common';
import { compact } from 'es-toolkit';

import { ApiError } from '../../errors/apiError.ts';
import { createFieldError } from '../../errors/fieldError.ts';
import { type EventContext, EventEditor } from '../eventEditor.ts';
import { AssignmentsService } from '../flights/assignments.service.ts';
import { EventFlightsRepository } from '../flights/eventFlights.repository.ts';
import { EventFlightsService } from '../flights/eventFlights.service.ts';
import { getParticipant } from '../state/participantChecks.ts';
import {
  ParticipantsRepository,
  type StoredParticipant,
} from '../state/participants.repository.ts';
import type { CardSwapRequest } from '../state/participants.schemas.ts';
import { RoundWritesRepository } from '../../flights/cards/roundWrites.repository.ts';
import { FlightsService } from '../../flights/scheduling/flights.service.ts';

function requireDistinctIds(firstId: string, secondId: string): void {
  if (firstId === secondId)
    throw createFieldError('participantId', secondId, 'Expected another participant');
}

function requireMergeable(duplicate: StoredParticipant, target: StoredParticipant): void {
  if (duplicate.hasScores && target.hasScores)
    throw new ApiError(
      'both_cards_scored',
      `Participants ${duplicate.id} and ${target.id} both have scores`,
    );
  if (duplicate.userId && target.userId)
    throw new ApiError(
      'both_names_claimed',
      `Participants ${duplicate.id} and ${target.id} both have a user`,
    );
}

/**
 * Gives a card to another participant. The round keeps its id, so edits that are still in an
 * outbox reach the scores that they continue.
 */
@Injectable()
export class CardTransfersService {
  constructor(
    private readonly editor: EventEditor,
    private readonly participants: ParticipantsRepository,
    private readonly rounds: EventFlightsRepository,
    private readonly assignments: AssignmentsService,
    private readonly eventFlights: EventFlightsService,
    private readonly flights: FlightsService,
    private readonly roundWrites: RoundWritesRepository,
  ) {}

  /** Both participants stay in their flights. */
  swapCards(eventId: string, participantId: string, request: CardSwapRequest): Promise<void> {
    requireDistinctIds(participantId, request.participantId);
    return this.editor.editEvent(eventId, async (context) => {
      const participants = await this.participants.listParticipants(eventId);
      const first = getParticipant(participants, participantId);
      const second = getParticipant(participants, request.participantId);
      if (!first.flightId || !second.flightId)
        throw new ApiError(
          'participant_without_flight',
          `Participant ${first.id} or ${second.id} has no flight`,
        );
      if (second.roundId !== request.roundId) return;

      await this.eventFlights.lockAllFlights(eventId);
      await this.assignments.detachAccount(eventId, first);
      await this.assignments.detachAccount(eventId, second);
      await this.roundWrites.swapParticipants(first.id, second.id);
      await this.assignments.assignParticipants(
        context,
        [first, second].map(({ id, flightId }) => ({ participantId: id, flightId })),
      );
      const [firstUserId, secondUserId] = request.movesAccounts
        ? [second.userId, first.userId]
        : [first.userId, second.userId];
      if (firstUserId) await this.assignments.attachAccount(first.id, first.flightId, firstUserId);
      if (secondUserId)
        await this.assignments.attachAccount(second.id, second.flightId, secondUserId);
    });
  }

  /** The target takes the duplicate's golfer and scores, and the duplicate is deleted. */
  mergeParticipant(eventId: string, duplicateId: string, targetId: string): Promise<void> {
    requireDistinctIds(duplicateId, targetId);
    return this.editor.editEvent(eventId, async (context) => {
      const participants = await this.participants.listParticipants(eventId);
      const target = getParticipant(participants, targetId);
      const duplicate = participants.find(({ id }) => id === duplicateId);
      if (!duplicate) return;
      requireMergeable(duplicate, target);

      await this.eventFlights.lockAllFlights(eventId);
      await this.assignments.detachAccount(eventId, duplicate);
      await this.assignments.detachAccount(eventId, target);
      const flightId = await this.keepPlayedRound(context, duplicate, target);
      await this.assignments.unassignParticipants(context, [duplicate]);
      await this.participants.deleteParticipants([duplicate.id]);
      await this.participants.upsertParticipants([
        { ...target, eventId, email: target.email ?? duplicate.email },
      ]);
      await this.assignments.recalculateRounds(context, ({ id }) => id === target.id);
      const userId = duplicate.userId ?? target.userId;
      if (userId && flightId) await this.assignments.attachAccount(target.id, flightId, userId);
      await this.flights.deleteEmptyFlights(compact([duplicate.flightId, target.flightId]));
    });
  }

  /** Gives `target` the round of `duplicate` if that is the one in play. Returns the flight of `target`. */
  private async keepPlayedRound(
    { event }: EventContext,
    duplicate: StoredParticipant,
    target: StoredParticipant,
  ): Promise<string | null> {
    const flight = (await this.rounds.listFlights(event.id)).find(
      ({ id }) => id === duplicate.flightId,
    );
    const isPlayed = duplicate.hasScores || flight?.hasStarted === true;
    if (!flight || target.hasScores || (target.flightId && !isPlayed)) return target.flightId;
    await this.roundWrites.swapParticipants(duplicate.id, target.id);
    return flight.id;
  }
}
