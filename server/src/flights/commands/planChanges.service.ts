import {
  type FlightPlan,
  followsOldStart,
  getResumeDeadline,
  listHolesInPlayingOrder,
  mapHolesToNewStart,
  MAX_TEE_TIME_OFFSET_HOURS,
  MS_PER_HOUR,
  type StartHoleChange,
  type Timestamp,
} from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { sortBy } from 'es-toolkit';

import type { PublishedCourse } from '../../courses/courses.schemas.ts';
import { CoursesService } from '../../courses/courses.service.ts';
import { Database } from '../../database/database.ts';
import { ApiError } from '../../errors/apiError.ts';
import { createFieldError } from '../../errors/fieldError.ts';
import { FlightCardsService } from '../cards/flightCards.service.ts';
import { resolveTeeTime } from '../scheduling/flightPlans.ts';
import { FlightPlayersRepository } from '../state/flightPlayers.repository.ts';
import { rejectEventFlight } from '../players/flightPlayers.service.ts';
import { FlightProgressService } from '../record/flightProgress.service.ts';
import { FlightsRepository } from '../state/flights.repository.ts';
import { FlightsService } from '../scheduling/flights.service.ts';
import type { FlightState } from '../state/flightState.ts';
import { FlightStatesRepository } from '../state/flightStates.repository.ts';
import { FlightInputsRepository } from '../record/flightInputs.repository.ts';
import { type CommandAuthor, FlightRecordService } from '../record/flightRecord.service.ts';
import { buildRoundValues } from '../cards/roundValues.ts';
import type { PlanChangeRequest } from '../schemas/commands.schemas.ts';
import { rejectDraftFlight } from './flightCommands.service.ts';
import { StartHoleChanges } from './startHoleChanges.ts';

function listHoleNumbers({ holes }: PublishedCourse, plan: FlightPlan): number[] {
  return listHolesInPlayingOrder(holes, plan).map(({ number }) => number);
}

/** Corrects the tee time or the starting hole of a flight on its day. */
@Injectable()
export class PlanChangesService {
  constructor(
    private readonly database: Database,
    private readonly repository: FlightsRepository,
    private readonly states: FlightStatesRepository,
    private readonly inputs: FlightInputsRepository,
    private readonly players: FlightPlayersRepository,
    private readonly flights: FlightsService,
    private readonly progress: FlightProgressService,
    private readonly records: FlightRecordService,
    private readonly cards: FlightCardsService,
    private readonly courses: CoursesService,
    private readonly startHoleChanges: StartHoleChanges,
  ) {}

  async changePlan(
    flightId: string,
    request: PlanChangeRequest,
    author: CommandAuthor,
  ): Promise<void> {
    await this.database.runInTransaction(async () => {
      const state = await this.states.lockState(flightId);
      rejectDraftFlight(state);
      if (author.role === 'player') rejectEventFlight(state);
      const { utcOffsetMinutes } = await this.progress.createContext(state);
      const deadline = getResumeDeadline(state.plan.teeTime, utcOffsetMinutes);
      if (Date.now() >= deadline)
        throw new ApiError('flight_ended', `Flight ${flightId} is final since ${deadline}`);

      const course = await this.courses.getPublishedCourse(state.courseId, state.courseRevision);
      const { startHole } = request;
      const teeTime = resolveTeeTime(course, request);
      if (teeTime !== undefined && teeTime !== state.plan.teeTime)
        await this.changeTeeTime(state, course, teeTime);
      if (startHole !== undefined && startHole !== state.plan.startHole)
        await this.changeStartHole(state, course, startHole);
    });
  }

  private async changeTeeTime(
    state: FlightState,
    course: PublishedCourse,
    teeTime: Timestamp,
  ): Promise<void> {
    const offsetMs = Math.min(
      Math.abs(teeTime - Date.now()),
      Math.abs(teeTime - state.plan.teeTime),
    );
    if (offsetMs > MAX_TEE_TIME_OFFSET_HOURS * MS_PER_HOUR) {
      const reason = `Expected a time within ${MAX_TEE_TIME_OFFSET_HOURS} hours of now`;
      throw createFieldError('teeTime', teeTime, reason);
    }
    await this.flights.returnToWaitingFromTee(state);
    await this.flights.updateFlightPlan(course, state.id, { teeTime });
  }

  private async changeStartHole(
    state: FlightState,
    course: PublishedCourse,
    startHole: number,
  ): Promise<void> {
    if (startHole > course.holeCount)
      throw createFieldError('startHole', startHole, `Expected at most ${course.holeCount}`);
    await this.repository.updateFlights([state.id], { startHole });
    const plan = { ...state.plan, startHole };
    await this.updateRoundHoles(state, course, plan);
    const change = {
      oldOrder: listHoleNumbers(course, state.plan),
      newOrder: listHoleNumbers(course, plan),
    };
    await this.startHoleChanges.publishChange(state.id, change);

    // The baseline's hole logs follow the old playing order.
    await this.inputs.replaceBaseline(state.id, null);
    await this.moveCommands(state.id, change);
    await this.progress.changeFlight(state.id, async (changedState, context) => ({
      ...(await this.records.recalculateRecord(changedState, context)),
      isBroadcast: true,
    }));
  }

  /** Renumbers the commands that were counted from the old start, and undoes any that cannot move. */
  private async moveCommands(flightId: string, change: StartHoleChange): Promise<void> {
    const commands = (await this.inputs.listCommands(flightId)).flatMap(({ id, input }) =>
      'holeNumber' in input && input.holeNumber !== undefined
        ? { id, input, holeNumber: input.holeNumber }
        : [],
    );
    const destinations = mapHolesToNewStart(
      change,
      commands.map(({ holeNumber }) => holeNumber),
    );
    for (const { id, input, holeNumber } of commands) {
      const destination = destinations.get(holeNumber);
      if (destination !== undefined)
        await this.inputs.updateCommand(flightId, id, { ...input, holeNumber: destination });
      else if (followsOldStart(change, holeNumber))
        await this.inputs.markCommandsUndone(flightId, [id], Date.now());
    }
  }

  /** A full round keeps its card in the new order. A half round needs the card of other holes. */
  private async updateRoundHoles(
    state: FlightState,
    course: PublishedCourse,
    plan: FlightPlan,
  ): Promise<void> {
    const isFullRound = plan.holeCount === course.holeCount;
    if (!isFullRound) rejectEventFlight(state);
    const cards = await this.cards.getCards(course, state);
    for (const round of await this.players.listRounds(state.id)) {
      const holes = sortBy(round.holes, [({ number }) => number < plan.startHole, 'number']);
      await this.players.updateRound(
        round.id,
        isFullRound ? { holes } : buildRoundValues(cards, plan, round),
      );
    }
  }
}
