import { parTimeField, planTeeIntervals } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { range, sortBy } from 'es-toolkit';

import { CoursesService } from '../courses/courses.service.ts';
import { getLocalDate } from '../courses/localTime.ts';
import { getPreviousDateRange, resolveDateRange } from './dateRange.ts';
import { type HoleAggregate, HoleStatisticsRepository } from './holeStatistics.repository.ts';
import { InterventionEffectsRepository } from './interventionEffects.repository.ts';
import { LateStartsRepository } from './lateStarts.repository.ts';
import { PastFlightsRepository } from './pastFlights.repository.ts';
import {
  BAND_MINUTES,
  type RoundAggregates,
  RoundStatisticsRepository,
} from './roundStatistics.repository.ts';
import type {
  DateRangeQuery,
  HoleFigures,
  HoleStatistics,
  PastFlightsPage,
  PastFlightsQuery,
  RoundStatistics,
  RoundStatisticsQuery,
  RoundTimeBand,
  TeeIntervalPlans,
} from './statistics.schemas.ts';
import { MIN_FLIGHT_COUNT, type StatisticsScope } from './statistics.sql.ts';

const PAST_FLIGHTS_PAGE_SIZE = 50;

const UNPLAYED_HOLE: Omit<HoleAggregate, 'holeId'> = {
  flightCount: 0,
  attributedFlightCount: 0,
  meanMinutes: null,
  meanPlayingMinutes: null,
  meanWaitMinutes: null,
  meanParTimeMinutes: null,
  meanOwnDelayMinutes: null,
  bottleneckRank: null,
  unblockedFlightCount: 0,
  suggestedParTimeMin: null,
};

/** Every band from the fastest round to the slowest, empty ones included. */
function listRoundTimeBands({
  total,
  flightCountsByBand,
}: RoundAggregates): RoundTimeBand[] | null {
  if (total.flightCount < MIN_FLIGHT_COUNT) return null;
  const lowerBounds = [...flightCountsByBand.keys()];
  return range(Math.min(...lowerBounds), Math.max(...lowerBounds) + 1, BAND_MINUTES).map(
    (fromMinutes) => ({
      fromMinutes,
      toMinutes: fromMinutes + BAND_MINUTES,
      flightCount: flightCountsByBand.get(fromMinutes) ?? 0,
    }),
  );
}

@Injectable()
export class StatisticsService {
  constructor(
    private readonly courses: CoursesService,
    private readonly holes: HoleStatisticsRepository,
    private readonly rounds: RoundStatisticsRepository,
    private readonly lateStarts: LateStartsRepository,
    private readonly interventionEffects: InterventionEffectsRepository,
    private readonly pastFlights: PastFlightsRepository,
  ) {}

  async resolveScope(courseId: string, query: DateRangeQuery): Promise<StatisticsScope> {
    const course = await this.courses.getPublishedCourse(courseId);
    const linkedCourseIds = (await this.courses.listLinkedCourses(courseId)).map(({ id }) => id);
    return {
      course,
      linkedCourseIds,
      range: resolveDateRange(query, getLocalDate(Date.now(), course.timeZone)),
    };
  }

  async getHoleStatistics(courseId: string, query: DateRangeQuery): Promise<HoleStatistics> {
    const scope = await this.resolveScope(courseId, query);
    const [flightCount, trackedPercent, holes, cells] = await Promise.all([
      this.holes.countStartedFlights(scope),
      this.holes.calculateTrackedPercent(scope),
      this.listHoleFigures(scope),
      this.holes.listHeatMapCells(scope),
    ]);
    const heatMap = scope.course.holes.flatMap(({ id, number: holeNumber }) =>
      cells.filter(({ holeId }) => holeId === id).map((cell) => ({ ...cell, holeNumber })),
    );
    return {
      range: scope.range,
      flightCount,
      trackedPercent,
      holes,
      heatMap: sortBy(heatMap, ['teeHour']),
    };
  }

  async getRoundStatistics(
    courseId: string,
    query: RoundStatisticsQuery,
  ): Promise<RoundStatistics> {
    const scope = await this.resolveScope(courseId, query);
    const { holeCount = scope.course.holeCount } = query;
    const previousRange = getPreviousDateRange(scope.range);
    const [rounds, previousRounds, lateStarts, interventions] = await Promise.all([
      this.rounds.aggregateRounds(scope, holeCount),
      this.rounds.aggregateRounds({ ...scope, range: previousRange }, holeCount),
      this.lateStarts.aggregateStarts(scope),
      this.interventionEffects.listEffects(scope),
    ]);
    return {
      range: scope.range,
      holeCount,
      total: rounds.total,
      previousRange,
      previousTotal: previousRounds.total,
      distribution: listRoundTimeBands(rounds),
      days: rounds.days,
      lateStarts,
      interventions,
    };
  }

  async getTeeIntervalPlans(courseId: string, query: DateRangeQuery): Promise<TeeIntervalPlans> {
    const scope = await this.resolveScope(courseId, query);
    const holes = await this.listHoleFigures(scope);
    const measuredHoles = holes.flatMap(({ par, meanPlayingMinutes }) =>
      meanPlayingMinutes === null ? [] : { par, playingMinutes: meanPlayingMinutes },
    );
    return {
      teeIntervalMin: scope.course.teeIntervalMin,
      flightCount: Math.min(...holes.map((hole) => hole.attributedFlightCount)),
      plans: measuredHoles.length === holes.length ? planTeeIntervals(measuredHoles) : null,
    };
  }

  async listPastFlights(courseId: string, query: PastFlightsQuery): Promise<PastFlightsPage> {
    const scope = await this.resolveScope(courseId, query);
    const page = { firstFlightId: query.cursor, limit: PAST_FLIGHTS_PAGE_SIZE + 1 };
    const flights = await this.pastFlights.listPastFlights(scope, page);
    return {
      flights: flights.slice(0, PAST_FLIGHTS_PAGE_SIZE),
      nextCursor: flights[PAST_FLIGHTS_PAGE_SIZE]?.id ?? null,
    };
  }

  private async listHoleFigures(scope: StatisticsScope): Promise<HoleFigures[]> {
    const aggregates = await this.holes.aggregateHoles(scope);
    const { holes } = scope.course;
    return holes.map(({ id, number: holeNumber, label: holeLabel, par, parTimeMin }, index) => {
      const aggregate = aggregates.find(({ holeId }) => holeId === id) ?? UNPLAYED_HOLE;
      // A hole that is played twice has its rank once.
      const isFirstLoop = holes.findIndex((hole) => hole.id === id) === index;
      const bottleneckRank = isFirstLoop ? aggregate.bottleneckRank : null;
      // A value that Course setup would reject is not suggested.
      const suggestedParTimeMin =
        parTimeField.safeParse(aggregate.suggestedParTimeMin).data ?? null;
      return {
        ...aggregate,
        bottleneckRank,
        holeNumber,
        holeLabel,
        par,
        parTimeMin,
        suggestedParTimeMin,
      };
    });
  }
}
