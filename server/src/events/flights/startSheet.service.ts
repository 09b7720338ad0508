import {
  calculateShotgunCapacity,
  type DrawnFlight,
  type DrawOrder,
  drawTeamFlights,
  isActiveParticipant,
  listEventHoles,
} from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { groupBy, shuffle, sortBy } from 'es-toolkit';

import { getLocalDate, getUtcOffsetMinutes } from '../../courses/localTime.ts';
import { ApiError } from '../../errors/apiError.ts';
import { createFieldError } from '../../errors/fieldError.ts';
import { type EventContext, EventEditor } from '../eventEditor.ts';
import { ParticipantsRepository } from '../state/participants.repository.ts';
import type { Participant } from '../state/participants.schemas.ts';
import { AssignmentsService } from './assignments.service.ts';
import { EventFlightsRepository } from './eventFlights.repository.ts';
import type {
  DrawRequest,
  EventFlightRequest,
  FlightAssignment,
  HoleClosureRequest,
  StartSheet,
} from './eventFlights.schemas.ts';
import { EventFlightsService } from './eventFlights.service.ts';
import { HoleClosuresService } from './holeClosures.service.ts';
import { getEventTime, getEventUtcOffsetMinutes } from './startSlots.ts';

/** Each receives the participants sorted by name. */
const SORTERS: Record<DrawOrder, (participants: Participant[]) => Participant[]> = {
  random: shuffle,
  handicap: (participants) => sortBy(participants, [({ handicap }) => handicap ?? Infinity]),
  name: (participants) => participants,
};

function drawParticipants(
  context: EventContext,
  participants: Participant[],
  request: DrawRequest,
): DrawnFlight<Participant>[] {
  const { event, course } = context;
  const players = SORTERS[request.order](participants.filter(isActiveParticipant));
  const firstTeeTime = getEventTime(context, request.firstLocalTime);
  if (request.startType === 'two_tees' && event.holeSelection !== 'all')
    throw createFieldError(
      'startType',
      request.startType,
      'Expected one_tee or shotgun in an event over one nine',
    );
  const flights = drawTeamFlights(players, {
    ...request,
    event,
    firstTeeTime,
    holes: listEventHoles(event, course.holes),
  });
  if (!flights) {
    const limit = calculateShotgunCapacity(event.holeCount, request.flightSize);
    throw new ApiError(
      'shotgun_full',
      `${players.length} participants exceed the shotgun limit of ${limit} for flightSize ${request.flightSize}`,
      { limit },
    );
  }
  if (flights.some(({ teeTime }) => getLocalDate(teeTime, course.timeZone) !== event.date)) {
    throw new ApiError(
      'draw_past_midnight',
      `${flights.length} flights from firstLocalTime ${request.firstLocalTime} do not all start on ${event.date}`,
    );
  }
  return flights;
}

@Injectable()
export class StartSheetService {
  constructor(
    private readonly editor: EventEditor,
    private readonly participants: ParticipantsRepository,
    private readonly repository: EventFlightsRepository,
    private readonly flights: EventFlightsService,
    private readonly assignments: AssignmentsService,
    private readonly closures: HoleClosuresService,
  ) {}

  async getStartSheet(eventId: string): Promise<StartSheet> {
    const context = await this.editor.readContext(eventId);
    const flights = await this.repository.listFlights(eventId);
    const participants = await this.participants.listParticipants(eventId);
    const participantsByFlightId = groupBy(participants, ({ flightId }) => flightId ?? '');
    return {
      flights: flights.map((flight) => ({
        ...flight,
        utcOffsetMinutes: getUtcOffsetMinutes(flight.teeTime, context.course.timeZone),
        participants: participantsByFlightId[flight.id] ?? [],
      })),
      closedHoleNumbers: flights[0]?.closedHoleNumbers ?? [],
      unassignedParticipants: participants.filter(({ flightId }) => flightId === null),
      utcOffsetMinutes: getEventUtcOffsetMinutes(context),
    };
  }

  drawFlights(eventId: string, request: DrawRequest): Promise<StartSheet> {
    return this.editStartSheet(eventId, async (context) => {
      const participants = await this.participants.listParticipants(eventId);
      const flights = drawParticipants(context, participants, request);
      await this.participants.upsertParticipants(
        flights.flatMap(({ players }) => players.map((player) => ({ ...player, eventId }))),
      );
      await this.flights.replaceFlights(context, flights);
    });
  }

  saveFlight(
    eventId: string,
    flightId: string,
    { localTime, startHole, shotgunLetter }: EventFlightRequest,
  ): Promise<StartSheet> {
    return this.editStartSheet(eventId, (context) =>
      this.flights.saveFlight(context, flightId, {
        teeTime: getEventTime(context, localTime),
        startHole,
        shotgunLabel: shotgunLetter && `${startHole}${shotgunLetter}`,
      }),
    );
  }

  deleteFlight(eventId: string, flightId: string): Promise<StartSheet> {
    return this.editStartSheet(eventId, (context) => this.flights.deleteFlight(context, flightId));
  }

  assignParticipants(eventId: string, assignments: FlightAssignment[]): Promise<StartSheet> {
    return this.editStartSheet(eventId, (context) =>
      this.assignments.assignParticipants(context, assignments),
    );
  }

  setHoleClosure(eventId: string, request: HoleClosureRequest): Promise<StartSheet> {
    return this.editStartSheet(eventId, (context) => this.closures.setClosure(context, request));
  }

  private async editStartSheet(
    eventId: string,
    work: (context: EventContext) => Promise<void>,
  ): Promise<StartSheet> {
    await this.editor.editEvent(eventId, work);
    return this.getStartSheet(eventId);
  }
}
