import {
  bookingFields,
  drawFields,
  GUEST_NAME,
  MAX_BOOKINGS_PER_REQUEST,
  MAX_PLAYERS_PER_FLIGHT,
  MS_PER_MINUTE,
  nameField,
} from '@fairpace/domain';
import { pick, range } from 'es-toolkit';
import * as z from 'zod';

import type { GroupBooking, TeeSheet, TeeSheetGroup } from '@/api/generated';
import { toLocalTime, toTimestamp } from '@/utils';

const planSchema = z.object({
  courseId: z.string(),
  startHole: z.int(),
  holeCount: bookingFields.holeCount,
  usesCarts: z.boolean(),
  playerCount: z.int(),
  localTime: bookingFields.localTime,
});
export type PlanValues = z.infer<typeof planSchema>;

export const groupSchema = planSchema.extend({
  names: z.array(
    z
      .string()
      .transform((name) => name.trim() || GUEST_NAME)
      .pipe(nameField),
  ),
});

export const fillSchema = planSchema
  .extend({ lastLocalTime: bookingFields.localTime, intervalMinutes: drawFields.intervalMinutes })
  .refine(({ localTime, lastLocalTime }) => lastLocalTime >= localTime, {
    path: ['lastLocalTime'],
    error: 'Enter a time after the first one',
  })
  .refine((values) => listRangeTimes(values).length <= MAX_BOOKINGS_PER_REQUEST, {
    path: ['intervalMinutes'],
    error: `At most ${MAX_BOOKINGS_PER_REQUEST} groups. Use a longer interval`,
  });

interface TimeRange {
  localTime: string;
  lastLocalTime: string;
  intervalMinutes: number;
}

function listRangeTimes({ localTime, lastLocalTime, intervalMinutes }: TimeRange): string[] {
  const [first = NaN, last = NaN] = [localTime, lastLocalTime].map((time) =>
    toTimestamp('1970-01-01', time, 0),
  );
  if (!(last >= first && intervalMinutes >= 1)) return [];
  return range(first, last + 1, Math.round(intervalMinutes) * MS_PER_MINUTE).map((time) =>
    toLocalTime(time, 0),
  );
}

/** The times of the range at which no group starts from the chosen tee. */
export function listFreeRangeTimes(sheet: TeeSheet, values: z.infer<typeof fillSchema>): string[] {
  const teeId = sheet.courses.find(({ id }) => id === values.courseId)?.holes[values.startHole - 1]
    ?.id;
  const bookedTimes = sheet.groups
    .filter((group) => group.teeId === teeId && group.absence === null)
    .map(({ teeTime, utcOffsetMinutes }) => toLocalTime(teeTime, utcOffsetMinutes));
  return listRangeTimes(values).filter((time) => !bookedTimes.includes(time));
}

export function toGroupBooking(group: TeeSheetGroup): GroupBooking {
  return {
    ...pick(group, ['id', 'courseId', 'startHole', 'holeCount', 'usesCarts', 'players']),
    localTime: toLocalTime(group.teeTime, group.utcOffsetMinutes),
  };
}

/** One per possible player. A guest's field is empty. */
export function listNameFields(players: GroupBooking['players']): string[] {
  return range(MAX_PLAYERS_PER_FLIGHT).map((index) => {
    const name = players[index]?.name ?? GUEST_NAME;
    return name === GUEST_NAME ? '' : name;
  });
}

/** An address and a handicap stay with their name, and never pass to another golfer. */
export function listPlayers(
  playerCount: number,
  names: string[] = [],
  previousPlayers: GroupBooking['players'] = [],
): GroupBooking['players'] {
  return range(playerCount).map((index) => {
    const name = names[index] ?? GUEST_NAME;
    const candidates =
      name === GUEST_NAME ? previousPlayers.slice(index, index + 1) : previousPlayers;
    return (
      candidates.find((player) => player.name === name) ?? { name, email: null, handicap: null }
    );
  });
}
