import type { Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, isNotNull, isNull, lt, lte, or, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { STAFF_ROLES } from '../access/accessRules.ts';
import { Database } from '../database/database.ts';
import {
  clubMemberships,
  courses,
  flights,
  holeLogs,
  interventions,
  rounds,
  users,
} from '../database/schema/index.ts';
import type { Intervention } from './messages.schemas.ts';

const marshals = alias(users, 'marshals');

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
        marshalName: marshals.displayName,
        outcome: interventions.outcome,
        note: interventions.note,
        holeNumber: holeLogs.holeNumber,
        at: interventions.at,
      })
      .from(interventions)
      .innerJoin(users, eq(users.id, interventions.staffId))
      .leftJoin(marshals, eq(marshals.id, interventions.marshalId))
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

  async isFlightStaff(flightId: string, userId: string): Promise<boolean> {
    const rows = await this.database.client
      .select({ role: clubMemberships.role })
      .from(flights)
      .innerJoin(courses, eq(courses.id, flights.courseId))
      .innerJoin(clubMemberships, eq(clubMemberships.clubId, courses.clubId))
      .where(
        and(
          eq(flights.id, flightId),
          eq(clubMemberships.userId, userId),
          inArray(clubMemberships.role, STAFF_ROLES),
        ),
      );
    return rows.length > 0;
  }

  async deleteVisit(flightId: string, visitId: string): Promise<void> {
    await this.database.client
      .delete(interventions)
      .where(
        and(
          eq(interventions.id, visitId),
          eq(interventions.flightId, flightId),
          eq(interventions.type, 'visit'),
        ),
      );
  }

  eraseUserNotes(userId: string): Promise<void> {
    const flightIds = this.database.client
      .select({ id: rounds.flightId })
      .from(rounds)
      .where(eq(rounds.userId, userId));
    return this.eraseNotes(
      or(eq(interventions.staffId, userId), inArray(interventions.flightId, flightIds)),
    );
  }

  eraseNotesBefore(cutoff: Timestamp): Promise<void> {
    return this.eraseNotes(lt(interventions.at, cutoff));
  }

  private async eraseNotes(condition: SQL | undefined): Promise<void> {
    await this.database.client
      .update(interventions)
      .set({ note: null })
      .where(and(isNotNull(interventions.note), condition));
  }
}
