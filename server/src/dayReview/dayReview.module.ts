import { Module } from '@nestjs/common';

import { CoursesModule } from '../courses/courses.module.ts';
import { PaceModule } from '../pace/pace.module.ts';
import { DayReviewController } from './dayReview.controller.ts';
import { DayReviewRepository } from './dayReview.repository.ts';
import { DayReviewService } from './dayReview.service.ts';

@Module({
  imports: [CoursesModule, PaceModule],
  controllers: [DayReviewController],
  providers: [DayReviewRepository, DayReviewService],
})
export class DayReviewModule {}
