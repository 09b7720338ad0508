import { INITIAL_TRACKING_STATE, MS_PER_DAY } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { and, inArray, isNotNull, lt, or } from 'drizzle-orm';

import { Database } from '../../database/database.ts';
import { fixes, flightBaselines, flights } from '../../database/schema/index.ts';
import { NEXT_VERSION } from '../state/flightState.sql.ts';

const FIX_RETENTION_MS = 30 * MS_PER_DAY;

@Injectable()
export class PositionRetentionRepository {
  constructor(private readonly database: Database) {}

  /** Changes no hole log: each flight's next recalculation starts from its present progress. */
  @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
  async deleteExpiredFixes(): Promise<void> {
    const cutoff = Date.now() - FIX_RETENTION_MS;
    const { client } = this.database;
    const isExpiredFix = lt(fixes.recordedAt, cutoff);
    const hasExpiredPosition = or(
      and(isNotNull(flights.lastFix), lt(flights.teeTime, cutoff)),
      inArray(flights.id, client.select({ id: fixes.flightId }).from(fixes).where(isExpiredFix)),
    );
    const updatedFlights = client
      .update(flights)
      .set({
        lastFix: null,
        lastFixUserId: null,
        tracking: INITIAL_TRACKING_STATE,
        isBaselinePending: true,
        ...NEXT_VERSION,
      })
      .where(hasExpiredPosition)
      .returning({ id: flights.id });
    const updated = client.$with('updated').as(updatedFlights);
    await client
      .with(updated)
      .delete(flightBaselines)
      .where(inArray(flightBaselines.flightId, client.select().from(updated)));
    await client.delete(fixes).where(isExpiredFix);
  }
}
