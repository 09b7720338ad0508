import {
  type CourseCards,
  listClosedHoleNumbers,
  mergeClosedHoles,
  MS_PER_DAY,
  type Timestamp,
} from '@fairpace/domain';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { isEqual } from 'es-toolkit';

import { CardHistoryRepository } from '../../courses/cardHistory.repository.ts';
import { CourseChanges } from '../../courses/courseChanges.ts';
import type { PublishedCourse } from '../../courses/courses.schemas.ts';
import { CoursesService } from '../../courses/courses.service.ts';
import { getLocalDate } from '../../courses/localTime.ts';
import { RealtimeService } from '../../realtime/realtime.service.ts';
import { FlightPlayersRepository } from '../state/flightPlayers.repository.ts';
import { FlightsNotifier } from '../state/flights.notifier.ts';
import { FlightsRepository } from '../state/flights.repository.ts';
import type { FlightState } from '../state/flightState.ts';
import { FlightStatesRepository } from '../state/flightStates.repository.ts';
import { buildRoundValues } from './roundValues.ts';
import { FlightCardsRepository } from './flightCards.repository.ts';

/**
 * A flight follows its course's cards until it starts, and its closed holes until it reaches them.
 * An event's flights keep one list of closed holes from its first start, which only its organiser
 * changes, and the event rebuilds their rounds itself.
 */
@Injectable()
export class FlightCardsService implements OnModuleInit {
  constructor(
    private readonly repository: FlightCardsRepository,
    private readonly flights: FlightsRepository,
    private readonly players: FlightPlayersRepository,
    private readonly states: FlightStatesRepository,
    private readonly courses: CoursesService,
    private readonly cardHistory: CardHistoryRepository,
    private readonly courseChanges: CourseChanges,
    private readonly notifier: FlightsNotifier,
    private readonly realtime: RealtimeService,
  ) {}

  onModuleInit(): void {
    this.courseChanges.subscribe((courseId) => this.followCourse(courseId));
  }

  /** The cards that the course had when the flight started, or has now. */
  async getCards(course: PublishedCourse, { progress }: FlightState): Promise<CourseCards> {
    const [firstLog] = progress.holeLogs;
    return (
      (firstLog && (await this.cardHistory.findCardsAt(course.id, firstLog.enteredAt))) ?? course
    );
  }

  /** For a flight that has not started. */
  async getClosedHoleNumbers(
    course: PublishedCourse,
    { eventId, teeTime }: { eventId?: string | null; teeTime: Timestamp },
  ): Promise<number[]> {
    const eventHoleNumbers = eventId
      ? await this.repository.findEventClosedHoleNumbers(eventId)
      : undefined;
    return (
      eventHoleNumbers ?? listClosedHoleNumbers(course, getLocalDate(teeTime, course.timeZone))
    );
  }

  /** Joins the caller's transaction. */
  async refreshFlights(course: PublishedCourse, flightIds: string[]): Promise<void> {
    await this.states.lockFlights(flightIds);
    const changedIds = [];
    for (const state of await this.states.listStates(flightIds))
      if (await this.refreshFlight(course, state)) changedIds.push(state.id);
    this.notifier.notifyChanges(await this.states.listStates(changedIds));
  }

  private async followCourse(courseId: string): Promise<void> {
    const course = await this.courses.getPublishedCourse(courseId);
    const yesterday = getLocalDate(Date.now() - MS_PER_DAY, course.timeZone);
    await this.refreshFlights(
      course,
      await this.repository.listUnfinishedFlightIds(courseId, yesterday),
    );
  }

  /** Returns true when the flight changed. */
  private async refreshFlight(course: PublishedCourse, state: FlightState): Promise<boolean> {
    const { id: flightId, eventId, plan, progress } = state;
    const closedHoleNumbers = mergeClosedHoles(course.holes, plan, {
      closedHoleNumbers: await this.getClosedHoleNumbers(course, {
        eventId,
        teeTime: plan.teeTime,
      }),
      reachedHoleNumbers: [
        ...progress.holeLogs.map(({ holeNumber }) => holeNumber),
        ...(await this.repository.listScoredHoleNumbers(flightId)),
      ],
    });
    const hasNewHoles = !isEqual(closedHoleNumbers, plan.closedHoleNumbers);
    const canRebuild = eventId === null && (hasNewHoles || progress.holeLogs.length === 0);
    const hasNewCards =
      canRebuild &&
      (await this.rebuildRounds(course, { ...state, plan: { ...plan, closedHoleNumbers } }));
    if (!hasNewHoles && !hasNewCards) return false;

    await this.flights.updateFlights([flightId], { closedHoleNumbers });
    this.realtime.emitEvent([`flight:${flightId}`], 'scorecard:update', {
      flightId,
      version: Date.now(),
    });
    return true;
  }

  /** Returns true when a round changed. */
  private async rebuildRounds(course: PublishedCourse, state: FlightState): Promise<boolean> {
    const cards = await this.getCards(course, state);
    let isChanged = false;
    for (const round of await this.players.listRounds(state.id)) {
      const values = buildRoundValues(cards, state.plan, round);
      if (isEqual(round, { ...round, ...values })) continue;
      await this.players.updateRound(round.id, values);
      isChanged = true;
    }
    return isChanged;
  }
}
