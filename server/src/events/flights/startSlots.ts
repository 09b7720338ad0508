import {
  getFirstHoleNumber,
  HOLES_PER_NINE,
  type StartSlot,
  type Timestamp,
} from '@fairpace/domain';
import { DateTime } from 'luxon';

import { getTimestamp, getUtcOffsetMinutes } from '../../courses/localTime.ts';
import type { EventContext } from '../eventEditor.ts';

/** `localTime` (HH:mm) on the event's date, in the course's time zone. */
export function getEventTime({ event, course }: EventContext, localTime: string): Timestamp {
  return getTimestamp(event.date, localTime, course.timeZone);
}

/** The offset at noon. On a day when the clocks change, an early flight has another. */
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

/** In an event over one nine, a shotgun flight starts on a hole of that nine, and others on its first. */
export function fitSlotToEvent({ event }: EventContext, slot: StartSlot): StartSlot {
  if (event.holeSelection === 'all') return slot;
  const firstHoleNumber = getFirstHoleNumber(event);
  if (slot.shotgunLabel === null) return { ...slot, startHole: firstHoleNumber };
  const startHole = firstHoleNumber + ((slot.startHole - 1) % HOLES_PER_NINE);
  return { ...slot, startHole, shotgunLabel: slot.shotgunLabel.replace(/^\d+/, String(startHole)) };
}
