import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { flights } from '../database/schema/index.ts';

@Injectable()
export class RoundsRepository {
  constructor(private readonly database: Database) {}

  async listEventFlightIds(eventId: string): Promise<string[]> {
    const rows = await this.database.client
      .select({ id: flights.id })
      .from(flights)
      .where(eq(flights.eventId, eventId));
    return rows.map((flight) => flight.id);
  }
}
