import { randomUUID } from 'node:crypto';

import { type FlightCommand, MS_PER_DAY, MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';
import type { INestApplicationContext } from '@nestjs/common';
import { range, uniqBy } from 'es-toolkit';
import { DateTime } from 'luxon';

import type { PublishedCourse } from '#server/courses/courses.schemas';
import { getLocalDate } from '#server/courses/localTime';
import type { EventSettings } from '#server/events/events.schemas';
import { EventsService } from '#server/events/events.service';
import { AssignmentsService } from '#server/events/flights/assignments.service';
import { StartSheetService } from '#server/events/flights/startSheet.service';
import { FlightProgressService } from '#server/flights/record/flightProgress.service';

import { drawPlayer } from '../simulation/players.ts';
import { createRandomSource } from '../simulation/random.ts';
import { listPlannedFlights } from '../simulator/teeSheet.ts';
import type { SeededClub } from './clubs.ts';
import { DEMO_LOGINS } from './logins.ts';
import { type ScoredFlight, seedScoredEvent } from './scoredEvent.ts';
import { seedEventSponsors } from './sponsors.ts';

const FLIGHT_SIZE = 4;
const TEE_SHEET_DURATION_MS = 200 * MS_PER_MINUTE;
const LIVE_EVENT_AGE_MS = 170 * MS_PER_MINUTE;
const TEAM_NAMES = [
  'The Mulligans',
  'Rough Riders',
  'Bogey Men',
  'Putt Pirates',
  'Par Three Animals',
  'Lake Finders',
];
const CLOSED_EVENT_START_HOUR = 8;
/** Between two of the simulator's tee times, so that it does not play the demo golfer's flight. */
const GOLFER_TEE_TIME_OFFSET_MS = 15 * MS_PER_MINUTE;

/** Players with distinct names. The demo golfer is the last. */
function drawPlayers(playerCount: number, seed: number): ScoredFlight['players'] {
  const random = createRandomSource('participants', seed);
  const { displayName: name, email, handicap } = DEMO_LOGINS.heronLakes.golfer;
  const candidates = range(2 * playerCount).map(() => ({ ...drawPlayer(random), email: null }));
  return [...uniqBy(candidates, (player) => player.name), { name, email, handicap }]
    .slice(-playerCount)
    .map((player) => ({ ...player, id: randomUUID() }));
}

/** Flights at the simulator's tee times, with scores for the holes that they have played by now. */
function planFlights(course: PublishedCourse, firstTeeTime: Timestamp): ScoredFlight[] {
  const flights = listPlannedFlights(
    course.holes,
    firstTeeTime,
    firstTeeTime + TEE_SHEET_DURATION_MS,
  ).filter(({ teeTime }) => teeTime >= firstTeeTime);
  const players = drawPlayers(flights.length * FLIGHT_SIZE, firstTeeTime);
  return flights.map(({ teeTime, playedHoles }) => ({
    teeTime,
    players: players.splice(0, FLIGHT_SIZE),
    scoredHoles: playedHoles.filter(({ leftAt }) => leftAt <= Date.now()),
  }));
}

function listRoundInputs({ teeTime, scoredHoles }: ScoredFlight): FlightCommand[] {
  return [
    { type: 'tee_off', at: teeTime },
    ...scoredHoles.map(({ hole, leftAt: at }): FlightCommand =>
      hole.number < scoredHoles.length
        ? { type: 'set_hole', holeNumber: hole.number + 1, at }
        : { type: 'finish', at },
    ),
  ];
}

function planPastFlights(course: PublishedCourse, dayCount: number): ScoredFlight[] {
  const day = DateTime.fromMillis(Date.now() - dayCount * MS_PER_DAY, { zone: course.timeZone });
  return planFlights(course, day.set({ hour: CLOSED_EVENT_START_HOUR }).toMillis());
}

function planScramble(course: PublishedCourse): ScoredFlight[] {
  return planPastFlights(course, 13)
    .slice(0, TEAM_NAMES.length)
    .map((flight, index) => ({
      ...flight,
      players: flight.players.map((player) => ({ ...player, team: TEAM_NAMES[index] })),
    }));
}

async function seedClosedEvent(
  app: INestApplicationContext,
  { course, organiserId, golferId }: SeededClub,
  values: Pick<EventSettings, 'name' | 'format'>,
  plans: ScoredFlight[],
): Promise<void> {
  const date = getLocalDate(plans[0]?.teeTime ?? Date.now(), course.timeZone);
  const eventId = await seedScoredEvent(app, { course, organiserId }, { ...values, date }, plans);

  const { flights } = await app.get(StartSheetService).getStartSheet(eventId);
  for (const { id, teeTime, participants } of flights) {
    const inputs = plans.filter((plan) => plan.teeTime === teeTime).flatMap(listRoundInputs);
    await app.get(FlightProgressService).applyInputs(id, inputs);
    const golfer = participants.find(({ email }) => email !== null);
    if (golfer) await app.get(AssignmentsService).attachAccount(golfer.id, id, golferId);
  }
  await app.get(EventsService).setStatus(eventId, { status: 'closed' });
}

async function seedLiveEvent(app: INestApplicationContext, club: SeededClub): Promise<void> {
  const now = Date.now();
  const plans = planFlights(club.course, now - LIVE_EVENT_AGE_MS);
  const golferPlan = plans.at(-1);
  if (golferPlan) golferPlan.teeTime += GOLFER_TEE_TIME_OFFSET_MS;
  const eventId = await seedScoredEvent(
    app,
    club,
    {
      name: 'Midsummer Cup',
      format: 'stableford',
      date: getLocalDate(now, club.course.timeZone),
      divisionRule: 'handicap',
      divisionHandicapLimits: [12.4, 20.4],
      contests: club.course.holes
        .filter(({ par }) => par === 3)
        .slice(0, 1)
        .map(({ number }) => ({ holeNumber: number, type: 'nearest_pin' })),
    },
    plans,
  );
  await seedEventSponsors(app, eventId);
}

/** A closed scramble and medal, and a live Stableford with divisions whose flights the simulator plays. */
export async function seedEvents(app: INestApplicationContext, club: SeededClub): Promise<void> {
  await seedClosedEvent(
    app,
    club,
    { name: 'Charity Scramble', format: 'scramble' },
    planScramble(club.course),
  );
  await seedClosedEvent(
    app,
    club,
    { name: "Captain's Medal", format: 'stroke' },
    planPastFlights(club.course, 6),
  );
  await seedLiveEvent(app, club);
}
