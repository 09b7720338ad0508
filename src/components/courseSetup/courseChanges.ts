import { type CourseDraft, mergeCourseChanges } from '@fairpace/domain';
import { isEqual } from 'es-toolkit';

/** True when `course` already has every change from `before` to `after`. */
export function includesChanges(
  course: CourseDraft,
  before: CourseDraft,
  after: CourseDraft,
): boolean {
  return isEqual(mergeCourseChanges(before, after, course), course);
}
