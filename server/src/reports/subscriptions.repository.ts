import { Injectable } from '@nestjs/common';
import { and, eq, isNotNull, type SQL, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { courses, reportSubscriptions, users } from '../database/schema/index.ts';

type SubscriptionRow = typeof reportSubscriptions.$inferSelect;

export interface Subscription extends Pick<
  SubscriptionRow,
  'id' | 'clubId' | 'courseId' | 'lastWeek'
> {
  email: string;
  courseName: string;
  timeZone: string;
}

function isSubscriptionOf(userId: string, courseId: string): SQL | undefined {
  return and(eq(reportSubscriptions.userId, userId), eq(reportSubscriptions.courseId, courseId));
}

@Injectable()
export class SubscriptionsRepository {
  constructor(private readonly database: Database) {}

  async hasSubscription(userId: string, courseId: string): Promise<boolean> {
    return (
      (await this.database.client.$count(reportSubscriptions, isSubscriptionOf(userId, courseId))) >
      0
    );
  }

  async insertSubscription(row: typeof reportSubscriptions.$inferInsert): Promise<void> {
    await this.database.client.insert(reportSubscriptions).values(row).onConflictDoNothing();
  }

  async deleteSubscription(userId: string, courseId: string): Promise<void> {
    await this.database.client
      .delete(reportSubscriptions)
      .where(isSubscriptionOf(userId, courseId));
  }

  async deleteSubscriptionById(id: string): Promise<void> {
    await this.database.client.delete(reportSubscriptions).where(eq(reportSubscriptions.id, id));
  }

  /** Those of published courses. */
  listSubscriptions(): Promise<Subscription[]> {
    const { id, clubId, courseId, lastWeek } = reportSubscriptions;
    return this.database.client
      .select({
        id,
        clubId,
        courseId,
        lastWeek,
        email: sql<string>`${users.email}`,
        courseName: courses.name,
        timeZone: courses.timeZone,
      })
      .from(reportSubscriptions)
      .innerJoin(users, eq(users.id, reportSubscriptions.userId))
      .innerJoin(courses, eq(courses.id, courseId))
      .where(and(isNotNull(users.email), eq(courses.isPublished, true)));
  }

  /** Returns false when another process has changed `lastWeek` from `expectedWeek`. */
  async replaceLastWeek(id: string, expectedWeek: string, lastWeek: string): Promise<boolean> {
    const { rowCount } = await this.database.client
      .update(reportSubscriptions)
      .set({ lastWeek })
      .where(and(eq(reportSubscriptions.id, id), eq(reportSubscriptions.lastWeek, expectedWeek)));
    return rowCount === 1;
  }
}
