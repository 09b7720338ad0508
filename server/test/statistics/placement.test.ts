import { expect, it } from 'vitest';

import { HoleTimesService } from '../../src/flights/holeTimes/holeTimes.service.ts';
import { createUser } from '../support/accounts.ts';
import {
  createPastFlights,
  createQueuedFlights,
  getStatistics,
  useNineHoleCourse,
} from '../support/statistics.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
const course = useNineHoleCourse(server);

it("leaves out a golfer's flight that neither GPS nor staff placed on the course", async () => {
  const golfer = await createUser(server);
  await createPastFlights(server, course, [
    { createdByUserId: golfer.id, progress: { placement: 'none' } },
  ]);

  expect((await getStatistics(course, 'holes')).flightCount).toBe(0);
});

it('no longer counts waiting behind a flight that staff removed', async () => {
  const [flightAhead, flightBehind] = await createQueuedFlights(server, course);
  const getWaitMinutes = async () =>
    (await getStatistics(course, 'flights')).flights.find(({ id }) => id === flightBehind.id)
      .waitMinutes;
  const waitMinutesBefore = await getWaitMinutes();

  await course.club.admin.api.put(`/flights/${flightAhead.id}/removal`).expect(200);
  await server.app.get(HoleTimesService).storeHoleTimes();

  expect([waitMinutesBefore > 0, await getWaitMinutes()]).toEqual([true, 0]);
});
