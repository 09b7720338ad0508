import type { INestApplicationContext } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { chunk, range } from 'es-toolkit';
import { DateTime } from 'luxon';

import { Database } from '#server/database/database';
import { getSingleRow } from '#server/database/rows';
import { users } from '#server/database/schema/index';

import { insertFlights, insertInterventions } from '../history/insertFlights.ts';
import { insertGolferRounds, insertGuests } from '../history/insertPlayers.ts';
import { simulatePastDay } from '../history/simulatePastDay.ts';
import { createRandomSource, drawItem } from '../simulation/random.ts';
import type { SeededClub } from './clubs.ts';

const DEFAULT_DAY_COUNT = 30;
/** Bounds the memory that a long history needs. */
const DAYS_PER_BATCH = 30;
const GOLFER_ROUND_INTERVAL_DAYS = 4;

/** Playing time that the par times do not allow for, by hole number. */
const EXTRA_MINUTES_BY_HOLE: Partial<Record<number, number>> = { 3: 0, 5: 2.2, 8: 1.6, 14: 3.8 };
/** The other holes play a little faster, so that many rounds end within par time. */
const DEFAULT_EXTRA_MINUTES = -0.6;

/** Stores the `dayCount` days before `endDaysAgo`, with about 40 flights each, and the golfer's rounds. */
export async function seedHistory(
  app: INestApplicationContext,
  { course, marshalId, golferId }: Pick<SeededClub, 'course' | 'marshalId' | 'golferId'>,
  dayCount = DEFAULT_DAY_COUNT,
  endDaysAgo = 0,
): Promise<void> {
  const { client } = app.get(Database);
  const golfer = getSingleRow(await client.select().from(users).where(eq(users.id, golferId)));
  const holes = course.holes.map((hole) => ({
    ...hole,
    extraMinutes: EXTRA_MINUTES_BY_HOLE[hole.number] ?? DEFAULT_EXTRA_MINUTES,
  }));
  const today = DateTime.now().setZone(course.timeZone).startOf('day');
  const random = createRandomSource('golfer flights');

  for (const dayOffsets of chunk(range(-dayCount - endDaysAgo, -endDaysAgo), DAYS_PER_BATCH)) {
    const days = dayOffsets.map((offset) =>
      simulatePastDay({ ...course, holes, seed: offset, day: today.plus({ days: offset }) }),
    );
    const flights = days.flat();
    const golferFlights = days
      .filter((_, dayIndex) => dayIndex % GOLFER_ROUND_INTERVAL_DAYS === 0)
      .map((dayFlights) =>
        drawItem(
          dayFlights.filter(({ holeLogs }) => holeLogs.length > 0),
          random,
        ),
      );

    await insertFlights(client, course, flights);
    await insertInterventions(client, course, marshalId, flights);
    await insertGuests(client, course, flights);
    await insertGolferRounds(client, course, golfer, golferFlights);
  }
}
