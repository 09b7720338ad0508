import { Controller, Get } from '@nestjs/common';
import * as z from 'zod';

import { AllowAnonymous } from '../access/accessRules.ts';
import { Returns } from '../http/decorators.ts';
import { HealthRepository } from './health.repository.ts';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });
type Health = z.infer<typeof healthSchema>;

@Controller('health')
export class HealthController {
  constructor(private readonly repository: HealthRepository) {}

  @Get('live')
  @AllowAnonymous()
  @Returns(healthSchema)
  getLiveness(): Health {
    return { status: 'ok' };
  }

  @Get('ready')
  @AllowAnonymous()
  @Returns(healthSchema)
  async getReadiness(): Promise<Health> {
    await this.repository.assertDatabaseAvailable();
    return { status: 'ok' };
  }
}
