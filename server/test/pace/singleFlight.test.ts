import { MS_PER_DAY } from '@fairpace/domain';
import { describe, expect, it, vi } from 'vitest';

import { createLondonCourse } from '../support/courses.ts';
import { addBooking, createPlayingFlight, NOW, useFixedClock } from '../support/pace.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
useFixedClock();

describe('GET /flights/:flightId/live', () => {
  it('describes a flight as the overview does', async () => {
    const course = await createLondonCourse(server);
    const { api } = course.club.admin;
    const flight = await createPlayingFlight(server, course, ['Pat Reyes'], [20, 5]);
    const overview = await api.get(`/courses/${course.id}/flights`).expect(200);

    const { body } = await api.get(`/flights/${flight.id}/live`).expect(200);

    expect(body.flights).toEqual(overview.body.flights);
  });

  it('names no flight that it does not list', async () => {
    const course = await createLondonCourse(server);
    await addBooking(server, await createPlayingFlight(server, course, ['Pat Reyes'], [28]));
    const heldUp = await createPlayingFlight(server, course, ['Lee Novak'], [18]);

    const { body } = await course.club.admin.api.get(`/flights/${heldUp.id}/live`).expect(200);

    expect(body.flights).toMatchObject([
      { id: heldUp.id, pace: { delayCause: 'flight_ahead' }, blockingFlightId: null },
    ]);
  });

  it('returns a flight of an earlier day', async () => {
    const course = await createLondonCourse(server);
    const flight = await createPlayingFlight(server, course, ['Pat Reyes'], [20]);
    vi.setSystemTime(NOW + 7 * MS_PER_DAY);

    const { body } = await course.club.admin.api.get(`/flights/${flight.id}/live`).expect(200);

    expect(body).toMatchObject({ date: '2127-06-12', flights: [{ id: flight.id }] });
  });
});
