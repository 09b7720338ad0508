import { Global, Module } from '@nestjs/common';

import { DomainEvents } from './domainEvents.ts';

@Global()
@Module({ providers: [DomainEvents], exports: [DomainEvents] })
export class DomainEventsModule {}
