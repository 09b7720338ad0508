import { randomUUID } from 'node:crypto';

import { type BookingPlayer, GUEST_NAME, MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';
import { compact, isEqual, pick, sortBy } from 'es-toolkit';

import type { PublishedCourse } from '../../courses/courses.schemas.ts';
import { getTimestamp } from '../../courses/localTime.ts';
import { getNameKey } from '../../sheets/cells/parseNames.ts';
import { groupPlayers, type SheetGroup } from '../../sheets/players/groupPlayers.ts';
import {
  type ListedGroup,
  matchGroups,
  type StoredGroup,
} from '../../sheets/planning/matchGroups.ts';
import type { SheetPlayer } from '../../sheets/sheets.schemas.ts';
import type { BookingValues, BookingWrite } from '../bookingEdits.service.ts';
import { getTeeId } from '../describeGroup.ts';
import { hasStarted, type SheetFlight, type SheetScope } from '../sheetLoader.ts';
import { describeChange, describeMissingGroup, getStoredValues } from './describeChanges.ts';
import { findCourse } from './resolveCourses.ts';
import type { BookingChange } from './teeSheetImport.schemas.ts';

export const LISTING_FIELDS = ['reference', 'listedTeeTime', 'listedStartHole'] as const;

export interface ImportTarget extends SheetScope {
  date: string;
  now: Timestamp;
  flights: SheetFlight[];
  delayMinutesByFlightId: Map<string, number>;
  cancelsMissingGroups: boolean;
}

export interface PlannedChange extends BookingChange {
  flightId: string;
  /** Undefined when the booking stays as it is. */
  write?: BookingWrite;
  /** The stored flight whose delays a new group shares. */
  neighbourId?: string;
}

interface FileGroup extends ListedGroup, SheetGroup {
  /** Undefined when the file names no course. */
  course: PublishedCourse | undefined;
}

function listPlayerKeys(names: string[]): string[] {
  return names.filter((name) => name !== GUEST_NAME).map(getNameKey);
}

function getTeeKey(
  course: PublishedCourse,
  startHole: number,
  shotgunLabel: string | null,
): string {
  return `${getTeeId(course, startHole)} ${shotgunLabel?.endsWith('B') ?? false}`;
}

function listFileGroups(sheetPlayers: SheetPlayer[], target: ImportTarget): FileGroup[] {
  return groupPlayers(sheetPlayers).flatMap((group) => {
    const { localTime, startHole, shotgunLabel } = group.start;
    if (!localTime) return [];
    const course = findCourse(target.courses, group.sheetPlayers[0]?.booking.courseName ?? null);
    return {
      ...group,
      course,
      teeTime: getTimestamp(target.date, localTime, target.course.timeZone),
      teeKey: getTeeKey(course ?? target.course, startHole, shotgunLabel),
      playerKeys: listPlayerKeys(group.sheetPlayers.map(({ name }) => name)),
      reference:
        compact(group.sheetPlayers.map(({ booking }) => booking.reference)).sort()[0] ?? null,
    };
  });
}

/** Event flights count, because a booking system lists them too. A golfer's own flight does not. */
function listStoredGroups(target: ImportTarget): (StoredGroup & { flight: SheetFlight })[] {
  return target.flights
    .filter(({ isBooking, eventName }) => isBooking || eventName !== null)
    .map((flight) => {
      const { id, course, state, reference, shotgunLabel, bookedPlayers, cardNames } = flight;
      const { teeTime, startHole } = state.plan;
      const delayMinutes = target.delayMinutesByFlightId.get(id) ?? 0;
      return {
        id,
        flight,
        teeTime,
        reference,
        delayMinutes,
        teeKey: getTeeKey(course, flight.listedStartHole ?? startHole, shotgunLabel),
        playerKeys: listPlayerKeys(
          flight.isBooking ? bookedPlayers.map(({ name }) => name) : cardNames,
        ),
        listedTeeTime: flight.listedTeeTime ?? teeTime - delayMinutes * MS_PER_MINUTE,
        hasStarted: hasStarted(flight),
        canMove: flight.isBooking,
      };
    });
}

/** An empty cell keeps the stored value. */
function mergePlayers(
  sheetPlayers: SheetPlayer[],
  storedPlayers: BookingPlayer[],
): BookingPlayer[] {
  return sheetPlayers.map(({ name, email, handicap }) => {
    const stored =
      name === GUEST_NAME ? undefined : storedPlayers.find((player) => player.name === name);
    return {
      name,
      email: email ?? stored?.email ?? null,
      handicap: handicap ?? stored?.handicap ?? null,
    };
  });
}

/** What the file does not state, or has not changed, stays as staff left it. */
function resolveValues(
  group: FileGroup,
  teeTime: Timestamp,
  flight: SheetFlight | undefined,
  target: ImportTarget,
): BookingValues {
  const stored = flight && getStoredValues(flight);
  const course = group.course ?? stored?.course ?? target.course;
  const bookings = group.sheetPlayers.map(({ booking }) => booking);
  const holeCounts = compact(bookings.map(({ holeCount }) => holeCount));
  const cartUses = bookings.flatMap(({ isRiding }) => isRiding ?? []);
  const isNineHoles = holeCounts.length > 0 ? !holeCounts.includes(18) : stored?.holeCount === 9;
  const start = stored && group.start.startHole === flight.listedStartHole ? stored : group.start;
  return {
    course,
    teeTime,
    startHole: start.startHole,
    shotgunLabel: start.shotgunLabel,
    holeCount: isNineHoles ? 9 : course.holeCount,
    usesCarts: cartUses.length > 0 ? cartUses.includes(true) : (stored?.usesCarts ?? false),
    players: mergePlayers(group.sheetPlayers, stored?.players ?? []),
  };
}

/** One change for each group of the file, and for each imported group that the file lacks. */
export function planChanges(sheetPlayers: SheetPlayer[], target: ImportTarget): PlannedChange[] {
  const fileGroups = listFileGroups(sheetPlayers, target);
  const matches = matchGroups(fileGroups, listStoredGroups(target));
  const listedChanges = matches.map(({ listed, stored, teeTime, neighbourId }): PlannedChange => {
    const flight = stored?.flight;
    const flightId = flight?.id ?? randomUUID();
    const values = resolveValues(listed, teeTime, flight, target);
    const change = describeChange(values, flight, target.flights);
    const listing = {
      reference: listed.reference,
      listedTeeTime: listed.teeTime,
      listedStartHole: listed.start.startHole,
    };
    const isSaved =
      change.type === 'unchanged' && flight && isEqual(listing, pick(flight, LISTING_FIELDS));
    const isWritten = change.type !== 'kept' && !flight?.eventName && !isSaved;
    return {
      ...change,
      flightId,
      neighbourId: flight ? undefined : neighbourId,
      write: isWritten ? { ...listing, flightId, stored: flight, values } : undefined,
    };
  });

  const listedIds = new Set(listedChanges.map(({ flightId }) => flightId));
  // An export made during the day can start at the time of the export.
  const firstTeeTime = Math.min(target.now, ...matches.map(({ teeTime }) => teeTime));
  const missingChanges = target.flights
    .filter(
      ({ id, listedTeeTime, removalReason }) =>
        listedTeeTime !== null && !removalReason && !listedIds.has(id),
    )
    .filter(({ state }) => state.plan.teeTime >= firstTeeTime)
    .map((flight) => ({
      ...describeMissingGroup(flight, target.cancelsMissingGroups),
      flightId: flight.id,
    }));
  return sortBy([...listedChanges, ...missingChanges], [({ after }) => after.teeTime]);
}
