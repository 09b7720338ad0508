import { Module } from '@nestjs/common';

import { CoursesModule } from '../courses/courses.module.ts';
import { HoleStatisticsRepository } from './holeStatistics.repository.ts';
import { InterventionEffectsRepository } from './interventionEffects.repository.ts';
import { LateStartsRepository } from './lateStarts.repository.ts';
import { PastFlightsRepository } from './pastFlights.repository.ts';
import { RoundStatisticsRepository } from './roundStatistics.repository.ts';
import { StatisticsController } from './statistics.controller.ts';
import { StatisticsService } from './statistics.service.ts';
import { StatisticsExportService } from './statisticsExport.service.ts';

@Module({
  imports: [CoursesModule],
  controllers: [StatisticsController],
  providers: [
    HoleStatisticsRepository,
    InterventionEffectsRepository,
    LateStartsRepository,
    PastFlightsRepository,
    RoundStatisticsRepository,
    StatisticsExportService,
    StatisticsService,
  ],
  exports: [StatisticsService],
})
export class StatisticsModule {}
