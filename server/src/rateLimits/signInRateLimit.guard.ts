import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

import { RateLimitsService } from './rateLimits.service.ts';

@Injectable()
export class SignInRateLimitGuard implements CanActivate {
  constructor(private readonly rateLimits: RateLimitsService) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    await this.rateLimits.consumeLimit(
      'signInRequests',
      context.switchToHttp().getRequest<FastifyRequest>().ip,
    );
    return true;
  }
}
