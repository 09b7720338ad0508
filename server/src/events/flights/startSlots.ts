import type { StartSlot, Timestamp } from '@fairpace/domain';
import { DateTime } from 'luxon';

import { getUtcOffsetMinutes } from '../../courses/localTime.ts';
import type { EventContext } from '../eventEditor.ts';

/** `localTime` (HH:mm) on the event's date, in the course's time zone. */
export function getEventTime({ event, course }: EventContext, localTime: string): Timestamp {
  return DateTime.fromISO(`${event.date}T${localTime}`, { zone: course.timeZone }).toMillis();
}

/** Clocks change at night, so the offset at noon holds for every tee time. */
export function getEventUtcOffsetMinutes(context: EventContext): number {
  return getUtcOffsetMinutes(getEventTime(context, '12:00'), context.course.timeZone);
}

/** The same time of day as `teeTime`, on the event's date. */
export function moveToEventDate(context: EventContext, teeTime: Timestamp): Timestamp {
  return getEventTime(
    context,
    DateTime.fromMillis(teeTime, { zone: context.course.timeZone }).toFormat('HH:mm'),
  );
}

export function getSlotKey({ teeTime, startHole, shotgunLabel }: StartSlot): string {
  return `${teeTime} ${shotgunLabel ?? startHole}`;
}
