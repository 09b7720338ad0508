import { Module } from '@nestjs/common';

import { CoursesModule } from '../courses/courses.module.ts';
import { DutyModule } from '../duty/duty.module.ts';
import { HelpCallsController } from './helpCalls.controller.ts';
import { HelpCallsRepository } from './helpCalls.repository.ts';
import { HelpCallsService } from './helpCalls.service.ts';

@Module({
  imports: [CoursesModule, DutyModule],
  controllers: [HelpCallsController],
  providers: [HelpCallsRepository, HelpCallsService],
  exports: [HelpCallsService],
})
export class HelpCallsModule {}
