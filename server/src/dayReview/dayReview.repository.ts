import { FIX_INTERVAL_MS, type HoleTime, MS_PER_MINUTE } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNotNull, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { fixes, flights, holeLogs, interventions, users } from '../database/schema/index.ts';
import { IS_PLACED_FLIGHT, selectPlayerNames } from '../pace/pace.sql.ts';
import type { DayIntervention, DayTrack } from './dayReview.schemas.ts';

const FIXES_PER_MINUTE = MS_PER_MINUTE / FIX_INTERVAL_MS;
/** About a metre. */
const COORDINATE_DIGITS = 5;

interface StoredHoleTime extends Pick<
  HoleTime,
  'waitMinutes' | 'unattributedMinutes' | 'isSlow' | 'waitCause'
> {
  flightId: string;
  holeNumber: number;
}

@Injectable()
export class DayReviewRepository {
  constructor(private readonly database: Database) {}

  async getPlayerNames(flightIds: string[]): Promise<Map<string, string[]>> {
    const rows = await this.database.client
      .select({ id: flights.id, playerNames: selectPlayerNames(flights.id) })
      .from(flights)
      .where(inArray(flights.id, flightIds));
    return new Map(rows.map(({ id, playerNames }) => [id, playerNames]));
  }

  listStoredHoleTimes(courseIds: string[], playDate: string): Promise<StoredHoleTime[]> {
    const { flightId, holeNumber, unattributedMinutes, isSlow, waitCause } = holeLogs;
    const waitMinutes = sql<number>`${holeLogs.waitMinutes}`;
    return this.database.client
      .select({ flightId, holeNumber, waitMinutes, unattributedMinutes, isSlow, waitCause })
      .from(holeLogs)
      .innerJoin(flights, eq(flights.id, flightId))
      .where(
        and(
          inArray(flights.courseId, courseIds),
          eq(flights.playDate, playDate),
          isNotNull(holeLogs.elapsedMinutes),
        ),
      );
  }

  listInterventions(flightIds: string[]): Promise<(DayIntervention & { flightId: string })[]> {
    const { flightId, type, outcome, at } = interventions;
    return this.database.client
      .select({ flightId, type, outcome, at, staffName: users.displayName })
      .from(interventions)
      .innerJoin(users, eq(users.id, interventions.staffId))
      .where(inArray(flightId, flightIds))
      .orderBy(at);
  }

  /** One fix a minute of each flight whose fixes are still kept. */
  listTracks(courseIds: string[], playDate: string): Promise<DayTrack[]> {
    const { client } = this.database;
    const minute = sql`${fixes.bucket} / ${sql.raw(String(FIXES_PER_MINUTE))}`;
    const { flightId, recordedAt, lat, lng } = fixes;
    const samples = client
      .selectDistinctOn([flightId, minute], { flightId, recordedAt, lat, lng })
      .from(fixes)
      .innerJoin(flights, eq(flights.id, flightId))
      .where(
        and(inArray(flights.courseId, courseIds), eq(flights.playDate, playDate), IS_PLACED_FLIGHT),
      )
      .orderBy(flightId, minute, fixes.accuracyMeters)
      .as('samples');
    const collectValues = (value: SQLWrapper, digits: number): SQL<number[]> =>
      sql`json_agg(round((${value})::numeric, ${digits}) order by ${samples.recordedAt})`;

    return client
      .select({
        flightId: samples.flightId,
        times: collectValues(sql`extract(epoch from ${samples.recordedAt}) * 1000`, 0),
        latitudes: collectValues(samples.lat, COORDINATE_DIGITS),
        longitudes: collectValues(samples.lng, COORDINATE_DIGITS),
      })
      .from(samples)
      .groupBy(samples.flightId);
  }
}
