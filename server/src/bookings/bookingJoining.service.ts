import { Injectable } from '@nestjs/common';

import { CoursesService } from '../courses/courses.service.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../errors/apiError.ts';
import { ActiveFlightsService } from '../flights/players/activeFlights.service.ts';
import { FlightJoiningService } from '../flights/players/flightJoining.service.ts';
import { FlightPlayersService } from '../flights/players/flightPlayers.service.ts';
import { FlightsService } from '../flights/scheduling/flights.service.ts';
import { FlightStatesRepository } from '../flights/state/flightStates.repository.ts';
import { type BookingRow, BookingsRepository } from './bookings.repository.ts';
import type { BookingRequest } from './bookings.schemas.ts';
import { areBookedNamesOffered, TeeTimesService } from './teeTimes.service.ts';

/** The flight that a request leads to, and whether the caller knew only its time. */
export interface JoinTarget {
  flight: BookingRow;
  isByTime: boolean;
}

function createUnavailableError(): ApiError {
  return new ApiError(
    'tee_time_unavailable',
    'start matches no free booking near the current time',
  );
}

@Injectable()
export class BookingJoiningService {
  constructor(
    private readonly database: Database,
    private readonly repository: BookingsRepository,
    private readonly teeTimes: TeeTimesService,
    private readonly states: FlightStatesRepository,
    private readonly activeFlights: ActiveFlightsService,
    private readonly joining: FlightJoiningService,
    private readonly players: FlightPlayersService,
    private readonly flights: FlightsService,
    private readonly courses: CoursesService,
  ) {}

  /** It counts guesses, so call it outside a transaction. */
  async resolveTarget(clientAddress: string, { code, start }: BookingRequest): Promise<JoinTarget> {
    const target = code ? await this.teeTimes.resolveCode(clientAddress, code) : undefined;
    if (target && 'flight' in target) return { flight: target.flight, isByTime: false };
    const flight = start && (await this.teeTimes.findOfferedBooking(start, target?.poster.clubId));
    if (!flight) throw createUnavailableError();
    return { flight, isByTime: true };
  }

  /** A repeated request changes nothing. */
  async joinTarget(userId: string, target: JoinTarget, request: BookingRequest): Promise<void> {
    const flightId = target.flight.id;
    await this.database.runInTransaction(async () => {
      await this.activeFlights.requireNoOtherFlight(userId, flightId);
      const { playerIds, progress } = await this.states.lockState(flightId);
      if (playerIds.includes(userId)) return;

      const flight = await this.repository.findFlight(flightId);
      // A time alone must not reveal the names and the position of those who have joined.
      if (!flight || (target.isByTime && flight.isTaken)) throw createUnavailableError();
      if (target.isByTime) await this.repository.insertTimeClaim(flightId);
      if (!flight.isTaken && progress.holeLogs.length === 0) await this.saveGroup(flight, request);

      const playerId = target.isByTime ? undefined : request.playerId;
      const guestRoundId = await this.prepareColumn(flight, playerId);
      await this.joining.joinFlightById(userId, flightId, {
        guestRoundId,
        teeSetId: request.teeSetId,
      });
    });
  }

  private async saveGroup(flight: BookingRow, request: BookingRequest): Promise<void> {
    const { groupSize, usesCarts } = request;
    if (groupSize === undefined && usesCarts === undefined) return;
    const course = await this.courses.getPublishedCourse(flight.courseId);
    await this.flights.updateFlightPlan(course, flight.id, { groupSize, usesCarts });
  }

  /** Returns the round of `playerId`. Choosing a booked name puts the whole group on the card. */
  private async prepareColumn(flight: BookingRow, playerId?: string): Promise<string | undefined> {
    if (playerId === undefined) return undefined;
    const freePlayers = await this.teeTimes.listFreePlayers(flight);
    if (!freePlayers.some(({ id }) => id === playerId))
      throw new ApiError('guest_unavailable', 'playerId is no free name of the flight');
    if (!areBookedNamesOffered(flight)) return playerId;

    let ownRoundId: string | undefined;
    for (const player of await this.repository.listBookedPlayers(flight.id)) {
      const { name: guestName, handicap, sequenceIndex } = player;
      const round = await this.players.addPlayer(flight.id, { guestName, handicap });
      if (String(sequenceIndex) === playerId) ownRoundId = round.id;
    }
    return ownRoundId;
  }
}
