import {
  completeCourse,
  type CourseCards,
  type CourseDraft,
  pickCourseCards,
  type Timestamp,
} from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, gt } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';

import { Database } from '../database/database.ts';
import { replacedCards } from '../database/schema/index.ts';
import type { CourseSetup } from './courseSetup.schemas.ts';

function findCards(draft: CourseDraft): CourseCards | null {
  const course = completeCourse(draft);
  return course && pickCourseCards(course);
}

@Injectable()
export class CardHistoryRepository {
  constructor(private readonly database: Database) {}

  /** Keeps the cards of `before` when the course has flights and `after` changes them. */
  async keepReplacedCards(
    { id: courseId, revision, isInUse, course }: CourseSetup,
    after: CourseDraft,
  ): Promise<void> {
    const cards = findCards(course);
    if (!isInUse || !cards || isEqual(cards, findCards(after))) return;
    await this.database.client
      .insert(replacedCards)
      .values({ courseId, revision, cards, replacedAt: Date.now() });
  }

  /** Undefined when the cards have not changed since `time`. */
  async findCardsAt(courseId: string, time: Timestamp): Promise<CourseCards | undefined> {
    const [row] = await this.database.client
      .select({ cards: replacedCards.cards })
      .from(replacedCards)
      .where(and(eq(replacedCards.courseId, courseId), gt(replacedCards.replacedAt, time)))
      .orderBy(replacedCards.revision)
      .limit(1);
    return row?.cards;
  }
}
