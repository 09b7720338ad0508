import type { ErrorMessages } from './types';

const COURSE_IN_PLAY_MESSAGES: Record<string, string> = {
  holeCount:
    'The number of holes cannot change until all flights and events on this course are over.',
  nines: 'The course cannot move to other holes while flights are playing.',
  teeSets: 'A flight or event still uses a tee set that you removed.',
  timeZone: 'The time zone cannot change while flights are playing.',
};

export const COURSE_SETUP_ERROR_MESSAGES = {
  stale_course_revision: 'Not saved: another admin changed this course first.',
  course_incomplete: ({ reason }) => `The course is not complete. ${reason}.`,
  course_in_play: ({ field }) =>
    COURSE_IN_PLAY_MESSAGES[String(field)] ?? 'This cannot change while the course is in play.',
  course_not_deletable: 'A course that is published or has been played cannot be deleted.',
  file_too_complex: 'This file holds too much to read. Try a smaller one.',
  course_file_empty: 'This file is empty.',
  course_file_unsupported:
    'Fairpace cannot read this kind of file. Use an OpenStreetMap export (.osm), Overpass JSON or GeoJSON.',
  course_file_malformed: 'This file is damaged or was cut short. Export it again.',
  course_file_without_holes:
    'This file has no holes, greens, tees or fairways. Check that the export covers the course and that OpenStreetMap shows it.',
  course_file_unusable_holes: ({ reason }) => `No hole in this file can be used. ${reason}`,
} satisfies ErrorMessages;
