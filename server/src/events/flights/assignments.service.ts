import { FORMAT_RULES } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { compact, sortBy, uniq } from 'es-toolkit';

import { FlightProgressService } from '../../flights/record/flightProgress.service.ts';
import { FlightsService } from '../../flights/scheduling/flights.service.ts';
import { requireFlight } from '../../errors/requireFlight.ts';
import { releaseUserDevice } from '../../flights/state/primaryDevice.ts';
import { RealtimeService } from '../../realtime/realtime.service.ts';
import { ScoresNotifier } from '../../rounds/scores/scoresNotifier.ts';
import { ScoringRightsRepository } from '../../rounds/scores/scoringRights.repository.ts';
import type { EventContext } from '../eventEditor.ts';
import {
  getParticipant,
  requireFlightCapacity,
  requireNoScores,
} from '../state/participantChecks.ts';
import {
  ParticipantsRepository,
  type StoredParticipant,
} from '../state/participants.repository.ts';
import { type EventFlight, EventFlightsRepository } from './eventFlights.repository.ts';
import type { FlightAssignment } from './eventFlights.schemas.ts';
import { buildEventRounds } from './eventRounds.ts';
import { RoundWritesRepository } from '../../flights/cards/roundWrites.repository.ts';

/** Keeps one round for each participant in a flight. Callers hold the event's lock. */
@Injectable()
export class AssignmentsService {
  constructor(
    private readonly repository: EventFlightsRepository,
    private readonly participants: ParticipantsRepository,
    private readonly flights: FlightsService,
    private readonly progress: FlightProgressService,
    private readonly realtime: RealtimeService,
    private readonly scoringRights: ScoringRightsRepository,
    private readonly scoresNotifier: ScoresNotifier,
    private readonly roundWrites: RoundWritesRepository,
  ) {}

  async assignParticipants(context: EventContext, assignments: FlightAssignment[]): Promise<void> {
    if (assignments.length === 0) return;
    const participants = await this.participants.listParticipants(context.event.id);
    const flights = await this.repository.listFlights(context.event.id);
    const newFlightIds = new Map(
      assignments.map(({ participantId, flightId }) => [participantId, flightId]),
    );
    const movedParticipants = Array.from(newFlightIds.keys(), (id) =>
      getParticipant(participants, id),
    ).filter(({ id, flightId }) => newFlightIds.get(id) !== flightId);
    const unassignedParticipants = movedParticipants.filter(({ id }) => !newFlightIds.get(id));
    unassignedParticipants.forEach(requireNoScores);
    const updatedParticipants = participants.map((participant) => {
      const flightId = newFlightIds.get(participant.id);
      return flightId === undefined ? participant : { ...participant, flightId };
    });
    requireFlightCapacity(updatedParticipants);

    const flightIds = uniq(
      compact([...newFlightIds.values(), ...movedParticipants.map(({ flightId }) => flightId)]),
    );
    // A team with a shared ball has one handicap, which changes with any of its members.
    const { hasSharedBall } = FORMAT_RULES[context.event.format];
    const assignedParticipants = updatedParticipants.flatMap((participant) => {
      const { id, flightId } = participant;
      if (!flightId || !(hasSharedBall ? flightIds.includes(flightId) : newFlightIds.has(id)))
        return [];
      return {
        ...participant,
        flight: requireFlight(
          flights.find((flight) => flight.id === flightId),
          flightId,
        ),
      };
    });

    await this.flights.markFlightsChanged(flightIds);
    if (movedParticipants.length > 0) await this.scoringRights.recordPartners(flightIds);
    await this.roundWrites.deleteParticipantRounds(unassignedParticipants.map(({ id }) => id));
    // New rounds take their order on the card from this, and `participants` is in a random order.
    const indexesById = new Map(
      assignments.map(({ participantId }, index) => [participantId, index]),
    );
    await this.roundWrites.upsertParticipantRounds(
      sortBy(buildEventRounds(context, assignedParticipants), [
        ({ participantId }) => indexesById.get(participantId ?? '') ?? 0,
      ]),
    );
    await this.scoresNotifier.notifyChanges(flightIds, []);
    await this.disconnectGolfers(compact(movedParticipants.map(({ userId }) => userId)), flights);
  }

  unassignParticipants(context: EventContext, participants: { id: string }[]): Promise<void> {
    return this.assignParticipants(
      context,
      participants.map(({ id }) => ({ participantId: id, flightId: null })),
    );
  }

  /** Applies current names, handicaps, tee sets and starting holes to the selected rounds. */
  async recalculateRounds(
    context: EventContext,
    isSelected: (participant: StoredParticipant) => boolean = () => true,
  ): Promise<void> {
    const participants = await this.participants.listParticipants(context.event.id);
    await this.assignParticipants(
      context,
      participants
        .filter(isSelected)
        .flatMap(({ id, flightId }) => (flightId ? { participantId: id, flightId } : [])),
    );
  }

  async attachAccount(participantId: string, flightId: string, userId: string): Promise<void> {
    await this.flights.markFlightsChanged([flightId]);
    await this.roundWrites.updateParticipantRound(participantId, {
      userId,
      joinedAt: Date.now(),
      leftAt: null,
    });
    this.realtime.syncUserRooms([userId]);
  }

  async detachAccount(eventId: string, { id, flightId, userId }: StoredParticipant): Promise<void> {
    if (!flightId || !userId) return;
    await this.flights.markFlightsChanged([flightId]);
    await this.scoringRights.recordPartners([flightId]);
    await this.roundWrites.updateParticipantRound(id, { userId: null, leftAt: null });
    await this.disconnectGolfers([userId], await this.repository.listFlights(eventId));
  }

  /** Their phones stop tracking their former flights, and stop receiving those flights' events. */
  private async disconnectGolfers(userIds: string[], flights: EventFlight[]): Promise<void> {
    if (userIds.length === 0) return;
    for (const { id, primaryDevice } of flights) {
      if (!primaryDevice || !userIds.includes(primaryDevice.userId)) continue;
      await this.progress.changeFlight(id, (state) => ({
        primaryDevice: releaseUserDevice(state.primaryDevice, primaryDevice.userId),
      }));
    }
    this.realtime.syncUserRooms(userIds);
  }
}
