import {
  type FlightContext,
  listHolesInPlayingOrder,
  MAX_TEE_TIME_OFFSET_HOURS,
  MS_PER_HOUR,
  type Timestamp,
} from '@fairpace/domain';

import type { PublishedCourse } from '../../courses/courses.schemas.ts';
import { getTimestamp } from '../../courses/localTime.ts';
import { createFieldError } from '../../errors/fieldError.ts';
import type { PlanRequest } from '../schemas/flights.schemas.ts';
import type { FlightState } from '../state/flightState.ts';

export type PlanValues = Pick<
  FlightState['plan'],
  'teeTime' | 'startHole' | 'holeCount' | 'teeSetId'
> &
  Pick<PlanRequest, 'groupSize' | 'usesCarts'>;

export function validateTeeSetId(course: PublishedCourse, teeSetId?: string | null): void {
  if (teeSetId && !course.teeSets.some((teeSet) => teeSet.id === teeSetId))
    throw createFieldError('teeSetId', teeSetId, 'Expected a tee set of the course');
}

export function validateHoleNumber({ holes, plan }: FlightContext, holeNumber: number): void {
  if (!listHolesInPlayingOrder(holes, plan).some((hole) => hole.number === holeNumber))
    throw createFieldError('holeNumber', holeNumber, 'Expected a hole that the flight plays');
}

export function resolveTeeTime(
  { timeZone }: PublishedCourse,
  { teeTime, localTeeTime }: Pick<PlanRequest, 'teeTime' | 'localTeeTime'>,
): Timestamp | undefined {
  return localTeeTime ? getTimestamp(localTeeTime.date, localTeeTime.time, timeZone) : teeTime;
}

/** Applies the defaults, and checks the request against the course. */
export function resolvePlan(course: PublishedCourse, request: PlanRequest): PlanValues {
  const now = Date.now();
  const teeTime = resolveTeeTime(course, request) ?? now;
  const { startHole = 1, holeCount = course.holeCount, teeSetId = null } = request;
  const holeLimit = `Expected at most ${course.holeCount}`;
  if (startHole > course.holeCount) throw createFieldError('startHole', startHole, holeLimit);
  if (holeCount > course.holeCount) throw createFieldError('holeCount', holeCount, holeLimit);
  if (Math.abs(teeTime - now) > MAX_TEE_TIME_OFFSET_HOURS * MS_PER_HOUR) {
    const reason = `Expected a time within ${MAX_TEE_TIME_OFFSET_HOURS} hours of now`;
    throw createFieldError('teeTime', teeTime, reason);
  }
  validateTeeSetId(course, teeSetId);
  const { groupSize, usesCarts } = request;
  return { teeTime, startHole, holeCount, teeSetId, groupSize, usesCarts };
}
