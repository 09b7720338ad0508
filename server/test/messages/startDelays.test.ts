import { randomUUID } from 'node:crypto';

import { MS_PER_MINUTE } from '@fairpace/domain';
import { eq } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { describe, expect, it } from 'vitest';

import { Database } from '../../src/database/database.ts';
import { startDelays } from '../../src/database/schema/index.ts';
import { StartDelaysRepository } from '../../src/startDelays/startDelays.repository.ts';
import { createReversedCourse } from '../support/courses.ts';
import { createFlight, getFlight } from '../support/flights.ts';
import { createEventFlight, createFlightWithMarshal, listMessages } from '../support/messages.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

function delayFlights(user, scopePath, overrides = {}) {
  return user.api.post(`${scopePath}/delays`).send({ id: randomUUID(), minutes: 20, ...overrides });
}

describe('a start delay', () => {
  function createWaitingFlight(course) {
    const teeTime = DateTime.fromISO('14:50', { zone: course.timeZone }).toMillis();
    return createFlight(server, course, ['Lee Novak'], { teeTime });
  }

  it('tells only the waiting flights their new local tee time', async () => {
    const { course, marshal, flight } = await createFlightWithMarshal(server);
    const waitingFlight = await createWaitingFlight(course);

    await delayFlights(marshal, `/courses/${course.id}`).expect(200, { flightCount: 1 });

    expect(await listMessages(marshal, waitingFlight)).toMatchObject([
      { body: 'The start is delayed by 20 min. Your new tee time is 15:10.' },
    ]);
    expect(await listMessages(marshal, flight)).toEqual([]);
  });

  it('moves the flights of a course that shares a nine', async () => {
    const { course, marshal } = await createFlightWithMarshal(server);
    await createWaitingFlight(await createReversedCourse(server, course));

    await delayFlights(marshal, `/courses/${course.id}`).expect(200, { flightCount: 1 });
  });

  it('leaves an unmarked group that was due before firstTeeTime', async () => {
    const { course, marshal } = await createFlightWithMarshal(server);
    const { teeTime } = await createWaitingFlight(course);
    await createFlight(server, course, ['Ari Stone'], { teeTime: Date.now() - 90 * MS_PER_MINUTE });

    const { body } = await delayFlights(marshal, `/courses/${course.id}`, {
      firstTeeTime: teeTime,
    });

    expect(body).toEqual({ flightCount: 1 });
  });

  it('moves the tee time once when the request is repeated concurrently', async () => {
    const { course, marshal } = await createFlightWithMarshal(server);
    const waitingFlight = await createWaitingFlight(course);
    const id = randomUUID();

    await Promise.all(
      [1, 2, 3].map(() =>
        delayFlights(marshal, `/courses/${course.id}`, { id }).expect(200, { flightCount: 1 }),
      ),
    );

    const { body } = await marshal.api.get(`/courses/${course.id}/flights`);
    expect(body.flights.at(-1).teeTime).toBe(waitingFlight.teeTime + 20 * MS_PER_MINUTE);
  });

  async function createDelay() {
    const { course, marshal } = await createFlightWithMarshal(server);
    const flight = await createWaitingFlight(course);
    const [id, path] = [randomUUID(), `/courses/${course.id}`];
    await delayFlights(marshal, path, { id, minutes: 30 });
    const shortenDelay = (minutes) => marshal.api.put(`${path}/delays/${id}`).send({ minutes });
    const getDelayMinutes = async () =>
      ((await getFlight(marshal, flight)).plan.teeTime - flight.teeTime) / MS_PER_MINUTE;
    return { marshal, flight, path, shortenDelay, getDelayMinutes };
  }

  it('is listed while it is in force', async () => {
    const { marshal, path } = await createDelay();

    const { body } = await marshal.api.get(`${path}/delays`);

    expect(body).toMatchObject([{ minutes: 30, authorName: marshal.displayName, flightCount: 1 }]);
  });

  it('applies once when two marshals confirm one at the same time', async () => {
    const { course, marshal } = await createFlightWithMarshal(server);
    await createWaitingFlight(course);

    const responses = await Promise.all(
      [marshal, course.club.admin].map((staff) =>
        delayFlights(staff, `/courses/${course.id}`, { knownDelayIds: [] }),
      ),
    );

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409]);
  });

  it('is shortened once when the request is repeated', async () => {
    const { shortenDelay, getDelayMinutes } = await createDelay();

    await Promise.all([shortenDelay(10), shortenDelay(10)]);

    expect(await getDelayMinutes()).toBe(10);
  });

  it('tells the flight its first tee time when undone', async () => {
    const { marshal, flight, shortenDelay } = await createDelay();

    await shortenDelay(0).expect(200);

    expect((await listMessages(marshal, flight)).at(-1).body).toBe(
      'The 30 min delay is cancelled. Your new tee time is 14:50.',
    );
  });

  describe('of a group without a phone whose new time has passed', () => {
    async function undoDelayAfter(ageMinutes) {
      const { course, marshal } = await createFlightWithMarshal(server);
      const teeTime = Date.now() - 35 * MS_PER_MINUTE;
      const flight = await createFlight(server, course, ['Ari Stone'], { teeTime });
      await createFlight(server, course, ['Lee Novak'], { teeTime: Date.now() });
      const [id, path] = [randomUUID(), `/courses/${course.id}`];
      await delayFlights(marshal, path, { id, minutes: 30 });
      await server.app
        .get(Database)
        .client.update(startDelays)
        .set({ createdAt: Date.now() - ageMinutes * MS_PER_MINUTE })
        .where(eq(startDelays.id, id));

      await marshal.api.put(`${path}/delays/${id}`).send({ minutes: 0 }).expect(200);

      const storedDelays = await server.app.get(StartDelaysRepository).getDelayMinutes([flight.id]);
      return {
        movedMinutes: ((await getFlight(marshal, flight)).plan.teeTime - teeTime) / MS_PER_MINUTE,
        storedMinutes: storedDelays.get(flight.id),
      };
    }

    it('stays when an old delay is undone', async () => {
      expect(await undoDelayAfter(40)).toEqual({ movedMinutes: 30, storedMinutes: 30 });
    });

    it('is taken back when a mistaken delay is undone at once', async () => {
      expect(await undoDelayAfter(1)).toEqual({ movedMinutes: 0, storedMinutes: 0 });
    });
  });

  it("applies to the organiser's event only", async () => {
    const { course, marshal } = await createFlightWithMarshal(server);
    const waitingFlight = await createWaitingFlight(course);
    const { organiser, event } = await createEventFlight(server, course);

    await delayFlights(organiser, `/events/${event.id}`).expect(200, { flightCount: 1 });

    expect(await listMessages(marshal, waitingFlight)).toEqual([]);
  });

  it.each([0, 1.5, 361])('is rejected for %d minutes', async (minutes) => {
    const { course, marshal } = await createFlightWithMarshal(server);

    const { body } = await delayFlights(marshal, `/courses/${course.id}`, { minutes }).expect(400);

    expect(body.params.path).toBe('minutes');
  });
});
