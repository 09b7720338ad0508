import type { Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import {
  flights,
  messages,
  suspensionAcknowledgements,
  suspensions,
} from '../database/schema/index.ts';
import type { CourseSuspension } from '../pace/pace.schemas.ts';

@Injectable()
export class SuspensionsRepository {
  constructor(private readonly database: Database) {}

  /** Leaves out the courses that have an active suspension. Returns the ids of the others. */
  async insertSuspension(
    suspension: Omit<CourseSuspension, 'endedAt'>,
    courseIds: string[],
  ): Promise<string[]> {
    const rows = await this.database.client
      .insert(suspensions)
      .values(courseIds.map((courseId) => ({ ...suspension, courseId })))
      .onConflictDoNothing()
      .returning({ courseId: suspensions.courseId });
    return rows.map(({ courseId }) => courseId);
  }

  async listCourseIds(suspensionId: string): Promise<string[]> {
    const rows = await this.database.client
      .select({ courseId: suspensions.courseId })
      .from(suspensions)
      .where(eq(suspensions.id, suspensionId));
    return rows.map(({ courseId }) => courseId);
  }

  /** Ends it on all of its courses. Returns false when it has already ended. */
  async endSuspension(suspensionId: string, endedAt: Timestamp): Promise<boolean> {
    const { rowCount } = await this.database.client
      .update(suspensions)
      .set({ endedAt })
      .where(and(eq(suspensions.id, suspensionId), isNull(suspensions.endedAt)));
    return Boolean(rowCount);
  }

  async findSuspension(
    courseId: string,
    suspensionId: string,
  ): Promise<CourseSuspension | undefined> {
    const [suspension] = await this.database.client
      .select()
      .from(suspensions)
      .where(and(eq(suspensions.id, suspensionId), eq(suspensions.courseId, courseId)));
    return suspension;
  }

  async isOnSameCourse(flightId: string, suspensionId: string): Promise<boolean> {
    const rows = await this.database.client
      .select({ id: flights.id })
      .from(flights)
      .innerJoin(suspensions, eq(suspensions.courseId, flights.courseId))
      .where(and(eq(flights.id, flightId), eq(suspensions.id, suspensionId)));
    return rows.length > 0;
  }

  async insertAcknowledgement(row: typeof suspensionAcknowledgements.$inferInsert): Promise<void> {
    await this.database.client.insert(suspensionAcknowledgements).values(row).onConflictDoNothing();
  }

  /** A flight acknowledges in the full-screen notice, or in the alert of the announcing message. */
  async listAcknowledgedFlightIds(suspensionId: string, flightIds: string[]): Promise<string[]> {
    const { client } = this.database;
    const acknowledgedMessages = client
      .select({ flightId: messages.flightId })
      .from(messages)
      .where(
        and(
          inArray(messages.flightId, flightIds),
          eq(messages.broadcastId, suspensionId),
          isNotNull(messages.ackAt),
        ),
      );
    const rows = await client
      .select({ flightId: suspensionAcknowledgements.flightId })
      .from(suspensionAcknowledgements)
      .where(eq(suspensionAcknowledgements.suspensionId, suspensionId))
      .union(acknowledgedMessages);
    return rows.map((row) => row.flightId);
  }
}
