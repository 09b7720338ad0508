import type { Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, isNull, lte, or } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { holeLogs, interventions, users } from '../database/schema/index.ts';
import type { Intervention } from './messages.schemas.ts';

@Injectable()
export class InterventionsRepository {
  constructor(private readonly database: Database) {}

  /** Returns false when the id is already stored. */
  async insertIntervention(intervention: typeof interventions.$inferInsert): Promise<boolean> {
    const { rowCount } = await this.database.client
      .insert(interventions)
      .values(intervention)
      .onConflictDoNothing();
    return rowCount === 1;
  }

  /** Undefined before the flight starts and after it finishes. */
  async findCurrentHoleNumber(flightId: string): Promise<number | undefined> {
    const [openLog] = await this.database.client
      .select({ holeNumber: holeLogs.holeNumber })
      .from(holeLogs)
      .where(and(eq(holeLogs.flightId, flightId), isNull(holeLogs.leftAt)));
    return openLog?.holeNumber;
  }

  async hasLeftHole(flightId: string, holeNumber: number, at: Timestamp): Promise<boolean> {
    const isLeft = and(
      eq(holeLogs.flightId, flightId),
      eq(holeLogs.holeNumber, holeNumber),
      lte(holeLogs.leftAt, at),
    );
    return (await this.database.client.$count(holeLogs, isLeft)) > 0;
  }

  listInterventions(flightId: string): Promise<Intervention[]> {
    return this.database.client
      .select({
        id: interventions.id,
        type: interventions.type,
        staffName: users.displayName,
        holeNumber: holeLogs.holeNumber,
        at: interventions.at,
      })
      .from(interventions)
      .innerJoin(users, eq(users.id, interventions.staffId))
      .leftJoin(
        holeLogs,
        and(
          eq(holeLogs.flightId, interventions.flightId),
          lte(holeLogs.enteredAt, interventions.at),
          or(isNull(holeLogs.leftAt), gt(holeLogs.leftAt, interventions.at)),
        ),
      )
      .where(eq(interventions.flightId, flightId))
      .orderBy(interventions.at);
  }
}
