import { Module } from '@nestjs/common';

import { FlightsModule } from '../flights/flights.module.ts';
import { MessagesModule } from '../messages/messages.module.ts';
import { StartDelaysController } from './startDelays.controller.ts';
import { StartDelaysRepository } from './startDelays.repository.ts';
import { StartDelaysService } from './startDelays.service.ts';

@Module({
  imports: [FlightsModule, MessagesModule],
  controllers: [StartDelaysController],
  providers: [StartDelaysRepository, StartDelaysService],
  exports: [StartDelaysRepository],
})
export class StartDelaysModule {}
