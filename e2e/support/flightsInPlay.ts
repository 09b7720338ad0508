import { randomUUID } from 'node:crypto';

import { calculateLineLengthMeters, findPointAlongLine, MS_PER_MINUTE } from '@fairpace/domain';
import { range } from 'es-toolkit';

import { callApi, createFlight, registerGolfer } from './api';
import { queryDatabase } from './database';

const HEADWAY_MINUTES = 7;
/** Short of the green, so that only the next tee changes the hole. */
const MAX_HOLE_PROGRESS = 0.8;
const GIVEN_NAMES = ['Jordan', 'Pat', 'Lee', 'Ari', 'Maeve', 'Kenji', 'Rosa'];
const FAMILY_NAMES = ['Vale', 'Reyes', 'Novak', 'Stone', 'Lindqvist'];

function createPlayerName(index) {
  return `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`;
}

/** When the flight enters and leaves each hole, in minutes from now. */
function scheduleHoles(holes, { startedMinutesAgo, lostMinutes = {} }, scheduleAhead) {
  let exitMinute = -startedMinutesAgo;
  // Flights that start closer together than the headway keep their spacing.
  const headwayMinutes = Math.min(HEADWAY_MINUTES, exitMinute - scheduleAhead?.[0].entryMinute);
  return holes.map((hole, index) => {
    const entryMinute = exitMinute;
    exitMinute += hole.parTimeMin + (lostMinutes[hole.number] ?? 0);
    if (scheduleAhead)
      exitMinute = Math.max(exitMinute, scheduleAhead[index].exitMinute + headwayMinutes);
    return { hole, entryMinute, exitMinute };
  });
}

function listFixes(schedule, now) {
  return schedule.flatMap(({ hole, entryMinute, exitMinute }) => {
    const line = [hole.tee, ...hole.centreLine.slice(1)];
    const metersPerMinute =
      (MAX_HOLE_PROGRESS * calculateLineLengthMeters(line)) / (exitMinute - entryMinute);
    return range(entryMinute, Math.min(exitMinute, 1)).map((minute) => ({
      ...findPointAlongLine(line, (minute - entryMinute) * metersPerMinute),
      at: now + minute * MS_PER_MINUTE,
      accuracyMeters: 5,
    }));
  });
}

/** Between booked flights, and ahead of the first, no unlisted group can play. */
function markAsBooked(flightId) {
  return queryDatabase('insert into bookings (flight_id) values ($1)', [flightId]);
}

/**
 * Uploads back-dated fixes for each `{ startedMinutesAgo, lostMinutes: { [holeNumber]: minutes },
 * guestCount, isBooked }` of `plans`, front to back. A flight waits for the one ahead, and one with a negative
 * `startedMinutesAgo` has not started. Resolves to a `{ golfer, flight }` for each plan.
 */
export function createFlightsInPlay(course, plans) {
  const now = Date.now();
  const schedules = [];
  for (const plan of plans) schedules.push(scheduleHoles(course.holes, plan, schedules.at(-1)));

  return Promise.all(
    plans.map(async ({ startedMinutesAgo, guestCount = 0, isBooked = false }, index) => {
      const [name, ...guestNames] = range(4 * index, 4 * index + guestCount + 1).map(
        createPlayerName,
      );
      const golfer = await registerGolfer(name);
      const flight = await createFlight(golfer, course, {
        teeTime: now - startedMinutesAgo * MS_PER_MINUTE,
      });
      if (isBooked) await markAsBooked(flight.id);
      for (const guestName of guestNames)
        await callApi(golfer, 'POST', `/flights/${flight.id}/guests`, {
          roundId: randomUUID(),
          name: guestName,
        });
      await callApi(golfer, 'POST', '/fixes', {
        flightId: flight.id,
        fixes: listFixes(schedules[index], now),
      });
      return { golfer, flight };
    }),
  );
}

/** A flight that is 9 minutes behind on hole 9, and the two flights that it holds up. */
export const QUEUE_PLANS = [
  { startedMinutesAgo: 125, lostMinutes: { 5: 4.5, 6: 4.5 }, guestCount: 3, isBooked: true },
  { startedMinutesAgo: 115, guestCount: 2 },
  { startedMinutesAgo: 106, guestCount: 3 },
];

export function sendReply({ golfer, flight }, body) {
  return callApi(golfer, 'POST', `/flights/${flight.id}/replies`, { id: randomUUID(), body });
}

export async function getLatestMessage({ golfer, flight }) {
  return (await callApi(golfer, 'GET', `/flights/${flight.id}/messages`)).at(-1);
}

export async function acknowledgeLatestMessage({ golfer, flight }) {
  const { id } = await getLatestMessage({ golfer, flight });
  await callApi(golfer, 'POST', `/flights/${flight.id}/messages/${id}/acknowledgement`, {});
}
