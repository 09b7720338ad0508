import type { Nine } from '@fairpace/domain';
import { eq, min, sql } from 'drizzle-orm';

import { courseHoles, courses, events, flights, holes, nines } from '../database/schema/index.ts';

/** `min` always reads the index. For `exists`, PostgreSQL scans all flights when courses are few. */
export const IS_IN_USE = sql<boolean>`(
  (select ${min(flights.playDate)} from ${flights} where ${eq(flights.courseId, courses.id)}) is not null
  or exists (select from ${events} where ${eq(events.courseId, courses.id)}))`;

/** The nines of the enclosing query's course, in playing order. */
export const COURSE_NINES = sql<Nine[]>`to_json(array(${sql`
  select json_build_object('id', ${nines.id}, 'name', ${nines.name})
  from ${courseHoles}
  join ${holes} on ${eq(holes.id, courseHoles.holeId)}
  join ${nines} on ${eq(nines.id, holes.nineId)}
  where ${eq(courseHoles.courseId, courses.id)} and ${holes.numberInNine} = 1
  order by ${courseHoles.number}`}))`;

/** The physical holes of the enclosing query's course, in playing order. */
export const COURSE_HOLE_IDS = sql<string[]>`to_json(array(${sql`
  select ${courseHoles.holeId}
  from ${courseHoles}
  where ${eq(courseHoles.courseId, courses.id)}
  order by ${courseHoles.number}`}))`;
