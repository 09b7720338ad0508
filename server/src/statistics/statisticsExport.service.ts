import { Injectable, type StreamableFile } from '@nestjs/common';
import { limitAsync } from 'es-toolkit';

import { createCsvFile, formatCsvRows, joinCsvFile } from '../csv/csv.ts';
import { splitDateRange } from './dateRange.ts';
import { PastFlightsRepository } from './pastFlights.repository.ts';
import * as columns from './statistics.columns.ts';
import type { DateRange, RoundStatisticsQuery, StatisticsTable } from './statistics.schemas.ts';
import { StatisticsService } from './statistics.service.ts';
import type { StatisticsScope } from './statistics.sql.ts';

const DAYS_PER_PART = 21;
const CONCURRENT_PART_COUNT = 3;

@Injectable()
export class StatisticsExportService {
  constructor(
    private readonly statistics: StatisticsService,
    private readonly pastFlights: PastFlightsRepository,
  ) {}

  async exportTable(
    courseId: string,
    table: StatisticsTable,
    query: RoundStatisticsQuery,
  ): Promise<StreamableFile> {
    const scope = await this.statistics.resolveScope(courseId, query);
    const title = `${scope.course.name} ${table} ${scope.range.from} to ${scope.range.to}`;

    switch (table) {
      case 'holes': {
        const { holes } = await this.statistics.getHoleStatistics(courseId, query);
        return createCsvFile(title, columns.HOLE_COLUMNS, holes);
      }
      case 'heat-map': {
        const { heatMap } = await this.statistics.getHoleStatistics(courseId, query);
        return createCsvFile(title, columns.HEAT_MAP_COLUMNS, heatMap);
      }
      case 'round-times': {
        const { holeCount, distribution } = await this.statistics.getRoundStatistics(
          courseId,
          query,
        );
        return createCsvFile(
          `${title} ${holeCount} holes`,
          columns.ROUND_TIME_COLUMNS,
          distribution ?? [],
        );
      }
      case 'days': {
        const { holeCount, days } = await this.statistics.getRoundStatistics(courseId, query);
        return createCsvFile(`${title} ${holeCount} holes`, columns.DAY_COLUMNS, days);
      }
      case 'late-starts': {
        const { lateStarts } = await this.statistics.getRoundStatistics(courseId, query);
        return createCsvFile(title, columns.LATE_START_COLUMNS, lateStarts.hours);
      }
      case 'interventions': {
        const { interventions } = await this.statistics.getRoundStatistics(courseId, query);
        return createCsvFile(title, columns.INTERVENTION_COLUMNS, interventions);
      }
      case 'tee-intervals': {
        const { plans } = await this.statistics.getTeeIntervalPlans(courseId, query);
        return createCsvFile(title, columns.TEE_INTERVAL_COLUMNS, plans ?? []);
      }
      case 'flights':
        return joinCsvFile(title, columns.FLIGHT_COLUMNS, await this.formatFlights(scope));
    }
  }

  /** Works in parts, so that queries overlap with formatting and other requests run in between. */
  private formatFlights(scope: StatisticsScope): Promise<string[]> {
    const formatPart = limitAsync(async (range: DateRange) => {
      const flights = await this.pastFlights.listPastFlights({ ...scope, range });
      return formatCsvRows(columns.FLIGHT_COLUMNS, flights);
    }, CONCURRENT_PART_COUNT);
    return Promise.all(splitDateRange(scope.range, DAYS_PER_PART).map(formatPart));
  }
}
