import { MS_PER_DAY } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import { CoursesService } from '../../courses/courses.service.ts';
import { getUtcOffsetMinutes } from '../../courses/localTime.ts';
import { Database } from '../../database/database.ts';
import { ApiError } from '../../errors/apiError.ts';
import { RateLimitsService } from '../../rateLimits/rateLimits.service.ts';
import { ActiveFlightsService } from './activeFlights.service.ts';
import { FlightCardsService } from '../cards/flightCards.service.ts';
import { validateTeeSetId } from '../scheduling/flightPlans.ts';
import { FlightPlayersRepository, type PlayerProfile } from '../state/flightPlayers.repository.ts';
import { FlightPlayersService, rejectEventFlight } from './flightPlayers.service.ts';
import { FlightsRepository } from '../state/flights.repository.ts';
import type { FlightPreview, JoinFlightRequest } from '../schemas/flights.schemas.ts';
import type { FlightState } from '../state/flightState.ts';
import { FlightStatesRepository } from '../state/flightStates.repository.ts';
import { buildRoundValues } from '../cards/roundValues.ts';

/** Counted from the tee time. It keeps the number of codes that a guess can match small. */
const CODE_LIFETIME_MS = MS_PER_DAY;

interface JoiningUser extends PlayerProfile {
  userId: string;
  teeSetId: string | undefined;
}

@Injectable()
export class FlightJoiningService {
  constructor(
    private readonly database: Database,
    private readonly flightsRepository: FlightsRepository,
    private readonly playersRepository: FlightPlayersRepository,
    private readonly states: FlightStatesRepository,
    private readonly players: FlightPlayersService,
    private readonly activeFlights: ActiveFlightsService,
    private readonly cards: FlightCardsService,
    private readonly courses: CoursesService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  /** `code` must not belong to an event's flight, which is previewed through its event. */
  async previewFlight(userId: string, code: string): Promise<FlightPreview> {
    const flightId = await this.resolveCode(userId, code);
    const { courseId, courseRevision, plan } = await this.states.getState(flightId);
    const course = await this.courses.getPublishedCourse(courseId, courseRevision);
    const players = await this.playersRepository.listPlayers(flightId);
    return {
      type: 'flight',
      courseId,
      plan,
      courseName: course.name,
      nines: course.nines,
      teeSets: course.teeSets,
      utcOffsetMinutes: getUtcOffsetMinutes(plan.teeTime, course.timeZone),
      playerCount: players.length,
      guests: players.filter((player) => player.userId === null),
    };
  }

  /** Returns the flight's id. A player who left it gets their round back, unless they choose a guest's. */
  async joinFlight(userId: string, request: JoinFlightRequest): Promise<string> {
    const flightId = await this.resolveCode(userId, request.code);
    await this.joinFlightById(userId, flightId, request);
    return flightId;
  }

  /** For a caller that has checked the user's right to join. */
  async joinFlightById(
    userId: string,
    flightId: string,
    request: Omit<JoinFlightRequest, 'code'>,
  ): Promise<void> {
    await this.database.runInTransaction(async () => {
      const profile = await this.activeFlights.requireNoOtherFlight(userId, flightId);
      const state = await this.states.lockState(flightId);
      rejectEventFlight(state);
      if (state.playerIds.includes(userId)) return;
      if (state.progress.status === 'finished' && !request.guestRoundId)
        throw new ApiError('flight_ended', `Flight ${flightId} has status finished`);

      const user = { ...profile, userId, teeSetId: request.teeSetId };
      if (request.guestRoundId) await this.takeOverGuest(state, request.guestRoundId, user);
      else if (await this.playersRepository.restoreRound(flightId, userId))
        await this.players.completeAddition(flightId, userId);
      else await this.players.addPlayer(flightId, user);
    });
  }

  private async takeOverGuest(
    state: FlightState,
    roundId: string,
    user: JoiningUser,
  ): Promise<void> {
    const rounds = await this.playersRepository.listRounds(state.id);
    const guest = rounds.find(
      (round) => round.id === roundId && round.userId === null && round.leftAt === null,
    );
    if (!guest)
      throw new ApiError('guest_unavailable', `guestRoundId ${roundId} is no guest of the flight`);
    await this.releaseFormerRound(state.id, user.userId);

    const course = await this.courses.getPublishedCourse(state.courseId, state.courseRevision);
    validateTeeSetId(course, user.teeSetId);
    const values = buildRoundValues(await this.cards.getCards(course, state), state.plan, {
      gender: user.gender ?? guest.gender,
      handicap: user.handicap ?? guest.handicap,
      teeSetId: user.teeSetId ?? guest.teeSetId,
    });
    await this.playersRepository.updateRound(roundId, {
      ...values,
      userId: user.userId,
      guestName: null,
    });
    await this.players.completeAddition(state.id, user.userId);
  }

  /** A user has one round in a flight, so the one that they left must make way. */
  private async releaseFormerRound(flightId: string, userId: string): Promise<void> {
    const round = await this.playersRepository.findUserRound(flightId, userId);
    if (!round) return;
    if (round.hasScores)
      throw new ApiError(
        'own_card_scored',
        `User ${userId} left round ${round.id}, which has scores`,
      );
    await this.playersRepository.deleteRound(round.id);
  }

  private async resolveCode(userId: string, code: string): Promise<string> {
    const flightId = await this.rateLimits.limitGuesses(userId, () =>
      this.flightsRepository.findIdByCode(code, Date.now() - CODE_LIFETIME_MS),
    );
    if (!flightId)
      throw new ApiError('unknown_flight_code', `No current flight has code "${code}"`);
    return flightId;
  }
}
