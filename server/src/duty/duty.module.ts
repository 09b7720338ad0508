import { Module } from '@nestjs/common';

import { CoursesModule } from '../courses/courses.module.ts';
import { DutiesRepository } from './duties.repository.ts';
import { DutiesService } from './duties.service.ts';
import { DutyController } from './duty.controller.ts';

@Module({
  imports: [CoursesModule],
  controllers: [DutyController],
  providers: [DutiesRepository, DutiesService],
  exports: [DutiesService],
})
export class DutyModule {}
