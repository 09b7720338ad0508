import { MS_PER_DAY, MS_PER_MINUTE } from '@fairpace/domain';
import { meanBy, range, uniqBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { STANDARD_HOLES } from '../simulation/standardHoles.ts';
import { listPlannedFlights } from './teeSheet.ts';

const MIDNIGHT = Date.UTC(2027, 0, 9);

function listFlightsThroughDay() {
  return range(MIDNIGHT, MIDNIGHT + MS_PER_DAY, 35 * MS_PER_MINUTE).map((now) =>
    listPlannedFlights(STANDARD_HOLES, now, now),
  );
}

describe('listPlannedFlights', () => {
  it('has at least 14 flights on the course at any hour', () => {
    const flightCounts = listFlightsThroughDay().map((flights) => flights.length);

    expect(Math.min(...flightCounts)).toBeGreaterThanOrEqual(14);
  });

  it('leaves about a third of the groups untracked', () => {
    const flights = listFlightsThroughDay().flat();

    expect(meanBy(flights, (flight) => Number(!flight.hasPosition))).toBeCloseTo(1 / 3, 1);
  });

  it('never uses one account for two flights at once', () => {
    for (const flights of listFlightsThroughDay())
      expect(uniqBy(flights, (flight) => flight.accountIndex)).toHaveLength(flights.length);
  });
});
