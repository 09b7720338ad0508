import { type AccountedHole, FIX_INTERVAL_MS, MS_PER_MINUTE } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import {
  and,
  count,
  eq,
  gt,
  inArray,
  isNotNull,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { toEpochMs } from '../database/epochTime.ts';
import { fixes, flights, holeLogs, interventions, users } from '../database/schema/index.ts';
import { IS_PLACED_FLIGHT, selectPlayerNames } from '../pace/pace.sql.ts';
import type { DayIntervention, DayTrack } from './dayReview.schemas.ts';

const FIXES_PER_MINUTE = MS_PER_MINUTE / FIX_INTERVAL_MS;
/** Five decimals, about a metre. */
const COORDINATE_SCALE = 100_000;

type StoredHoleTime = Omit<AccountedHole, 'isEstimated'>;

export interface StoredHoleTimes {
  flightId: string;
  holeTimes: StoredHoleTime[];
}

function matchDay(courseIds: string[], playDate: string): SQL | undefined {
  return and(inArray(flights.courseId, courseIds), eq(flights.playDate, playDate));
}

function roundCoordinate(degrees: SQLWrapper): SQL {
  return sql`round(${degrees} * ${COORDINATE_SCALE}) / ${COORDINATE_SCALE}`;
}

/** In the order of the subquery that the aggregate reads. */
function collectNumbers(value: SQL): SQL<number[]> {
  return sql`json_agg(${value})`;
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

  /** One JSON value a flight, which costs less to read than a row for each hole. */
  listStoredHoleTimes(courseIds: string[], playDate: string): Promise<StoredHoleTimes[]> {
    return this.database.client
      .select({
        flightId: holeLogs.flightId,
        holeTimes: sql<StoredHoleTime[]>`json_agg(json_build_object(
          'holeNumber', ${holeLogs.holeNumber},
          'waitMinutes', ${holeLogs.waitMinutes},
          'unattributedMinutes', ${holeLogs.unattributedMinutes},
          'isSlow', ${holeLogs.isSlow},
          'waitCause', ${holeLogs.waitCause}))`,
      })
      .from(holeLogs)
      .innerJoin(flights, eq(flights.id, holeLogs.flightId))
      .where(and(matchDay(courseIds, playDate), isNotNull(holeLogs.elapsedMinutes)))
      .groupBy(holeLogs.flightId);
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
    const { recordedAt, lat, lng } = fixes;
    // Sorting each flight's fixes by themselves keeps the sort in memory.
    const samples = client
      .selectDistinctOn([minute], { recordedAt, lat, lng })
      .from(fixes)
      .where(eq(fixes.flightId, flights.id))
      .orderBy(minute, fixes.accuracyMeters)
      .as('samples');
    const track = client
      .select({
        times: collectNumbers(toEpochMs(samples.recordedAt)).as('times'),
        latitudes: collectNumbers(roundCoordinate(samples.lat)).as('latitudes'),
        longitudes: collectNumbers(roundCoordinate(samples.lng)).as('longitudes'),
      })
      .from(samples)
      .having(gt(count(), 0))
      .as('track');

    const { times, latitudes, longitudes } = track;
    return client
      .select({ flightId: flights.id, times, latitudes, longitudes })
      .from(flights)
      .crossJoinLateral(track)
      .where(and(matchDay(courseIds, playDate), IS_PLACED_FLIGHT));
  }
}
