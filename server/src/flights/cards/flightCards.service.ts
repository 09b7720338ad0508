import {
  type CourseCards,
  listClosedHoleNumbers,
  mergeClosedHoles,
  MS_PER_DAY,
  type PlayingOrder,
  type Timestamp,
} from '@fairpace/domain';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { compact, groupBy, isEqual, uniq } from 'es-toolkit';

import { CardHistoryRepository } from '../../courses/cardHistory.repository.ts';
import { CourseChanges } from '../../courses/courseChanges.ts';
import type { PublishedCourse } from '../../courses/courses.schemas.ts';
import { CoursesService } from '../../courses/courses.service.ts';
import { getLocalDate } from '../../courses/localTime.ts';
import { RealtimeService } from '../../realtime/realtime.service.ts';
import type { RoundRow } from '../state/flightPlayers.repository.ts';
import { FlightsNotifier } from '../state/flights.notifier.ts';
import { FlightsRepository } from '../state/flights.repository.ts';
import type { FlightState } from '../state/flightState.ts';
import { FlightStatesRepository } from '../state/flightStates.repository.ts';
import { buildRoundValues } from './roundValues.ts';
import { type ClosedHolesByEventId, FlightCardsRepository } from './flightCards.repository.ts';

interface FlightStart {
  eventId?: string | null;
  teeTime: Timestamp;
}

/** What a flight's refresh needs besides its state. It is loaded for all flights at once. */
interface RefreshInputs {
  eventHoles: ClosedHolesByEventId;
  scoredHoles: { holeNumber: number }[];
  rounds: RoundRow[];
}

interface FlightRefresh {
  flightId: string;
  closedHoleNumbers: number[];
  changedRounds: RoundRow[];
}

function listChangedRounds(cards: CourseCards, plan: PlayingOrder, rounds: RoundRow[]): RoundRow[] {
  return rounds.flatMap((round) => {
    const rebuiltRound = { ...round, ...buildRoundValues(cards, plan, round) };
    return isEqual(round, rebuiltRound) ? [] : rebuiltRound;
  });
}

function selectClosedHoleNumbers(
  course: PublishedCourse,
  { eventId = null, teeTime }: FlightStart,
  eventHoles: ClosedHolesByEventId,
): number[] {
  return (
    eventHoles.get(eventId) ?? listClosedHoleNumbers(course, getLocalDate(teeTime, course.timeZone))
  );
}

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
  async getClosedHoleNumbers(course: PublishedCourse, start: FlightStart): Promise<number[]> {
    const eventHoles = await this.repository.getEventClosedHoleNumbers(compact([start.eventId]));
    return selectClosedHoleNumbers(course, start, eventHoles);
  }

  /** Joins the caller's transaction. */
  async refreshFlights(course: PublishedCourse, flightIds: string[]): Promise<void> {
    await this.states.lockFlights(flightIds);
    const states = await this.states.listStates(flightIds);
    const eventIds = uniq(compact(states.map(({ eventId }) => eventId)));
    const eventHoles = await this.repository.getEventClosedHoleNumbers(eventIds);
    const scoredHoles = groupBy(
      await this.repository.listScoredHoles(flightIds),
      ({ flightId }) => flightId,
    );
    const rounds = groupBy(await this.repository.listRounds(flightIds), ({ flightId }) => flightId);

    const refreshes = await Promise.all(
      states.map((state) =>
        this.planRefresh(course, state, {
          eventHoles,
          scoredHoles: scoredHoles[state.id] ?? [],
          rounds: rounds[state.id] ?? [],
        }),
      ),
    );
    await this.storeRefreshes(compact(refreshes));
  }

  private async followCourse(courseId: string): Promise<void> {
    const course = await this.courses.getPublishedCourse(courseId);
    const yesterday = getLocalDate(Date.now() - MS_PER_DAY, course.timeZone);
    await this.refreshFlights(
      course,
      await this.repository.listUnfinishedFlightIds(courseId, yesterday),
    );
  }

  /** Undefined when the flight stays as it is. */
  private async planRefresh(
    course: PublishedCourse,
    state: FlightState,
    { eventHoles, scoredHoles, rounds }: RefreshInputs,
  ): Promise<FlightRefresh | undefined> {
    const { id: flightId, eventId, plan, progress } = state;
    const closedHoleNumbers = mergeClosedHoles(course.holes, plan, {
      closedHoleNumbers: selectClosedHoleNumbers(
        course,
        { eventId, teeTime: plan.teeTime },
        eventHoles,
      ),
      reachedHoleNumbers: [...progress.holeLogs, ...scoredHoles].map(
        ({ holeNumber }) => holeNumber,
      ),
    });
    const hasNewHoles = !isEqual(closedHoleNumbers, plan.closedHoleNumbers);
    const canRebuild = eventId === null && (hasNewHoles || progress.holeLogs.length === 0);
    const changedRounds = canRebuild
      ? listChangedRounds(
          await this.getCards(course, state),
          { ...plan, closedHoleNumbers },
          rounds,
        )
      : [];
    if (!hasNewHoles && changedRounds.length === 0) return undefined;
    return { flightId, closedHoleNumbers, changedRounds };
  }

  private async storeRefreshes(refreshes: FlightRefresh[]): Promise<void> {
    if (refreshes.length === 0) return;
    await this.repository.updateRoundValues(
      refreshes.flatMap(({ changedRounds }) => changedRounds),
    );
    const groups = groupBy(refreshes, ({ closedHoleNumbers }) => closedHoleNumbers.join());
    for (const group of Object.values(groups)) {
      const groupIds = group.map(({ flightId }) => flightId);
      await this.flights.updateFlights(groupIds, {
        closedHoleNumbers: group[0]?.closedHoleNumbers,
      });
    }

    const flightIds = refreshes.map(({ flightId }) => flightId);
    for (const flightId of flightIds)
      this.realtime.emitEvent([`flight:${flightId}`], 'scorecard:update', {
        flightId,
        version: Date.now(),
      });
    this.notifier.notifyChanges(await this.states.listStates(flightIds));
  }
}
