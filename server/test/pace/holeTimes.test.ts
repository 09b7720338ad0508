import { MS_PER_MINUTE } from '@fairpace/domain';
import { eq, sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';

import { holeLogs, suspensions } from '../../src/database/schema/index.ts';
import { HoleTimesRepository } from '../../src/flights/holeTimes/holeTimes.repository.ts';
import { HoleTimesService } from '../../src/flights/holeTimes/holeTimes.service.ts';
import { PaceService } from '../../src/pace/pace.service.ts';
import { HoleHistoryRepository } from '../../src/pace/holeHistory.repository.ts';
import { createLondonCourse, editCourse } from '../support/courses.ts';
import { createFlight, setHoleLogs } from '../support/flights.ts';
import {
  buildHoleLogs,
  createPlayingFlight,
  getTimeAgo,
  NOW,
  useFixedClock,
} from '../support/pace.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
useFixedClock();

function storeHoleTimes() {
  return server.app.get(HoleTimesService).storeHoleTimes();
}

function selectHoleLogs(
  flight,
  fields = { elapsed: holeLogs.elapsedMinutes, wait: holeLogs.waitMinutes },
) {
  return server.database
    .select(fields)
    .from(holeLogs)
    .where(eq(holeLogs.flightId, flight.id))
    .orderBy(holeLogs.sequenceIndex);
}

it('stores the times of a course within ten runs of the job', async () => {
  const course = await createLondonCourse(server);
  const flight = await createPlayingFlight(server, course, ['Pat Reyes'], [19, 5]);

  for (const minute of range(10)) {
    vi.setSystemTime(NOW + minute * MS_PER_MINUTE);
    await server.app.get(HoleTimesService).storeDueHoleTimes();
  }

  expect((await selectHoleLogs(flight))[0].elapsed).toBe(14);
});

describe('storeHoleTimes', () => {
  it("keeps a finished flight's waiting and gap after the tee interval changes", async () => {
    const course = await createLondonCourse(server);
    await createPlayingFlight(server, course, ['Pat Reyes'], [42, 22]);
    const flight = await createFlight(server, course, ['Lee Novak'], {
      holeLogs: [{ holeNumber: 1, enteredAt: getTimeAgo(30), leftAt: getTimeAgo(10) }],
    });
    await storeHoleTimes();

    const { status } = await editCourse(course, (draft) => ({ ...draft, teeIntervalMin: 8 }));
    await createPlayingFlight(server, course, ['Sam Ito'], [15, 1]);
    await storeHoleTimes();
    expect(status).toBe(200);

    expect(await server.app.get(PaceService).getFlightPace(flight.id)).toMatchObject({
      waitMinutes: 1,
      gapAheadMin: 2,
    });
  });

  it('stores the elapsed and waiting minutes of closed hole logs only', async () => {
    const course = await createLondonCourse(server);
    await createPlayingFlight(server, course, ['Pat Reyes'], [40, 20]);
    const flight = await createPlayingFlight(server, course, ['Lee Novak'], [30, 10]);

    await storeHoleTimes();

    expect(await selectHoleLogs(flight)).toEqual([
      { elapsed: 20, wait: 3 },
      { elapsed: null, wait: null },
    ]);
  });

  it('leaves a suspension out of the elapsed minutes', async () => {
    const course = await createLondonCourse(server);
    await server.database.insert(suspensions).values({
      courseId: course.id,
      reason: 'Fog',
      startedAt: getTimeAgo(55),
      endedAt: getTimeAgo(20),
    });
    const flight = await createPlayingFlight(server, course, ['Lee Novak'], [60, 10]);

    await storeHoleTimes();

    expect((await selectHoleLogs(flight))[0]).toEqual({ elapsed: 15, wait: 0 });
  });

  it('corrects the waiting when the logs of the flight ahead arrive late', async () => {
    const course = await createLondonCourse(server);
    const flightAhead = await createPlayingFlight(server, course, ['Pat Reyes'], [40]);
    const flight = await createPlayingFlight(server, course, ['Lee Novak'], [30, 10]);
    await storeHoleTimes();
    const [logBefore] = await selectHoleLogs(flight);

    await setHoleLogs(server, flightAhead, buildHoleLogs([40, 27]));
    await storeHoleTimes();

    const [logAfter] = await selectHoleLogs(flight);
    expect([logBefore.wait, logAfter.wait]).toEqual([6, 0]);
  });

  it('corrects the waiting when the flight ahead is abandoned', async () => {
    const course = await createLondonCourse(server);
    const flightAhead = await createPlayingFlight(server, course, ['Pat Reyes'], [40]);
    const flight = await createPlayingFlight(server, course, ['Lee Novak'], [30, 10]);
    await storeHoleTimes();

    await setHoleLogs(server, flightAhead, buildHoleLogs([40]), {
      status: 'abandoned',
      lastFix: null,
    });
    await storeHoleTimes();

    expect((await selectHoleLogs(flight))[0].wait).toBe(0);
  });

  it('recalculates a hole log that was rewritten', async () => {
    const flight = await createPlayingFlight(
      server,
      await createLondonCourse(server),
      ['Lee Novak'],
      [30, 10],
    );
    await storeHoleTimes();

    await setHoleLogs(server, flight, buildHoleLogs([22, 10]));
    await storeHoleTimes();

    expect((await selectHoleLogs(flight))[0].elapsed).toBe(12);
  });

  it('writes no unchanged row when it recalculates a day, also in parallel runs', async () => {
    const course = await createLondonCourse(server);
    const flight = await createPlayingFlight(server, course, ['Pat Reyes'], [40, 20]);
    await storeHoleTimes();
    const rowVersions = await selectHoleLogs(flight, { rowVersion: sql`xmin` });

    await createPlayingFlight(server, course, ['Lee Novak'], [30, 10]);
    await Promise.all([storeHoleTimes(), storeHoleTimes()]);

    expect(await selectHoleLogs(flight, { rowVersion: sql`xmin` })).toEqual(rowVersions);
  });

  it('discards minutes that were calculated before the log was rewritten', async () => {
    const flight = await createPlayingFlight(
      server,
      await createLondonCourse(server),
      ['Lee Novak'],
      [22, 10],
    );
    await storeHoleTimes();
    const outdatedLog = {
      flightId: flight.id,
      holeNumber: 1,
      enteredAt: getTimeAgo(30),
      leftAt: getTimeAgo(10),
    };

    await server.app
      .get(HoleTimesRepository)
      .updateHoleTimes([{ ...outdatedLog, elapsedMinutes: 20, waitMinutes: 0 }]);

    expect((await selectHoleLogs(flight))[0].elapsed).toBe(12);
  });
});

describe("the forecast's hole times", () => {
  /** Flights that took 23 minutes on hole 1, which has a par time of 14, and waited for 3 of them. */
  async function createHistory(course, { flightCount = 20, daysAgo = 2, ...logValues }) {
    for (const index of range(flightCount)) {
      const entryMinutesAgo = daysAgo * 24 * 60 + index * 10;
      const flight = await createPlayingFlight(server, course, [], [entryMinutesAgo]);
      await server.database
        .update(holeLogs)
        .set({
          leftAt: getTimeAgo(entryMinutesAgo - 23),
          elapsedMinutes: 23,
          waitMinutes: 3,
          ...logValues,
        })
        .where(eq(holeLogs.flightId, flight.id));
    }
  }

  async function getForecastRoundMinutes(flight) {
    const { forecastFinishAt } = await server.app.get(PaceService).getFlightPace(flight.id);
    return (forecastFinishAt - NOW) / MS_PER_MINUTE;
  }

  it('are the historical means without waiting', async () => {
    const course = await createLondonCourse(server);
    await createHistory(course, {});
    const flight = await createPlayingFlight(server, course, ['Lee Novak'], [0]);

    expect(await getForecastRoundMinutes(flight)).toBe(258);
  });

  it.each([{ flightCount: 19 }, { daysAgo: 29 }, { source: 'skipped' }, { isEstimated: true }])(
    'are the par times when the history has %o',
    async (history) => {
      const course = await createLondonCourse(server);
      await createHistory(course, history);
      const flight = await createPlayingFlight(server, course, ['Lee Novak'], [0]);

      expect(await getForecastRoundMinutes(flight)).toBe(252);
    },
  );

  it('are queried once for many reads', async () => {
    const course = await createLondonCourse(server);
    const flight = await createPlayingFlight(server, course, ['Lee Novak'], [0]);
    const query = vi.spyOn(server.app.get(HoleHistoryRepository), 'getHoleHistories');

    await Promise.all([getForecastRoundMinutes(flight), getForecastRoundMinutes(flight)]);
    await getForecastRoundMinutes(flight);

    expect(query.mock.calls.filter(([courseIds]) => courseIds.includes(course.id))).toHaveLength(1);
  });
});
