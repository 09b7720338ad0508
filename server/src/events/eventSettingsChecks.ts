import { HOLES_PER_NINE, listEventHoleNumbers } from '@fairpace/domain';

import type { PublishedCourse } from '../courses/courses.schemas.ts';
import { createFieldError } from '../errors/fieldError.ts';
import { validateTeeSetId } from '../flights/scheduling/flightPlans.ts';
import type { EventSettings } from './events.schemas.ts';

export function validateEventSettings(
  course: PublishedCourse,
  { teeSetId, holeSelection = 'all', contests = [] }: EventSettings,
): void {
  validateTeeSetId(course, teeSetId);
  if (holeSelection !== 'all' && course.holeCount === HOLES_PER_NINE)
    throw createFieldError('holeSelection', holeSelection, 'Expected all on a nine-hole course');
  const holeCount = holeSelection === 'all' ? course.holeCount : HOLES_PER_NINE;
  const holeNumbers = listEventHoleNumbers({ holeSelection, holeCount });
  const strayContest = contests.find(({ holeNumber }) => !holeNumbers.includes(holeNumber));
  if (strayContest)
    throw createFieldError(
      'contests',
      strayContest.holeNumber,
      'Expected a hole that the event plays',
    );
}
