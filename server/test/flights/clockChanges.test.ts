import { randomUUID } from 'node:crypto';

import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createUser } from '../support/accounts.ts';
import { createLondonCourse } from '../support/courses.ts';
import { createEvent, getEventResource, sendStartList } from '../support/events.ts';
import { createSheet, importGroups } from '../support/teeSheets.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

/** London's clocks go forward at 01:00 on this date. */
const DATE = '2027-03-28';
const CSV = 'Name,Time\nKim Dahl,12:30 AM\nLee Novak,8:00 AM';
const EXPECTED_OFFSETS = [{ utcOffsetMinutes: 0 }, { utcOffsetMinutes: 60 }];

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.parse('2027-03-27T20:00Z') });
});
afterEach(() => vi.useRealTimers());

it("resolves tomorrow's typed tee time with tomorrow's offset", async () => {
  const course = await createLondonCourse(server);
  const golfer = await createUser(server);

  const { body } = await golfer.api
    .post('/flights')
    .send({ id: randomUUID(), courseId: course.id, localTeeTime: { date: DATE, time: '08:00' } });

  expect(body.plan.teeTime).toBe(Date.parse('2027-03-28T07:00Z'));
});

it.each(['flights', 'live-flights'])(
  "gives each of an event's %s its own offset",
  async (resource) => {
    const event = await createEvent(server, { date: DATE });
    await sendStartList(event, 'import', CSV);

    expect((await getEventResource(event, resource)).flights).toMatchObject(EXPECTED_OFFSETS);
  },
);

it('gives each group of a tee sheet its own offset', async () => {
  const sheet = await createSheet(server, await createLondonCourse(server));

  expect(await importGroups({ ...sheet, date: DATE }, CSV)).toMatchObject(EXPECTED_OFFSETS);
});
