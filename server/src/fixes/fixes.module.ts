import { Module } from '@nestjs/common';

import { FlightsModule } from '../flights/flights.module.ts';
import { MessagesModule } from '../messages/messages.module.ts';
import { PaceModule } from '../pace/pace.module.ts';
import { FixesController } from './fixes.controller.ts';
import { FixesRepository } from './fixes.repository.ts';
import { FixesService } from './fixes.service.ts';
import { PartnersNotifier } from './partnersNotifier.ts';

@Module({
  imports: [FlightsModule, MessagesModule, PaceModule],
  controllers: [FixesController],
  providers: [FixesRepository, FixesService, PartnersNotifier],
})
export class FixesModule {}
