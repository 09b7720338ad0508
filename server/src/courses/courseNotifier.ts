import { Injectable } from '@nestjs/common';

import type { SocketEvents } from '../realtime/realtime.schemas.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';

/** Tells a course's players and its club's staff to refetch. */
@Injectable()
export class CourseNotifier {
  constructor(private readonly realtime: RealtimeService) {}

  emitUpdate(
    { id, clubId }: { id: string; clubId: string },
    change: SocketEvents['course:update']['change'],
  ): void {
    this.realtime.emitEvent([`course:${id}`, `club:${clubId}`], 'course:update', {
      courseId: id,
      change,
      version: Date.now(),
    });
  }
}
