import { Module } from '@nestjs/common';

import { CoursesModule } from '../courses/courses.module.ts';
import { FlightsModule } from '../flights/flights.module.ts';
import { PaceModule } from '../pace/pace.module.ts';
import { RoundsModule } from '../rounds/rounds.module.ts';
import { BroadcastsController } from './broadcasts.controller.ts';
import { BroadcastsRepository } from './broadcasts.repository.ts';
import { BroadcastsService } from './broadcasts.service.ts';
import { InterventionsController } from './interventions.controller.ts';
import { InterventionsRepository } from './interventions.repository.ts';
import { InterventionsService } from './interventions.service.ts';
import { MessagesController } from './messages.controller.ts';
import { MessagesNotifier } from './messages.notifier.ts';
import { MessagesRepository } from './messages.repository.ts';
import { MessagesService } from './messages.service.ts';
import { SkipRequestsService } from './skipRequests.service.ts';
import { VisitsController } from './visits.controller.ts';
import { VisitsService } from './visits.service.ts';

@Module({
  imports: [CoursesModule, FlightsModule, PaceModule, RoundsModule],
  controllers: [
    BroadcastsController,
    InterventionsController,
    MessagesController,
    VisitsController,
  ],
  providers: [
    BroadcastsRepository,
    BroadcastsService,
    InterventionsRepository,
    InterventionsService,
    MessagesNotifier,
    MessagesRepository,
    MessagesService,
    SkipRequestsService,
    VisitsService,
  ],
  exports: [BroadcastsService, MessagesService, VisitsService],
})
export class MessagesModule {}
