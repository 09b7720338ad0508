import { movePoint, MS_PER_MINUTE, MS_PER_SECOND } from '@fairpace/domain';
import { eq } from 'drizzle-orm';

import { fixes } from '../../src/database/schema/index.ts';
import { createUser } from './accounts.ts';
import { buildCourse, createCourse } from './courses.ts';
import { createFix, createFlight, postFixes } from './flights.ts';

/** The start of a fix bucket, about 10 minutes ago. */
export const TEE_TIME = (Math.floor(Date.now() / MS_PER_MINUTE) - 10) * MS_PER_MINUTE;
export const FIRST_TEE = buildCourse().holes[0].tee;
export const FIRST_FAIRWAY = movePoint(FIRST_TEE, 150, 0);

/** One golfer's flight at `TEE_TIME`, on a course of its own. */
export async function createWaitingFlight(server) {
  const course = await createCourse(server);
  const golfer = await createUser(server);
  return {
    course,
    golfer,
    flight: await createFlight(server, course, [golfer], { teeTime: TEE_TIME }),
  };
}

/** A fix `seconds` after `TEE_TIME`. */
export function createFixAt(point, seconds) {
  return createFix(point, TEE_TIME + seconds * MS_PER_SECOND);
}

/** Posts a fix on the first tee at `TEE_TIME`, and returns the response's body. */
export async function startFlight(golfer, flight) {
  const { body } = await postFixes(golfer, flight, [createFixAt(FIRST_TEE, 0)]).expect(200);
  return body;
}

/** The time of each stored fix, in seconds after `TEE_TIME`. */
export async function listStoredSeconds(server, flight) {
  const rows = await server.database
    .select()
    .from(fixes)
    .where(eq(fixes.flightId, flight.id))
    .orderBy(fixes.bucket);
  return rows.map((row) => (row.recordedAt - TEE_TIME) / MS_PER_SECOND);
}
