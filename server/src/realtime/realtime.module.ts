import { Global, Module } from '@nestjs/common';

import { ChangeNotifier } from './changeNotifier.ts';
import { RealtimeGateway } from './realtime.gateway.ts';
import { RealtimeService } from './realtime.service.ts';
import { RoomsRepository } from './rooms.repository.ts';

@Global()
@Module({
  providers: [ChangeNotifier, RealtimeGateway, RealtimeService, RoomsRepository],
  exports: [RealtimeService],
})
export class RealtimeModule {}
