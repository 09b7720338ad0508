import type { DrawnFlight, StartSlot } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { compact, differenceBy, keyBy, uniqBy } from 'es-toolkit';

import { ApiError } from '../../errors/apiError.ts';
import { createFieldError } from '../../errors/fieldError.ts';
import { FlightsService, type NewFlight } from '../../flights/scheduling/flights.service.ts';
import { FlightStatesRepository } from '../../flights/state/flightStates.repository.ts';
import { ScoresNotifier } from '../../rounds/scores/scoresNotifier.ts';
import type { EventContext } from '../eventEditor.ts';
import { ParticipantsRepository } from '../state/participants.repository.ts';
import { AssignmentsService } from './assignments.service.ts';
import { EventFlightsRepository } from './eventFlights.repository.ts';
import { fitSlotToEvent, getSlotKey, moveToEventDate } from './startSlots.ts';

interface SlotAssignment {
  participantId: string;
  slot: StartSlot;
  /** Selects one of several flights that have `slot`. */
  flightId?: string;
}

function buildFlight({ event }: EventContext, slot: StartSlot): NewFlight {
  return { ...slot, eventId: event.id, holeCount: event.holeCount, teeSetId: event.teeSetId };
}

/** Creates, reschedules and deletes an event's flights. Callers hold the event's lock. */
@Injectable()
export class EventFlightsService {
  constructor(
    private readonly repository: EventFlightsRepository,
    private readonly participants: ParticipantsRepository,
    private readonly assignments: AssignmentsService,
    private readonly flights: FlightsService,
    private readonly flightStates: FlightStatesRepository,
    private readonly scoresNotifier: ScoresNotifier,
  ) {}

  async saveFlight(
    context: EventContext,
    flightId: string,
    requestedSlot: StartSlot,
  ): Promise<void> {
    const { event, course } = context;
    if (requestedSlot.startHole > course.holeCount)
      throw createFieldError(
        'startHole',
        requestedSlot.startHole,
        `Expected at most ${course.holeCount}`,
      );
    const slot = fitSlotToEvent(context, requestedSlot);

    if ((await this.listFlightIds(event.id)).includes(flightId)) {
      await this.flights.updateFlightPlan(course, flightId, slot);
      await this.assignments.recalculateRounds(
        context,
        (participant) => participant.flightId === flightId,
      );
    } else {
      await this.flights.insertFlight(course, { ...buildFlight(context, slot), id: flightId });
    }
  }

  /** The flight's participants stay in the event. */
  async deleteFlight(context: EventContext, flightId: string): Promise<void> {
    await this.lockAllFlights(context.event.id);
    const flights = await this.repository.listFlights(context.event.id);
    const flight = flights.find(({ id }) => id === flightId);
    if (!flight) return;
    if (flight.hasStarted) throw new ApiError('flight_started', `Flight ${flightId} has started`);

    const participants = await this.participants.listParticipants(context.event.id);
    await this.assignments.unassignParticipants(
      context,
      participants.filter((participant) => participant.flightId === flightId),
    );
    await this.flights.deleteEmptyFlights([flightId]);
  }

  /** Reuses the flight that has a slot, so that its printed code stays valid. */
  async assignToSlots(
    context: EventContext,
    requestedAssignments: SlotAssignment[],
  ): Promise<void> {
    const { event, course } = context;
    const assignments = requestedAssignments.map((assignment) => ({
      ...assignment,
      slot: fitSlotToEvent(context, assignment.slot),
    }));
    const participantsById = keyBy(
      await this.participants.listParticipants(event.id),
      ({ id }) => id,
    );
    const existingFlights = await this.repository.listFlights(event.id);
    const slots = uniqBy(
      assignments.map(({ slot }) => slot),
      getSlotKey,
    );
    const newFlights = await this.flights.insertFlights(
      course,
      differenceBy(slots, existingFlights, getSlotKey).map((slot) => buildFlight(context, slot)),
    );

    const flightsBySlotKey = keyBy([...existingFlights, ...newFlights], getSlotKey);
    await this.assignments.assignParticipants(
      context,
      assignments.map(({ participantId, slot, flightId }) => ({
        participantId,
        flightId: flightId ?? flightsBySlotKey[getSlotKey(slot)]?.id ?? null,
      })),
    );
    await this.flights.deleteEmptyFlights(
      compact(assignments.map(({ participantId }) => participantsById[participantId]?.flightId)),
    );
  }

  /** Participants who are in none of `drawnFlights` are left without a flight. */
  async replaceFlights(
    context: EventContext,
    drawnFlights: DrawnFlight<{ id: string }>[],
  ): Promise<void> {
    const eventId = context.event.id;
    await this.requireNoPlay(eventId);
    const participants = await this.participants.listParticipants(eventId);
    const drawnPlayers = drawnFlights.flatMap(({ players }) => players);
    await this.assignments.unassignParticipants(
      context,
      differenceBy(participants, drawnPlayers, ({ id }) => id),
    );
    await this.assignToSlots(
      context,
      drawnFlights.flatMap(({ players, ...slot }) =>
        players.map(({ id }) => ({ participantId: id, slot })),
      ),
    );
    await this.flights.deleteEmptyFlights(await this.listFlightIds(eventId));
  }

  /** Gives the flights that have not started the event's date, tee set and holes. */
  async applyEventSettings(context: EventContext): Promise<void> {
    const { event, course } = context;
    for (const {
      id,
      hasStarted,
      teeTime,
      startHole,
      shotgunLabel,
    } of await this.repository.listFlights(event.id)) {
      if (hasStarted) continue;
      await this.flights.updateFlightPlan(course, id, {
        ...fitSlotToEvent(context, {
          teeTime: moveToEventDate(context, teeTime),
          startHole,
          shotgunLabel,
        }),
        holeCount: event.holeCount,
        teeSetId: event.teeSetId,
      });
    }
  }

  /** A flight and its scorecard include their event's name, rules and status. */
  async notifyAllFlights(eventId: string): Promise<void> {
    const flightIds = await this.listFlightIds(eventId);
    await this.flights.markFlightsChanged(flightIds);
    await this.scoresNotifier.notifyChanges(flightIds, []);
  }

  /** Locking several subsets in turn could deadlock with a batch of fixes. */
  async lockAllFlights(eventId: string): Promise<void> {
    await this.flightStates.lockFlights(await this.listFlightIds(eventId));
  }

  /** Locks the event's flights, so that none starts before the transaction ends. */
  async hasPlayStarted(eventId: string): Promise<boolean> {
    await this.lockAllFlights(eventId);
    const flights = await this.repository.listFlights(eventId);
    if (flights.some(({ hasStarted }) => hasStarted)) return true;
    const participants = await this.participants.listParticipants(eventId);
    return participants.some(({ hasScores }) => hasScores);
  }

  async requireNoPlay(eventId: string): Promise<void> {
    if (await this.hasPlayStarted(eventId))
      throw new ApiError('event_started', `Event ${eventId} has a started flight or a score`);
  }

  private async listFlightIds(eventId: string): Promise<string[]> {
    return (await this.repository.listFlights(eventId)).map(({ id }) => id);
  }
}
