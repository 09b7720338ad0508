import { createFlightLabel, type FlightStart } from '@fairpace/domain';
import { DateTime } from 'luxon';

import type { CourseFlight, DaySnapshot } from '../pace/courseSnapshots.service.ts';
import { getHoleLabel } from '../pace/liveGroups.ts';

type LabelledFlight = Omit<FlightStart, 'startHoleLabel'> & { flightId: string };

function toFlightStart(flight: CourseFlight): FlightStart {
  const { teeTime, shotgunLabel } = flight;
  return { teeTime, shotgunLabel, startHoleLabel: getHoleLabel(flight, flight.startHole) };
}

/** The label that the overview of `snapshot` shows. A flight that it does not list has no tee. */
export function formatFlightLabel(flight: LabelledFlight, snapshot: DaySnapshot): string {
  const listedFlight = snapshot.flights.find(({ id }) => id === flight.flightId);
  return createFlightLabel(
    listedFlight ? toFlightStart(listedFlight) : { ...flight, startHoleLabel: '1' },
    snapshot.flights.map(toFlightStart),
    (time) => DateTime.fromMillis(time, { zone: snapshot.timeZone }).toFormat('H:mm'),
  );
}
