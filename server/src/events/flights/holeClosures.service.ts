import { getNineIndex, listEventHoles, MAX_CLOSED_HOLES_PER_NINE } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import { createFieldError } from '../../errors/fieldError.ts';
import { FlightsService } from '../../flights/scheduling/flights.service.ts';
import { type EventContext, requireLiveEvent } from '../eventEditor.ts';
import { EventsRepository } from '../events.repository.ts';
import { AssignmentsService } from './assignments.service.ts';
import { EventFlightsRepository } from './eventFlights.repository.ts';
import type { HoleClosureRequest } from './eventFlights.schemas.ts';

/**
 * Until play starts, an event follows its course's closed holes. After that a closure changes the
 * result, so the organiser decides it. The hole's scores stay stored, and count again if it reopens.
 */
@Injectable()
export class HoleClosuresService {
  constructor(
    private readonly events: EventsRepository,
    private readonly repository: EventFlightsRepository,
    private readonly flights: FlightsService,
    private readonly assignments: AssignmentsService,
  ) {}

  /** The caller holds the event's lock. */
  async setClosure(
    context: EventContext,
    { holeNumber, isClosed }: HoleClosureRequest,
  ): Promise<void> {
    const { event, course, cards } = context;
    const holeNumbers = listEventHoles(event, cards.holes).map(({ number }) => number);
    if (!holeNumbers.includes(holeNumber))
      throw createFieldError('holeNumber', holeNumber, 'Expected a hole that the event plays');
    requireLiveEvent(event);

    const flights = await this.repository.listFlights(event.id);
    const storedNumbers = flights[0]?.closedHoleNumbers ?? [];
    const closedHoleNumbers = holeNumbers.filter((number) =>
      number === holeNumber ? isClosed : storedNumbers.includes(number),
    );
    const limit = MAX_CLOSED_HOLES_PER_NINE;
    const isOnSameNine = (number: number): boolean =>
      getNineIndex(number) === getNineIndex(holeNumber);
    if (closedHoleNumbers.filter(isOnSameNine).length > limit)
      throw createFieldError(
        'holeNumber',
        holeNumber,
        `At most ${limit} holes of a nine can be cancelled`,
      );

    await this.events.updateEvent(event.id, { closedHoleNumbers });
    await this.flights.refreshRoutes(
      course,
      flights.map(({ id }) => id),
    );
    await this.assignments.recalculateRounds(context);
  }
}
