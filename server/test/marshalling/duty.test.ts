import { randomUUID } from 'node:crypto';

import { movePoint, MS_PER_HOUR, MS_PER_MINUTE } from '@fairpace/domain';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { duties } from '../../src/database/schema/index.ts';
import { createFlight } from '../support/flights.ts';
import { getMarshallingStatus, reportDuty, startDuty } from '../support/marshalling.ts';
import { createFlightWithMarshal } from '../support/messages.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

async function createDuty(changes) {
  const fixture = await createFlightWithMarshal(server);
  await startDuty(fixture.marshal, fixture.course);
  if (changes)
    await server.database.update(duties).set(changes).where(eq(duties.userId, fixture.marshal.id));
  return fixture;
}

async function listStaffOnDuty(course) {
  return (await getMarshallingStatus(course.club.admin, course)).staffOnDuty;
}

it('shows colleagues the latest position', async () => {
  const { marshal, course } = await createDuty();
  await reportDuty(marshal, course);

  await reportDuty(marshal, course, { position: course.holes[3].tee });

  expect(await listStaffOnDuty(course)).toMatchObject([{ position: course.holes[3].tee }]);
});

it('stores no position off the course', async () => {
  const { marshal, course } = await createDuty();

  await reportDuty(marshal, course, { position: movePoint(course.centre, 20_000, 90) });

  expect(await listStaffOnDuty(course)).toMatchObject([{ position: null }]);
});

it('omits a phone that stopped reporting', async () => {
  const { course } = await createDuty({ reportedAt: Date.now() - 6 * MS_PER_MINUTE });

  expect(await listStaffOnDuty(course)).toEqual([]);
});

it.each([
  ['after 12 hours', { startedAt: Date.now() - 12 * MS_PER_HOUR }],
  ['after 10 minutes off the course', { offCourseSince: Date.now() - 10 * MS_PER_MINUTE }],
])('ends %s', async (_name, changes) => {
  const { marshal, course } = await createDuty(changes);

  const result = await reportDuty(marshal, course, { position: null, isOffCourse: true });

  expect(result.isOnDuty).toBe(false);
});

it.each([
  ['ends a duty that started before it', MS_PER_HOUR, 0],
  ['leaves a duty that started after it', 0, 1],
])('a queued end %s', async (_name, dutyAgeMs, expectedCount) => {
  const { marshal, course } = await createDuty({ startedAt: Date.now() - dutyAgeMs });

  await marshal.api
    .delete(`/courses/${course.id}/duty`)
    .query({ endedAt: Date.now() - MS_PER_MINUTE })
    .expect(204);

  expect(await listStaffOnDuty(course)).toHaveLength(expectedCount);
});

it('names the tee of a flight that shares its tee time', async () => {
  const { marshal, course, flight } = await createDuty();
  const start = { teeTime: flight.teeTime, startHole: 10 };
  const { id } = await createFlight(server, course, ['Lee Novak'], start);

  await course.club.admin.api
    .post(`/flights/${id}/dispatches`)
    .send({ id: randomUUID(), marshalId: marshal.id });

  const { alerts } = await reportDuty(marshal, course);
  expect(alerts[0].title).toMatch(/^Go to the \d+:\d\d \(10th\) flight$/);
});

it("alerts a golfer's unread reply", async () => {
  const { marshal, course, golfer, flight } = await createDuty();

  await golfer.api
    .post(`/flights/${flight.id}/replies`)
    .send({ id: randomUUID(), body: 'Lost ball' });

  expect((await reportDuty(marshal, course)).alerts).toMatchObject([
    { kind: 'reply', body: 'Lost ball', flightId: flight.id },
  ]);
});

it('alerts a suspension', async () => {
  const { marshal, course } = await createDuty();

  await course.club.admin.api
    .post(`/courses/${course.id}/suspensions`)
    .send({ id: randomUUID(), reason: 'Lightning' });

  expect((await reportDuty(marshal, course)).alerts).toMatchObject([{ kind: 'suspension' }]);
});

it('alerts only the marshal whom a dispatch names', async () => {
  const { marshal, course, flight } = await createDuty();

  await course.club.admin.api
    .post(`/flights/${flight.id}/dispatches`)
    .send({ id: randomUUID(), marshalId: marshal.id });

  expect((await reportDuty(marshal, course)).alerts).toMatchObject([{ kind: 'dispatch' }]);
  expect((await getMarshallingStatus(course.club.admin, course)).alerts).toEqual([]);
});

it('refuses a dispatch that names someone outside the staff', async () => {
  const { marshal, golfer, flight } = await createDuty();

  const { body } = await marshal.api
    .post(`/flights/${flight.id}/dispatches`)
    .send({ id: randomUUID(), marshalId: golfer.id });

  expect(body.params.path).toBe('marshalId');
});
