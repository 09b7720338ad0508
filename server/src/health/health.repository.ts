import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.ts';
import { ApiError } from '../errors/apiError.ts';

@Injectable()
export class HealthRepository {
  constructor(private readonly database: Database) {}

  async assertDatabaseAvailable(): Promise<void> {
    await this.database.pool.query('SELECT 1').catch(() => {
      throw new ApiError('database_unavailable', 'The database at DATABASE_URL does not respond');
    });
  }
}
