import { DUTY_REPORT_TIMEOUT_MS, type Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, exists, gt, inArray, lte, sql } from 'drizzle-orm';

import { STAFF_ROLES } from '../access/accessRules.ts';
import { Database } from '../database/database.ts';
import { createPlaceholders } from '../database/placeholders.ts';
import { clubMemberships, duties, users } from '../database/schema/index.ts';
import type { StaffOnDuty } from './duty.schemas.ts';

export type DutyRow = typeof duties.$inferSelect;

const USER_ID = sql.placeholder('userId');
const CLUB_ID = sql.placeholder('clubId');

@Injectable()
export class DutiesRepository {
  constructor(private readonly database: Database) {}

  async saveDuty(duty: DutyRow): Promise<void> {
    await this.database.client
      .insert(duties)
      .values(duty)
      .onConflictDoUpdate({ target: duties.userId, set: duty });
  }

  /** Does not restore a duty that has ended meanwhile. */
  async updateDuty(duty: DutyRow): Promise<void> {
    await this.database.runPreparedQuery('update_duty', duty, (client) =>
      client
        .update(duties)
        .set(createPlaceholders(duties, ['reportedAt', 'offCourseSince', 'position']))
        .where(eq(duties.userId, USER_ID)),
    );
  }

  async findDuty(userId: string, clubId: string): Promise<DutyRow | undefined> {
    const [duty] = await this.database.runPreparedQuery(
      'select_duty',
      { userId, clubId },
      (client) =>
        client
          .select()
          .from(duties)
          .where(and(eq(duties.userId, USER_ID), eq(duties.clubId, CLUB_ID))),
    );
    return duty;
  }

  listDuties(): Promise<DutyRow[]> {
    return this.database.client.select().from(duties);
  }

  /** Keeps those that started after `endedAt`. */
  async deleteDuties(userIds: string[], endedAt?: Timestamp): Promise<void> {
    const isStarted = endedAt === undefined ? undefined : lte(duties.startedAt, endedAt);
    await this.database.client
      .delete(duties)
      .where(and(inArray(duties.userId, userIds), isStarted));
  }

  /** Those whose phone still reports, and who still have a staff role. */
  listStaffOnDuty(clubId: string): Promise<StaffOnDuty[]> {
    const parameters = { clubId, reportedSince: new Date(Date.now() - DUTY_REPORT_TIMEOUT_MS) };
    return this.database.runPreparedQuery('select_staff_on_duty', parameters, (client) => {
      const staffRoles = client
        .select({ role: clubMemberships.role })
        .from(clubMemberships)
        .where(
          and(
            eq(clubMemberships.userId, duties.userId),
            eq(clubMemberships.clubId, duties.clubId),
            inArray(clubMemberships.role, STAFF_ROLES),
          ),
        );
      return client
        .select({ userId: duties.userId, name: users.displayName, position: duties.position })
        .from(duties)
        .innerJoin(users, eq(users.id, duties.userId))
        .where(
          and(
            eq(duties.clubId, CLUB_ID),
            gt(duties.reportedAt, sql.placeholder('reportedSince')),
            exists(staffRoles),
          ),
        )
        .orderBy(users.displayName);
    });
  }
}
