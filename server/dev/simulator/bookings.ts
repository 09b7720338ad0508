import { GUEST_NAME, type Timestamp } from '@fairpace/domain';
import { groupBy, range } from 'es-toolkit';
import { DateTime } from 'luxon';

import type { PublishedCourse } from '#server/courses/courses.schemas';
import { getLocalDate } from '#server/courses/localTime';
import type { BookingsRequest, TeeSheet } from '#server/teeSheet/teeSheet.schemas';

import type { ApiClient } from '../apiClient.ts';
import { drawPlayer } from '../simulation/players.ts';
import { createRandomSource, drawItem, drawUuid } from '../simulation/random.ts';
import { createSimulatedLogin } from './accounts.ts';

/** Each value is equally likely. */
const PLAYER_COUNTS = [2, 3, 3, 4, 4, 4, 4, 4];
const GUEST_SHARE = 0.2;
const CART_SHARE = 0.3;

export type SheetGroup = TeeSheet['groups'][number];

interface BookedPlan {
  teeTime: Timestamp;
  accountIndex: number;
}

/** The same booking, with the same id, for every call with one course and tee time. */
export function drawBooking(
  course: PublishedCourse,
  { teeTime, accountIndex }: BookedPlan,
): BookingsRequest['bookings'][number] {
  const random = createRandomSource('booking', course.id, teeTime);
  const { displayName: name, handicap } = createSimulatedLogin(course.name, accountIndex);
  return {
    id: drawUuid(random),
    courseId: course.id,
    localTime: DateTime.fromMillis(teeTime, { zone: course.timeZone }).toFormat('HH:mm'),
    startHole: 1,
    holeCount: course.holeCount,
    usesCarts: random() < CART_SHARE,
    players: [
      { name, handicap, email: null },
      ...range(1, drawItem(PLAYER_COUNTS, random)).map((index) =>
        index > 1 && random() < GUEST_SHARE
          ? { name: GUEST_NAME, email: null, handicap: null }
          : { ...drawPlayer(random), email: null },
      ),
    ],
  };
}

/** Books each of `plans` that the sheet lacks. Returns the sheet's groups by planned tee time. */
export async function bookPlans(
  staffApi: ApiClient,
  course: PublishedCourse,
  plans: readonly BookedPlan[],
): Promise<Map<Timestamp, SheetGroup | undefined>> {
  const path = `/courses/${course.id}/tee-sheet`;
  const groupsByTeeTime = new Map<Timestamp, SheetGroup | undefined>();
  const plansByDate = groupBy(plans, ({ teeTime }) => getLocalDate(teeTime, course.timeZone));

  for (const [date, datePlans] of Object.entries(plansByDate)) {
    const getSheet = (): Promise<TeeSheet> => staffApi.sendRequest('GET', `${path}?date=${date}`);
    const findGroup = ({ groups }: TeeSheet, plan: BookedPlan): SheetGroup | undefined =>
      groups.find(({ id }) => id === drawBooking(course, plan).id);

    let sheet = await getSheet();
    const bookings = datePlans
      .filter((plan) => !findGroup(sheet, plan))
      .map((plan) => drawBooking(course, plan));
    if (bookings.length > 0) {
      await staffApi.sendRequest('PUT', `${path}/bookings`, { date, bookings });
      sheet = await getSheet();
    }
    for (const plan of datePlans) groupsByTeeTime.set(plan.teeTime, findGroup(sheet, plan));
  }
  return groupsByTeeTime;
}
