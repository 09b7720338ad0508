import { MS_PER_MINUTE } from '@fairpace/domain';
import { describe, expect, it } from 'vitest';

import { createUser } from '../support/accounts.ts';
import { createCourse } from '../support/courses.ts';
import { createFix, createFlight, postFixes } from '../support/flights.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

/** Uploads a fix on the first tee that is 30 minutes old. */
async function uploadFirstFix(options) {
  const course = await createCourse(server);
  const golfer = await createUser(server);
  const teeTime = Date.now() - 30 * MS_PER_MINUTE;
  const flight = await createFlight(server, course, [golfer], { teeTime });
  const fixes = [createFix(course.holes[0].tee, teeTime)];
  return (await postFixes(golfer, flight, fixes, options).expect(200)).body;
}

describe('the pace in the response of POST /fixes', () => {
  it('includes the effect of the uploaded fixes when needsPace is true', async () => {
    expect((await uploadFirstFix({ needsPace: true })).pace.paceStatus).toBe('behind');
  });

  it('is absent by default', async () => {
    expect(await uploadFirstFix()).not.toHaveProperty('pace');
  });
});
