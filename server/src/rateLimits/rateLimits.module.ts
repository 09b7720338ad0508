import { Global, Module } from '@nestjs/common';

import { RateLimitsService } from './rateLimits.service.ts';

@Global()
@Module({ providers: [RateLimitsService], exports: [RateLimitsService] })
export class RateLimitsModule {}
