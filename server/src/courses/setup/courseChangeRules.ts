import { type CourseDraft, listCourseProblems } from '@fairpace/domain';
import { differenceBy, isEqual } from 'es-toolkit';

import { ApiError } from '../../errors/apiError.ts';
import type { CourseBooking } from '../courses.repository.ts';
import type { CourseSetup } from '../courseSetup.schemas.ts';

export function requireRevision(
  { id, revision: currentRevision }: CourseSetup,
  revision: number,
): void {
  if (revision === currentRevision) return;
  throw new ApiError(
    'stale_course_revision',
    `revision ${revision} is stale; course ${id} is at revision ${currentRevision}`,
    { currentRevision },
  );
}

export function requirePublishable(course: CourseDraft, reasonPrefix = ''): void {
  const reasons = listCourseProblems(course).map(({ holeNumber, message }) =>
    holeNumber === null ? message : `Hole ${holeNumber}: ${message}`,
  );
  if (!reasons[0]) return;
  throw new ApiError('course_incomplete', `course is not publishable. ${reasons.join('. ')}`, {
    problemCount: reasons.length,
    reason: reasonPrefix + reasons[0],
  });
}

function findBreakingField(
  before: CourseDraft,
  after: CourseDraft,
  bookings: CourseBooking[],
): keyof CourseDraft | undefined {
  if (after.holeCount !== before.holeCount && bookings.length > 0) return 'holeCount';
  // A flight's date and "today" must stay in one zone until the flight ends.
  if (after.timeZone !== before.timeZone && bookings.some(({ isPlaying }) => isPlaying))
    return 'timeZone';

  const removedTeeSets = differenceBy(before.teeSets, after.teeSets, ({ id }) => id);
  const isBooked = removedTeeSets.some(({ id }) =>
    bookings.some(({ teeSetId }) => teeSetId === id),
  );
  return isBooked ? 'teeSets' : undefined;
}

export function requireCompatibleChange(
  before: CourseDraft,
  after: CourseDraft,
  bookings: CourseBooking[],
): void {
  const field = findBreakingField(before, after, bookings);
  if (!field) return;
  throw new ApiError(
    'course_in_play',
    `${field} cannot change while current flights or events depend on it`,
    { field },
  );
}

/** The hole logs of a flight in play refer to the physical holes that it started on. */
export function requireSameHoles(
  before: CourseSetup,
  after: CourseSetup,
  bookings: CourseBooking[],
): void {
  if (isEqual(before.holeIds, after.holeIds) || !bookings.some(({ isPlaying }) => isPlaying))
    return;
  throw new ApiError('course_in_play', 'nines cannot change while a flight is playing', {
    field: 'nines',
  });
}
