import { listLinkedCourses } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import type { SocketEvents } from '../realtime/realtime.schemas.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { CoursesRepository } from './courses.repository.ts';

type CourseChange = SocketEvents['course:update']['change'];

interface CourseKey {
  id: string;
  clubId: string;
}

/** Tells a course's players and its club's staff to refetch. */
@Injectable()
export class CourseNotifier {
  constructor(
    private readonly realtime: RealtimeService,
    private readonly repository: CoursesRepository,
  ) {}

  /** For a change to physical holes, which the courses that share a nine also see. */
  async emitLinkedUpdate({ id, clubId }: CourseKey, change: CourseChange): Promise<void> {
    for (const course of listLinkedCourses(await this.repository.listClubCourses(id), id))
      this.emitUpdate({ id: course.id, clubId }, change);
  }

  emitUpdate({ id, clubId }: CourseKey, change: CourseChange): void {
    this.realtime.emitEvent([`course:${id}`, `club:${clubId}`], 'course:update', {
      courseId: id,
      change,
      version: Date.now(),
    });
  }
}
