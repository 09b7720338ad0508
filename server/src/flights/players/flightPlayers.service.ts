import { MAX_PLAYERS_PER_FLIGHT } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import { CoursesService } from '../../courses/courses.service.ts';
import { Database } from '../../database/database.ts';
import { ApiError } from '../../errors/apiError.ts';
import { createFieldError } from '../../errors/fieldError.ts';
import { RealtimeService } from '../../realtime/realtime.service.ts';
import { FlightCardsService } from '../cards/flightCards.service.ts';
import { validateTeeSetId } from '../scheduling/flightPlans.ts';
import { FlightPlayersRepository, type RoundRow } from '../state/flightPlayers.repository.ts';
import { FlightProgressService } from '../record/flightProgress.service.ts';
import type { GuestRequest } from '../schemas/flights.schemas.ts';
import { FlightsService } from '../scheduling/flights.service.ts';
import type { FlightState } from '../state/flightState.ts';
import { FlightStatesRepository } from '../state/flightStates.repository.ts';
import type { GuestChanges } from '../schemas/guestChanges.schemas.ts';
import { releaseUserDevice } from '../state/primaryDevice.ts';
import { buildRoundValues } from '../cards/roundValues.ts';

type NewPlayer = Partial<
  Pick<RoundRow, 'id' | 'userId' | 'guestName' | 'handicap' | 'teeSetId' | 'gender'>
>;

export function rejectEventFlight({ id, eventId }: FlightState): void {
  if (eventId)
    throw new ApiError('flight_belongs_to_event', `Flight ${id} belongs to event ${eventId}`);
}

@Injectable()
export class FlightPlayersService {
  constructor(
    private readonly database: Database,
    private readonly repository: FlightPlayersRepository,
    private readonly states: FlightStatesRepository,
    private readonly flights: FlightsService,
    private readonly progress: FlightProgressService,
    private readonly cards: FlightCardsService,
    private readonly courses: CoursesService,
    private readonly realtime: RealtimeService,
  ) {}

  /** Joins the caller's transaction. The tee set defaults to the flight's. */
  addPlayer(flightId: string, player: NewPlayer): Promise<RoundRow> {
    return this.database.runInTransaction(async () => {
      const state = await this.states.lockState(flightId);
      const { courseId, courseRevision, plan } = state;
      const course = await this.courses.getPublishedCourse(courseId, courseRevision);
      validateTeeSetId(course, player.teeSetId);
      const { handicap = null, teeSetId = plan.teeSetId, gender } = player;
      const cards = await this.cards.getCards(course, state);
      const round = await this.repository.insertRound({
        ...player,
        ...buildRoundValues(cards, plan, { handicap, teeSetId, gender }),
        flightId,
        joinedAt: Date.now(),
      });
      if (!round) throw createFieldError('roundId', String(player.id), 'Expected an unused id');
      await this.completeAddition(flightId, round.userId);
      return round;
    });
  }

  /** Call with the flight locked. Past the player limit it throws, which undoes the addition. */
  async completeAddition(flightId: string, userId: string | null): Promise<void> {
    const players = await this.repository.listPlayers(flightId);
    const limit = MAX_PLAYERS_PER_FLIGHT;
    if (players.length > limit)
      throw new ApiError('flight_full', `The flight has its limit of ${limit} players`, { limit });
    await this.flights.markFlightsChanged([flightId]);
    if (userId) this.realtime.syncUserRooms([userId]);
  }

  async addGuest(flightId: string, { roundId, name, ...settings }: GuestRequest): Promise<void> {
    await this.database.runInTransaction(async () => {
      rejectEventFlight(await this.states.lockState(flightId));
      const players = await this.repository.listPlayers(flightId);
      if (players.some((player) => player.roundId === roundId)) return;
      await this.addPlayer(flightId, { ...settings, id: roundId, guestName: name });
    });
  }

  /** The guest's scores stay. */
  async updateGuest(
    flightId: string,
    roundId: string,
    { name, ...changes }: GuestChanges,
  ): Promise<void> {
    await this.database.runInTransaction(async () => {
      const state = await this.states.lockState(flightId);
      rejectEventFlight(state);
      const guest = await this.repository.findGuest(flightId, roundId);
      if (!guest)
        throw new ApiError('guest_unavailable', `roundId ${roundId} is no guest of the flight`);
      const course = await this.courses.getPublishedCourse(state.courseId, state.courseRevision);
      validateTeeSetId(course, changes.teeSetId);
      const values = buildRoundValues(await this.cards.getCards(course, state), state.plan, {
        ...guest,
        ...changes,
      });
      await this.repository.updateRound(roundId, { ...values, guestName: name });
      await this.flights.markFlightsChanged([flightId]);
    });
  }

  async removeGuest(flightId: string, roundId: string): Promise<void> {
    await this.database.runInTransaction(async () => {
      const state = await this.states.lockState(flightId);
      rejectEventFlight(state);
      const players = await this.repository.listPlayers(flightId);
      const player = players.find((candidate) => candidate.roundId === roundId);
      if (!player) return;
      if (player.userId)
        throw new ApiError('guest_unavailable', `Round ${roundId} belongs to a user`);
      await this.removeRound(state, roundId);
    });
  }

  /** Does nothing for a user who is not in the flight, so that a repeated request succeeds. */
  async leaveFlight(flightId: string, userId: string): Promise<void> {
    await this.database.runInTransaction(async () => {
      await this.states.lockFlights([flightId]);
      const players = await this.repository.listPlayers(flightId);
      const player = players.find((candidate) => candidate.userId === userId);
      if (!player) return;

      const state = await this.states.getState(flightId);
      await this.removeRound(state, player.roundId);
      this.realtime.syncUserRooms([userId]);

      const isLastUser = state.eventId === null && state.playerIds.length === 1;
      const isBooked = await this.repository.isBooked(flightId);
      const hasRecords = await this.hasRecords(state);
      if (isLastUser && !hasRecords) {
        if (!isBooked) return this.flights.deleteFlight(flightId);
        await this.repository.deleteFlightRounds(flightId);
      }
      // A booked group that this phone never tracked plays on without it.
      const isEnding =
        isLastUser && hasRecords && (!isBooked || state.progress.placement === 'gps');
      await this.progress.changeFlight(flightId, ({ primaryDevice }) => ({
        primaryDevice: releaseUserDevice(primaryDevice, userId),
      }));
      if (isEnding) await this.progress.applyInputs(flightId, [{ type: 'finish', at: Date.now() }]);
    });
  }

  /** Once the flight has started, a round is kept: its scores can still be in an outbox. */
  private async removeRound(state: FlightState, roundId: string): Promise<void> {
    if (state.eventId !== null || (await this.hasRecords(state)))
      await this.repository.updateRound(roundId, { leftAt: Date.now() });
    else await this.repository.deleteRound(roundId);
    await this.flights.markFlightsChanged([state.id]);
  }

  private async hasRecords({ id, progress }: FlightState): Promise<boolean> {
    return progress.holeLogs.length > 0 || (await this.repository.hasScores(id));
  }
}
