import { Controller, Get, Param, Query, type StreamableFile } from '@nestjs/common';

import { AllowRoles, STAFF_ROLES } from '../access/accessRules.ts';
import { ReturnsCsv } from '../csv/csv.ts';
import { IdParam, Returns } from '../http/decorators.ts';
import {
  type DateRangeQuery,
  dateRangeQuerySchema,
  type HoleStatistics,
  holeStatisticsSchema,
  type PastFlightsPage,
  pastFlightsPageSchema,
  type PastFlightsQuery,
  pastFlightsQuerySchema,
  type RoundStatistics,
  type RoundStatisticsQuery,
  roundStatisticsQuerySchema,
  roundStatisticsSchema,
  type StatisticsTable,
  statisticsTableSchema,
  type TeeIntervalPlans,
  teeIntervalPlansSchema,
} from './statistics.schemas.ts';
import { StatisticsService } from './statistics.service.ts';
import { StatisticsExportService } from './statisticsExport.service.ts';

@Controller('courses/:courseId/statistics')
export class StatisticsController {
  constructor(
    private readonly statistics: StatisticsService,
    private readonly statisticsExport: StatisticsExportService,
  ) {}

  @Get('holes')
  @AllowRoles('course', STAFF_ROLES)
  @Returns(holeStatisticsSchema)
  getHoleStatistics(
    @IdParam('courseId') courseId: string,
    @Query({ schema: dateRangeQuerySchema }) query: DateRangeQuery,
  ): Promise<HoleStatistics> {
    return this.statistics.getHoleStatistics(courseId, query);
  }

  @Get('rounds')
  @AllowRoles('course', STAFF_ROLES)
  @Returns(roundStatisticsSchema)
  getRoundStatistics(
    @IdParam('courseId') courseId: string,
    @Query({ schema: roundStatisticsQuerySchema }) query: RoundStatisticsQuery,
  ): Promise<RoundStatistics> {
    return this.statistics.getRoundStatistics(courseId, query);
  }

  @Get('tee-intervals')
  @AllowRoles('course', STAFF_ROLES)
  @Returns(teeIntervalPlansSchema)
  getTeeIntervalPlans(
    @IdParam('courseId') courseId: string,
    @Query({ schema: dateRangeQuerySchema }) query: DateRangeQuery,
  ): Promise<TeeIntervalPlans> {
    return this.statistics.getTeeIntervalPlans(courseId, query);
  }

  @Get('flights')
  @AllowRoles('course', STAFF_ROLES)
  @Returns(pastFlightsPageSchema)
  listPastFlights(
    @IdParam('courseId') courseId: string,
    @Query({ schema: pastFlightsQuerySchema }) query: PastFlightsQuery,
  ): Promise<PastFlightsPage> {
    return this.statistics.listPastFlights(courseId, query);
  }

  @Get('exports/:table')
  @AllowRoles('course', STAFF_ROLES)
  @ReturnsCsv()
  exportStatisticsTable(
    @IdParam('courseId') courseId: string,
    @Param('table', { schema: statisticsTableSchema }) table: StatisticsTable,
    @Query({ schema: roundStatisticsQuerySchema }) query: RoundStatisticsQuery,
  ): Promise<StreamableFile> {
    return this.statisticsExport.exportTable(courseId, table, query);
  }
}
