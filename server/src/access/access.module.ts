import { Global, Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';

import { AccessGuard } from './access.guard.ts';
import { AccessRepository } from './access.repository.ts';
import { AccessService } from './access.service.ts';
import { SessionsRepository } from './sessions.repository.ts';

@Global()
@Module({
  providers: [
    AccessRepository,
    AccessService,
    SessionsRepository,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [AccessService, SessionsRepository],
})
export class AccessModule {}
