import type { SocketEvents } from '@/api/generated';

import { useSocketEvent } from '../common/useSocket';

type CourseChange = SocketEvents['course:update']['change'];

/** Calls `onChange` when the server reports one of `changes` for the course. */
export function useCourseChanges(
  courseId: string,
  changes: CourseChange[],
  onChange: () => unknown,
): void {
  useSocketEvent('course:update', (update) => {
    if (update.courseId === courseId && changes.includes(update.change)) onChange();
  });
}
