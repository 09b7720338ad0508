import { Module } from '@nestjs/common';

import { DutyModule } from '../duty/duty.module.ts';
import { HelpCallsModule } from '../helpCalls/helpCalls.module.ts';
import { StaffAlertsController } from './staffAlerts.controller.ts';
import { StaffAlertsRepository } from './staffAlerts.repository.ts';
import { StaffAlertsService } from './staffAlerts.service.ts';

@Module({
  imports: [DutyModule, HelpCallsModule],
  controllers: [StaffAlertsController],
  providers: [StaffAlertsRepository, StaffAlertsService],
})
export class StaffAlertsModule {}
