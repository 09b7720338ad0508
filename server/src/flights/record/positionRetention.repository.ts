import { INITIAL_TRACKING_STATE, MS_PER_DAY } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { and, inArray, isNotNull, lt, type SQL, sql } from 'drizzle-orm';

import { Database } from '../../database/database.ts';
import { fixes, flightBaselines, flights } from '../../database/schema/index.ts';
import { NEXT_VERSION } from '../state/flightState.sql.ts';

const FIX_RETENTION_MS = 30 * MS_PER_DAY;

@Injectable()
export class PositionRetentionRepository {
  constructor(private readonly database: Database) {}

  @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
  async deleteExpiredFixes(): Promise<void> {
    const { client } = this.database;
    const isExpiredFix = lt(fixes.recordedAt, Date.now() - FIX_RETENTION_MS);
    const flightIds = client.selectDistinct({ id: fixes.flightId }).from(fixes).where(isExpiredFix);
    await this.erasePositions(sql`${flights.id} = any(array${flightIds})`);
    await client.delete(fixes).where(isExpiredFix);
  }

  /**
   * For a flight whose last fix outlived its rows in `fixes`. This reads every flight, because an
   * index on `lastFix` would slow each upload.
   */
  @Cron(CronExpression.EVERY_DAY_AT_3AM, { waitForCompletion: true })
  deleteExpiredLastFixes(): Promise<void> {
    return this.erasePositions(
      and(isNotNull(flights.lastFix), lt(flights.teeTime, Date.now() - FIX_RETENTION_MS)),
    );
  }

  /** Changes no hole log: each flight's next recalculation starts from its present progress. */
  private async erasePositions(flightCondition: SQL | undefined): Promise<void> {
    const { client } = this.database;
    const updatedFlights = client
      .update(flights)
      .set({
        lastFix: null,
        lastFixUserId: null,
        tracking: INITIAL_TRACKING_STATE,
        isBaselinePending: true,
        ...NEXT_VERSION,
      })
      .where(flightCondition)
      .returning({ id: flights.id });
    const updated = client.$with('updated').as(updatedFlights);
    await client
      .with(updated)
      .delete(flightBaselines)
      .where(inArray(flightBaselines.flightId, client.select().from(updated)));
  }
}
