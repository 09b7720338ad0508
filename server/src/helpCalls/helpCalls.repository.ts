import type { Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNull, lt, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { Database } from '../database/database.ts';
import { getSingleRow } from '../database/rows.ts';
import { courses, flights, helpCalls, holeLogs, users } from '../database/schema/index.ts';
import type { HelpCall } from './helpCalls.schemas.ts';
import { IS_LISTED_CALL, TAKEN_CALL_DURATION_MS } from './helpCalls.sql.ts';

export type StoredCall = Omit<HelpCall, 'holeLabel'> & { holeNumber: number | null };

const takers = alias(users, 'takers');

const SCOPE_COLUMNS = { club: courses.clubId, flight: helpCalls.flightId };

@Injectable()
export class HelpCallsRepository {
  constructor(private readonly database: Database) {}

  async getFlightCourse(flightId: string): Promise<{ courseId: string; clubId: string }> {
    return getSingleRow(
      await this.database.client
        .select({ courseId: courses.id, clubId: courses.clubId })
        .from(flights)
        .innerJoin(courses, eq(courses.id, flights.courseId))
        .where(eq(flights.id, flightId)),
    );
  }

  /** Returns false when the id is already stored. */
  async insertCall(call: typeof helpCalls.$inferInsert): Promise<boolean> {
    const { rowCount } = await this.database.client
      .insert(helpCalls)
      .values(call)
      .onConflictDoNothing();
    return rowCount === 1;
  }

  async cancelCall(flightId: string, callId: string): Promise<void> {
    await this.updateCall(flightId, callId, undefined, {
      takenByUserId: null,
      closedAt: Date.now(),
      position: null,
    });
  }

  async takeCall(flightId: string, callId: string, userId: string): Promise<void> {
    await this.updateCall(flightId, callId, isNull(helpCalls.closedAt), {
      takenByUserId: userId,
      closedAt: Date.now(),
    });
  }

  async releaseCall(flightId: string, callId: string, userId: string): Promise<void> {
    await this.updateCall(flightId, callId, eq(helpCalls.takenByUserId, userId), {
      takenByUserId: null,
      closedAt: null,
    });
  }

  listClubCalls(clubId: string): Promise<StoredCall[]> {
    return this.listCalls('club', clubId);
  }

  listFlightCalls(flightId: string): Promise<StoredCall[]> {
    return this.listCalls('flight', flightId);
  }

  async deleteUserCalls(userId: string): Promise<void> {
    await this.database.client.delete(helpCalls).where(eq(helpCalls.callerId, userId));
  }

  async deleteCallsBefore(cutoff: Timestamp): Promise<void> {
    await this.database.client.delete(helpCalls).where(lt(helpCalls.calledAt, cutoff));
  }

  private async updateCall(
    flightId: string,
    callId: string,
    condition: SQL | undefined,
    changes: Partial<typeof helpCalls.$inferInsert>,
  ): Promise<void> {
    await this.database.client
      .update(helpCalls)
      .set(changes)
      .where(and(eq(helpCalls.flightId, flightId), eq(helpCalls.id, callId), condition));
  }

  /** The open calls and those taken recently, newest first. */
  private listCalls(scope: keyof typeof SCOPE_COLUMNS, id: string): Promise<StoredCall[]> {
    const parameters = { id, takenSince: new Date(Date.now() - TAKEN_CALL_DURATION_MS) };
    return this.database.runPreparedQuery(`select_${scope}_help_calls`, parameters, (client) =>
      client
        .select({
          id: helpCalls.id,
          flightId: helpCalls.flightId,
          courseId: flights.courseId,
          callerName: users.displayName,
          reason: helpCalls.reason,
          position: helpCalls.position,
          holeNumber: holeLogs.holeNumber,
          calledAt: helpCalls.calledAt,
          takenBy: { userId: takers.id, name: takers.displayName },
        })
        .from(helpCalls)
        .innerJoin(flights, eq(flights.id, helpCalls.flightId))
        .innerJoin(courses, eq(courses.id, flights.courseId))
        .innerJoin(users, eq(users.id, helpCalls.callerId))
        .leftJoin(takers, eq(takers.id, helpCalls.takenByUserId))
        .leftJoin(holeLogs, and(eq(holeLogs.flightId, flights.id), isNull(holeLogs.leftAt)))
        .where(and(eq(SCOPE_COLUMNS[scope], sql.placeholder('id')), IS_LISTED_CALL))
        .orderBy(desc(helpCalls.calledAt)),
    );
  }
}
