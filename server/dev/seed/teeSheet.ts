import { MS_PER_HOUR } from '@fairpace/domain';
import type { INestApplicationContext } from '@nestjs/common';

import type { PublishedCourse } from '#server/courses/courses.schemas';
import { getLocalDate } from '#server/courses/localTime';
import { BookingEditsService } from '#server/teeSheet/bookingEdits.service';
import { TeeSheetService } from '#server/teeSheet/teeSheet.service';

import { drawBooking } from '../simulator/bookings.ts';
import { listPlannedFlights } from '../simulator/teeSheet.ts';

const SHEET_DURATION_MS = 6 * MS_PER_HOUR;

/** Books the simulator's coming tee times that no event has taken. */
export async function seedTeeSheet(
  app: INestApplicationContext,
  course: PublishedCourse,
): Promise<void> {
  const now = Date.now();
  const { groups } = await app.get(TeeSheetService).getTeeSheet(course.id, { scope: 'day' });
  const lastTakenTime = Math.max(now, ...groups.map(({ teeTime }) => teeTime));
  for (const plan of listPlannedFlights(course.holes, now, now + SHEET_DURATION_MS)) {
    if (plan.teeTime <= lastTakenTime) continue;
    await app.get(BookingEditsService).saveBookings(course.id, {
      date: getLocalDate(plan.teeTime, course.timeZone),
      bookings: [drawBooking(course, plan)],
    });
  }
}
