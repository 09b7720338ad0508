import { Module } from '@nestjs/common';

import { CoursesModule } from '../courses/courses.module.ts';
import { StatisticsModule } from '../statistics/statistics.module.ts';
import { ComparisonRepository } from './comparison.repository.ts';
import { ReportsController } from './reports.controller.ts';
import { ReportsService } from './reports.service.ts';
import { SubscriptionsRepository } from './subscriptions.repository.ts';
import { SubscriptionsService } from './subscriptions.service.ts';

@Module({
  imports: [CoursesModule, StatisticsModule],
  controllers: [ReportsController],
  providers: [ComparisonRepository, ReportsService, SubscriptionsRepository, SubscriptionsService],
})
export class ReportsModule {}
