import { randomUUID } from 'node:crypto';

import { MS_PER_MINUTE } from '@fairpace/domain';
import type { INestApplicationContext } from '@nestjs/common';

import { FlightCreationService } from '#server/flights/creation/flightCreation.service';

import { createAlderParkCourses } from '../demoCourses/index.ts';
import { seedClub, seedCourse } from './clubs.ts';
import { seedHistory } from './history.ts';
import { DEMO_LOGINS } from './logins.ts';

const DAYS_PER_COURSE = 2;

/** Both combinations have groups on the Red nine, as holes 1 to 9 of one and 10 to 18 of the other. */
const GROUPS = [
  { isBlueFirst: false, minutesAgo: 20, currentHole: 2, playerNames: ['Ivy Marsh', 'Leo Brandt'] },
  {
    isBlueFirst: false,
    minutesAgo: 30,
    currentHole: 3,
    playerNames: ['Owen Tate', 'Ada Rossi', 'Max Funk'],
  },
  {
    isBlueFirst: true,
    minutesAgo: 175,
    currentHole: 13,
    playerNames: ['Eva Stone', 'Raj Mehta', 'Tom Bell', 'Zoe Park'],
  },
  { isBlueFirst: true, minutesAgo: 60, currentHole: 5, playerNames: ['Finn Doyle', 'Mia Roth'] },
];

/** A 27-hole club with three combinations, and past and current flights on two of them. */
export async function seedAlderPark(app: INestApplicationContext): Promise<void> {
  const [redWhite, whiteBlue, blueRed] = createAlderParkCourses();
  const club = await seedClub(app, {
    name: 'Alder Park Golf Club',
    course: blueRed,
    logins: DEMO_LOGINS.alderPark,
  });
  const redFirstCourse = await seedCourse(app, club.course.clubId, redWhite);
  await seedCourse(app, club.course.clubId, whiteBlue);

  await seedHistory(app, club, DAYS_PER_COURSE);
  await seedHistory(app, { ...club, course: redFirstCourse }, DAYS_PER_COURSE, DAYS_PER_COURSE);
  for (const { isBlueFirst, minutesAgo, ...group } of GROUPS) {
    const course = isBlueFirst ? club.course : redFirstCourse;
    const teeTime = Date.now() - minutesAgo * MS_PER_MINUTE;
    await app
      .get(FlightCreationService)
      .createUntrackedFlight(course.id, club.marshalId, { ...group, id: randomUUID(), teeTime });
  }
}
