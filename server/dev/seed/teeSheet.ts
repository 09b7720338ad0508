import { GUEST_NAME, MS_PER_HOUR, type Timestamp } from '@fairpace/domain';
import type { INestApplicationContext } from '@nestjs/common';
import { range } from 'es-toolkit';
import { DateTime } from 'luxon';

import type { PublishedCourse } from '#server/courses/courses.schemas';
import { getLocalDate } from '#server/courses/localTime';
import { BookingEditsService } from '#server/teeSheet/bookingEdits.service';
import type { BookingsRequest } from '#server/teeSheet/teeSheet.schemas';
import { TeeSheetService } from '#server/teeSheet/teeSheet.service';

import { drawPlayer } from '../simulation/players.ts';
import { createRandomSource, drawItem, drawUuid } from '../simulation/random.ts';
import { listPlannedFlights } from '../simulator/teeSheet.ts';

const SHEET_DURATION_MS = 6 * MS_PER_HOUR;
/** Each value is equally likely. */
const PLAYER_COUNTS = [2, 3, 3, 4, 4, 4, 4, 4];
const GUEST_SHARE = 0.2;
const CART_SHARE = 0.3;

/** The same booking, with the same id, for every call with one course and `teeTime`. */
export function drawBooking(
  course: PublishedCourse,
  teeTime: Timestamp,
): BookingsRequest['bookings'][number] {
  const random = createRandomSource('booking', course.id, teeTime);
  return {
    id: drawUuid(random),
    courseId: course.id,
    localTime: DateTime.fromMillis(teeTime, { zone: course.timeZone }).toFormat('HH:mm'),
    startHole: 1,
    holeCount: course.holeCount,
    usesCarts: random() < CART_SHARE,
    players: range(drawItem(PLAYER_COUNTS, random)).map((index) =>
      index > 1 && random() < GUEST_SHARE
        ? { name: GUEST_NAME, email: null, handicap: null }
        : { ...drawPlayer(random), email: null },
    ),
  };
}

/** Books the simulator's coming tee times that no event has taken. */
export async function seedTeeSheet(
  app: INestApplicationContext,
  course: PublishedCourse,
): Promise<void> {
  const now = Date.now();
  const { groups } = await app.get(TeeSheetService).getTeeSheet(course.id, undefined);
  const lastTakenTime = Math.max(now, ...groups.map(({ teeTime }) => teeTime));
  for (const { teeTime } of listPlannedFlights(course.holes, now, now + SHEET_DURATION_MS)) {
    if (teeTime <= lastTakenTime) continue;
    await app.get(BookingEditsService).saveBookings(course.id, {
      date: getLocalDate(teeTime, course.timeZone),
      bookings: [drawBooking(course, teeTime)],
    });
  }
}
