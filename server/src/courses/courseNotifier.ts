import { listLinkedCourses } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import { type CourseChange, DomainEvents } from '../domainEvents/domainEvents.ts';
import { CoursesRepository } from './courses.repository.ts';

interface CourseKey {
  id: string;
  clubId: string;
}

/** Publishes the domain event of a changed course. */
@Injectable()
export class CourseNotifier {
  constructor(
    private readonly events: DomainEvents,
    private readonly repository: CoursesRepository,
  ) {}

  /** For a change to physical holes, which the courses that share a nine also see. */
  async emitLinkedUpdate({ id, clubId }: CourseKey, change: CourseChange['change']): Promise<void> {
    for (const course of listLinkedCourses(await this.repository.listClubCourses(id), id))
      this.emitUpdate({ id: course.id, clubId }, change);
  }

  emitUpdate({ id, clubId }: CourseKey, change: CourseChange['change']): void {
    this.events.publish('course.changed', { courseId: id, clubId, change });
  }
}
