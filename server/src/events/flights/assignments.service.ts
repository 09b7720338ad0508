import { Injectable } from '@nestjs/common';
import { compact, sortBy, uniq } from 'es-toolkit';

import type { RoundRow } from '../../flights/flightPlayers.repository.ts';
import { FlightProgressService } from '../../flights/flightProgress.service.ts';
import { FlightsService } from '../../flights/flights.service.ts';
import { requireFlight } from '../../flights/flightStates.repository.ts';
import { releaseUserDevice } from '../../flights/primaryDevice.ts';
import { buildRoundValues } from '../../flights/roundValues.ts';
import { RealtimeService } from '../../realtime/realtime.service.ts';
import type { EventContext } from '../eventEditor.ts';
import {
  getParticipant,
  requireFlightCapacity,
  requireNoScores,
} from '../participants/participantChecks.ts';
import {
  ParticipantsRepository,
  type StoredParticipant,
} from '../participants/participants.repository.ts';
import {
  type EventFlight,
  EventFlightsRepository,
  type NewRound,
} from './eventFlights.repository.ts';
import type { FlightAssignment } from './eventFlights.schemas.ts';

/** A round with scores keeps the pars and stroke indexes with which it was played. */
function buildRound(
  { event, course }: EventContext,
  participant: StoredParticipant,
  flight: EventFlight,
  scoredRounds: RoundRow[],
): NewRound {
  const playedHoles = scoredRounds.find((round) => round.id === participant.roundId)?.holes;
  const holes = playedHoles ? sortBy(playedHoles, ['number']) : course.holes;
  const values = buildRoundValues({ ...course, holes }, flight, {
    handicap: participant.handicap,
    courseHandicap: participant.courseHandicap,
    gender: participant.gender,
    teeSetId: participant.teeSetId ?? event.teeSetId,
    allowancePercent: event.handicapAllowancePercent,
  });
  return {
    ...values,
    flightId: flight.id,
    participantId: participant.id,
    guestName: participant.name,
  };
}

/** Keeps one round for each participant in a flight. Callers hold the event's lock. */
@Injectable()
export class AssignmentsService {
  constructor(
    private readonly repository: EventFlightsRepository,
    private readonly participants: ParticipantsRepository,
    private readonly flights: FlightsService,
    private readonly progress: FlightProgressService,
    private readonly realtime: RealtimeService,
  ) {}

  async assignParticipants(context: EventContext, assignments: FlightAssignment[]): Promise<void> {
    if (assignments.length === 0) return;
    const participants = await this.participants.listParticipants(context.event.id);
    const flights = await this.repository.listFlights(context.event.id);
    const newFlightIds = new Map(
      assignments.map(({ participantId, flightId }) => [participantId, flightId]),
    );
    const changes = Array.from(newFlightIds, ([participantId, flightId]) => ({
      participant: getParticipant(participants, participantId),
      flight: flightId
        ? requireFlight(
            flights.find(({ id }) => id === flightId),
            flightId,
          )
        : null,
    }));
    const unassignedParticipants = changes.flatMap(({ participant, flight }) =>
      flight ? [] : participant,
    );
    unassignedParticipants.forEach(requireNoScores);
    requireFlightCapacity(
      participants.map((participant) => {
        const flightId = newFlightIds.get(participant.id);
        return flightId === undefined ? participant : { ...participant, flightId };
      }),
    );

    await this.flights.markFlightsChanged(
      uniq(
        compact(changes.flatMap(({ participant, flight }) => [participant.flightId, flight?.id])),
      ),
    );
    const scoredRounds = await this.repository.listRounds(
      changes.flatMap(({ participant }) => (participant.hasScores ? participant.id : [])),
    );
    await this.repository.deleteRounds(unassignedParticipants.map(({ id }) => id));
    await this.repository.upsertRounds(
      changes.flatMap(({ participant, flight }) =>
        flight ? buildRound(context, participant, flight, scoredRounds) : [],
      ),
    );
    await this.disconnectGolfers(
      changes.flatMap(({ participant, flight }) =>
        participant.flightId === flight?.id ? [] : (participant.userId ?? []),
      ),
      flights,
    );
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
    await this.repository.updateRound(participantId, {
      userId,
      joinedAt: Date.now(),
      leftAt: null,
    });
    this.realtime.syncUserRooms([userId]);
  }

  async detachAccount(eventId: string, { id, flightId, userId }: StoredParticipant): Promise<void> {
    if (!flightId || !userId) return;
    await this.flights.markFlightsChanged([flightId]);
    await this.repository.updateRound(id, { userId: null, leftAt: null });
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
