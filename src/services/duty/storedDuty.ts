import {
  type DutyTimes,
  type Hole,
  isAccuracyAcceptable,
  isNearCourse,
  type Timestamp,
} from '@fairpace/domain';
import { pick, uniqBy } from 'es-toolkit';

import { type DutyReport, getCourse, type StaffAlert } from '@/api/generated';

import type { DevicePosition } from '../location/types';
import type { Alert } from '../notifications/types';

/** The course on which a duty starts, with every course that shares holes with it. */
export interface DutyScope {
  clubId: string;
  courseId: string;
  linkedCourseIds: string[];
}

/** A duty as it is stored on the phone. It holds no position. */
export interface StoredDuty extends DutyTimes, Omit<DutyScope, 'linkedCourseIds'> {
  /** Lets the phone itself withhold a position that is off the course. */
  holes: Pick<Hole, 'tee' | 'centreLine'>[];
  alerts: StaffAlert[];
  alertedIds: string[];
}

const SAFETY_KINDS: StaffAlert['kind'][] = ['help', 'suspension'];

export async function downloadDuty(
  { clubId, courseId, linkedCourseIds }: DutyScope,
  startedAt: Timestamp,
): Promise<StoredDuty> {
  const responses = await Promise.all(
    linkedCourseIds.map((id) => getCourse({ path: { courseId: id } })),
  );
  const holes = uniqBy(
    responses.flatMap(({ data }) => data.holes),
    ({ id }) => id,
  ).map((hole) => pick(hole, ['tee', 'centreLine']));
  return { clubId, courseId, startedAt, offCourseSince: null, holes, alerts: [], alertedIds: [] };
}

export function createDutyReport(
  { holes }: StoredDuty,
  position: DevicePosition | null,
): DutyReport {
  if (!position || !isAccuracyAcceptable(position.accuracyMeters))
    return { position: null, isOffCourse: false };
  return isNearCourse(position, holes)
    ? { position: pick(position, ['lat', 'lng']), isOffCourse: false }
    : { position: null, isOffCourse: true };
}

export function toAlert({ id, kind, title, body }: StaffAlert): Alert {
  return {
    // A marshal who also plays gets a golfer's alert with the same suspension or message id.
    id: `duty:${id}`,
    channel: SAFETY_KINDS.includes(kind) ? 'safety' : 'duty',
    title,
    body,
    canAcknowledge: false,
    // A call for help stops applying when someone takes it.
    isRepeated: kind === 'help',
  };
}
