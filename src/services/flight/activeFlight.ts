import {
  applyFlightInput,
  type FlightContext,
  type FlightProgress,
  getCurrentHoleNumber,
  getFlightClockTime,
  getResumeDeadline,
  listFlightHoles,
  listHolesInPlayingOrder,
  type Timestamp,
} from '@fairpace/domain';
import { omit } from 'es-toolkit';

import type { Course, FlagPosition, Flight, Hole, Suspension } from '@/api/generated';
import { toLocalDate } from '@/utils';

import { applyMessageOperations } from './messages';
import type { Operation } from './outbox/operations';
import type { CachedFlight } from './types';

/** What screens show of the open flight. It omits every value that changes with each fix. */
export interface ActiveFlight {
  /** The user's own round. */
  roundId: string;
  flight: Omit<Flight, 'progress' | 'version' | 'serverTime'>;
  course: Course;
  flags: FlagPosition[];
  /** The flight's holes, in playing order, with the pars and stroke indexes of the user's card. */
  holes: Hole[];
  /** The starting hole until the flight starts. */
  currentHole: Hole;
  /** Includes the changes that are still in the outbox. */
  progress: Pick<FlightProgress, 'status' | 'holeLogs' | 'finishedAt'>;
  /** The time at which the pace clock stopped, for a finished or abandoned flight. */
  clockStoppedAt: Timestamp | null;
  /** The id of a golfer's command that put the flight on its current hole. */
  undoableMoveId: string | null;
  /** The suspension in force, until the flight has finished. */
  suspension: (Suspension & { isAcknowledged: boolean }) | null;
}

function listCourseHoles({
  flight,
  course,
}: Pick<CachedFlight, 'flight' | 'course'>): readonly Hole[] {
  const { plan, utcOffsetMinutes } = flight;
  return listFlightHoles(course, plan, toLocalDate(plan.teeTime, utcOffsetMinutes));
}

export function createFlightContext({
  flight,
  course,
}: Pick<CachedFlight, 'flight' | 'course'>): FlightContext {
  const { plan, suspensions, utcOffsetMinutes } = flight;
  return {
    plan,
    suspensions,
    utcOffsetMinutes,
    holes: listCourseHoles({ flight, course }),
    halfwayBreak: course.halfwayBreak,
  };
}

/** True once the flight has ended and can no longer resume. It needs no request. */
export function isFlightExpired(
  cachedFlight: CachedFlight,
  progress: FlightProgress,
  now: Timestamp,
): boolean {
  if (
    now < getResumeDeadline(cachedFlight.flight.plan.teeTime, cachedFlight.flight.utcOffsetMinutes)
  )
    return false;
  const { status } = applyFlightInput(
    progress,
    { type: 'check_timeout', at: now },
    createFlightContext(cachedFlight),
  );
  return status === 'finished' || status === 'abandoned';
}

function findSuspension(
  cachedFlight: CachedFlight,
  operations: Operation[],
): ActiveFlight['suspension'] {
  const suspension = cachedFlight.flight.suspensions.find(({ endedAt }) => endedAt === null);
  if (!suspension) return null;
  const { id } = suspension;
  const messages = applyMessageOperations(
    cachedFlight.flight.id,
    cachedFlight.messages,
    operations,
  );
  const isAcknowledged =
    cachedFlight.acknowledgedSuspensionIds.includes(id) ||
    messages.some(({ broadcastId, ackAt }) => broadcastId === id && ackAt !== null) ||
    operations.some(
      (operation) => operation.type === 'acknowledge_suspension' && operation.suspensionId === id,
    );
  return { ...suspension, isAcknowledged };
}

function findUndoableMoveId(
  flight: Flight,
  currentHole: Hole,
  operations: Operation[],
): string | null {
  const unsent = operations
    .filter((operation) => operation.flightId === flight.id && 'commandId' in operation)
    .at(-1);
  if (unsent)
    return unsent.type === 'set_hole' && unsent.holeNumber === currentHole.number
      ? unsent.commandId
      : null;
  const { lastCommand } = flight;
  return lastCommand?.authorRole === 'player' && lastCommand.holeNumber === currentHole.number
    ? lastCommand.id
    : null;
}

function listOwnHoles(cachedFlight: CachedFlight, userId: string): Hole[] {
  const card = cachedFlight.scorecard.players.find((player) => player.userId === userId);
  return listHolesInPlayingOrder(listCourseHoles(cachedFlight), cachedFlight.flight.plan).map(
    (hole) => {
      const { par, strokeIndex } = card?.holes.find(({ number }) => number === hole.number) ?? hole;
      return { ...hole, par, strokeIndex };
    },
  );
}

/** Null when the user does not play in the flight. */
export function createActiveFlight(
  userId: string,
  cachedFlight: CachedFlight,
  progress: FlightProgress,
  operations: Operation[],
): ActiveFlight | null {
  const { flight, course, flags } = cachedFlight;
  const { status, holeLogs, finishedAt } = progress;
  const lastLog = holeLogs.at(-1);
  const player = flight.players.find((candidate) => candidate.userId === userId);
  const holes = listOwnHoles(cachedFlight, userId);
  const currentHoleNumber = getCurrentHoleNumber(holeLogs, flight.plan.startHole);
  // The starting hole can be closed.
  const currentHole = holes.find(({ number }) => number === currentHoleNumber) ?? holes[0];
  if (!player || !currentHole) return null;

  return {
    roundId: player.roundId,
    flight: omit(flight, ['progress', 'version', 'serverTime']),
    course,
    flags,
    holes,
    currentHole,
    progress: { status, holeLogs, finishedAt },
    clockStoppedAt:
      lastLog && status !== 'playing' ? getFlightClockTime(progress, lastLog.enteredAt) : null,
    undoableMoveId:
      status === 'playing' ? findUndoableMoveId(flight, currentHole, operations) : null,
    suspension: status === 'finished' ? null : findSuspension(cachedFlight, operations),
  };
}
