import { Injectable } from '@nestjs/common';
import { and, count, eq, gte, min, ne, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { flights, holeLogs, INTERVENTION_TYPES, interventions } from '../database/schema/index.ts';
import { IS_MEASURED_HOLE_LOG } from '../pace/pace.sql.ts';
import type { InterventionEffect } from './statistics.schemas.ts';
import {
  isFlightInScope,
  OVER_PAR_MINUTES,
  selectMean,
  type StatisticsScope,
} from './statistics.sql.ts';

const EFFECT_HOLE_COUNT = 3;

@Injectable()
export class InterventionEffectsRepository {
  constructor(private readonly database: Database) {}

  /** One row per type. A flight counts once per type, from its first intervention during play. */
  async listEffects(scope: StatisticsScope): Promise<InterventionEffect[]> {
    const { client } = this.database;
    const first = client
      .select({
        flightId: interventions.flightId,
        type: interventions.type,
        at: min(interventions.at).as('first_at'),
      })
      .from(interventions)
      .innerJoin(flights, eq(flights.id, interventions.flightId))
      .where(and(isFlightInScope(scope), gte(interventions.at, flights.startedAt)))
      .groupBy(interventions.flightId, interventions.type)
      .as('first_interventions');

    const nextHoles = client
      .select({
        overParMinutes: sql`case when ${IS_MEASURED_HOLE_LOG} then ${OVER_PAR_MINUTES} end`.as(
          'over_par_minutes',
        ),
      })
      .from(holeLogs)
      .where(
        and(
          eq(holeLogs.flightId, first.flightId),
          gte(holeLogs.enteredAt, first.at),
          ne(holeLogs.source, 'skipped'),
        ),
      )
      .orderBy(holeLogs.sequenceIndex)
      .limit(EFFECT_HOLE_COUNT)
      .as('next_holes');

    const effect = client
      .select({ deltaChange: sql`sum(${nextHoles.overParMinutes})`.as('delta_change') })
      .from(nextHoles)
      .having(eq(count(nextHoles.overParMinutes), EFFECT_HOLE_COUNT))
      .as('effect');

    const rows = await client
      .select({
        type: first.type,
        flightCount: count(),
        meanDeltaChangeMinutes: selectMean(effect.deltaChange),
      })
      .from(first)
      .crossJoinLateral(effect)
      .groupBy(first.type);
    return INTERVENTION_TYPES.map(
      (type) =>
        rows.find((row) => row.type === type) ?? {
          type,
          flightCount: 0,
          meanDeltaChangeMinutes: null,
        },
    );
  }
}
