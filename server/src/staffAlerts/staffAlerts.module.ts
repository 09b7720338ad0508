import { Module } from '@nestjs/common';

import { DutyModule } from '../duty/duty.module.ts';
import { HelpCallsModule } from '../helpCalls/helpCalls.module.ts';
import { PaceModule } from '../pace/pace.module.ts';
import { EpisodesRepository } from './episodes.repository.ts';
import { EpisodesService } from './episodes.service.ts';
import { StaffAlertsController } from './staffAlerts.controller.ts';
import { StaffAlertsRepository } from './staffAlerts.repository.ts';
import { StaffAlertsService } from './staffAlerts.service.ts';

@Module({
  imports: [DutyModule, HelpCallsModule, PaceModule],
  controllers: [StaffAlertsController],
  providers: [EpisodesRepository, EpisodesService, StaffAlertsRepository, StaffAlertsService],
})
export class StaffAlertsModule {}
