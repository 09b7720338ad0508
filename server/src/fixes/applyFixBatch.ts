import {
  applyFlightInput,
  type Fix,
  type FlightContext,
  isFixReportable,
  MS_PER_SECOND,
  type Timestamp,
} from '@fairpace/domain';

import type { Session } from '../access/sessions.repository.ts';
import type { PrimaryDevice } from '../database/schema/index.ts';
import { ApiError } from '../errors/apiError.ts';
import type { FlightChange, FlightState, UserFix } from '../flights/flightState.ts';
import { createPrimaryDevice, getDeviceRole } from '../flights/primaryDevice.ts';

const FAILOVER_TIMEOUT_MS = 60 * MS_PER_SECOND;

export interface FixUpload {
  session: Session;
  /** Sorted by time. */
  fixes: Fix[];
  hasPosition: boolean;
  receivedAt: Timestamp;
}

function selectPrimaryDevice(
  current: PrimaryDevice | null,
  { session, hasPosition, receivedAt }: FixUpload,
): PrimaryDevice {
  if (!current) return createPrimaryDevice(session, receivedAt);
  const isFailover =
    hasPosition &&
    getDeviceRole(current, session) === 'standby' &&
    receivedAt - current.lastUploadAt > FAILOVER_TIMEOUT_MS;
  return isFailover ? createPrimaryDevice(session, receivedAt) : current;
}

/** Authorises the sender, filters the fixes and runs detection on them. */
export function applyFixBatch(
  state: FlightState,
  context: FlightContext,
  upload: FixUpload,
): FlightChange {
  const { userId } = upload.session;
  if (!state.playerIds.includes(userId))
    throw new ApiError('forbidden', `User ${userId} is not a player of flight ${state.id}`);
  if (state.isDraft) return {};

  const device = selectPrimaryDevice(state.primaryDevice, upload);
  const isPrimary = getDeviceRole(device, upload.session) === 'primary';
  let { progress } = state;
  const fixes: UserFix[] = [];
  for (const fix of upload.fixes) {
    // A device that lost its role while it was offline still delivers what it recorded before.
    const isFromPrimary = isPrimary || fix.at < device.assignedAt;
    if (!isFromPrimary || !isFixReportable(progress, fix, context)) continue;
    fixes.push({ userId, ...fix });
    progress = applyFlightInput(progress, { type: 'fix', ...fix }, context);
  }

  const lastFixUserId = progress.lastFix === state.progress.lastFix ? state.lastFixUserId : userId;
  const change = { progress, fixes, lastFixUserId };
  if (!isPrimary) return change;
  if (!upload.hasPosition) {
    return {
      ...change,
      progress: applyFlightInput(progress, { type: 'clear_position' }, context),
      primaryDevice: null,
      isPositionUnavailable: true,
    };
  }
  // Only a fix renews the role, so a phone that was left at home or has no GPS signal loses it.
  const lastUploadAt = fixes.length > 0 ? upload.receivedAt : device.lastUploadAt;
  return { primaryDevice: { ...device, lastUploadAt }, isPositionUnavailable: false, ...change };
}
