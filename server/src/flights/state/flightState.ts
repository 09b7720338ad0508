import type { FlightPlan, FlightRecord, RecordedFix } from '@fairpace/domain';
import { isEqual } from 'es-toolkit';

import type { PrimaryDevice, RemovalReason } from '../../database/schema/index.ts';
import type { CourseSuspension } from '../../pace/pace.schemas.ts';

interface MutableFlightState extends FlightRecord {
  isBaselinePending: boolean;
  primaryDevice: PrimaryDevice | null;
  lastFixUserId: string | null;
  isPositionUnavailable: boolean;
}

/** Everything that one read returns in order to authorise and apply an input. */
export interface FlightState extends MutableFlightState {
  id: string;
  clubId: string;
  courseId: string;
  courseRevision: number;
  eventId: string | null;
  isDraft: boolean;
  playDate: string;
  removalReason: RemovalReason | null;
  plan: FlightPlan & { holeCount: 9 | 18 };
  playerIds: string[];
  suspensions: CourseSuspension[];
  version: number;
  changeVersion: number;
}

export interface UserFix extends RecordedFix {
  userId: string;
}

export interface FlightChange extends Partial<MutableFlightState> {
  fixes?: UserFix[];
  /** True when a device cannot repeat the change by applying its own fixes. */
  isBroadcast?: boolean;
}

export interface FlightWrite {
  before: FlightState;
  /** The same object as `before` when there is nothing to write. */
  after: FlightState;
  fixes: UserFix[];
}

export function createFlightWrite(
  before: FlightState,
  { fixes = [], isBroadcast = false, ...changes }: FlightChange,
): FlightWrite {
  const changed = { ...before, ...changes };
  if (fixes.length === 0 && !isBroadcast && isEqual(before, changed))
    return { before, after: before, fixes };

  const isPositionOnly =
    !isBroadcast &&
    before.progress.placement === changed.progress.placement &&
    before.progress.status === changed.progress.status &&
    before.isPositionUnavailable === changed.isPositionUnavailable &&
    isEqual(before.progress.holeLogs, changed.progress.holeLogs);
  const version = before.version + 1;
  const changeVersion = isPositionOnly ? before.changeVersion : version;
  return { before, after: { ...changed, version, changeVersion }, fixes };
}
