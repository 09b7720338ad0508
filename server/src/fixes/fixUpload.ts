import {
  FAILOVER_TIMEOUT_MS,
  findMovement,
  type Fix,
  isRedundantFix,
  type Timestamp,
} from '@fairpace/domain';

import type { Session } from '../access/sessions.repository.ts';
import type { PrimaryDevice } from '../database/schema/index.ts';
import { ApiError } from '../errors/apiError.ts';
import type { FlightChange, FlightState, UserFix } from '../flights/state/flightState.ts';
import { createPrimaryDevice, getDeviceRole } from '../flights/state/primaryDevice.ts';
import type { NewCommand, RecordChange } from '../flights/record/flightRecord.service.ts';

// New keys precede a spread in this file. After one, Node.js 20 creates a hidden class per object.

export interface FixUpload {
  session: Session;
  fixes: Fix[];
  hasPosition: boolean;
  receivedAt: Timestamp;
}

/** Authorises the sender, and returns what the upload adds to the flight's record. */
export function listUploadInputs(state: FlightState, upload: FixUpload): (UserFix | NewCommand)[] {
  const { session, hasPosition, receivedAt } = upload;
  const { id: deviceId, userId } = session;
  if (!state.playerIds.includes(userId))
    throw new ApiError('forbidden', `User ${userId} is not a player of flight ${state.id}`);
  if (state.isDraft) return [];

  const fixes = upload.fixes.map((fix): UserFix => ({ type: 'fix', deviceId, userId, ...fix }));
  // The usual upload of a standby device changes nothing, and must not cause a recalculation.
  const isRedundant = fixes.every((fix) => isRedundantFix(state.tracking, state.progress, fix));
  const inputs = isRedundant ? [] : fixes;
  const isPrimary =
    !state.primaryDevice || getDeviceRole(state.primaryDevice, session) === 'primary';
  const losesPosition = isPrimary && !hasPosition && (state.progress.lastFix || inputs.length > 0);
  return losesPosition ? [...inputs, { type: 'clear_position', at: receivedAt }] : inputs;
}

/** The role follows the device whose fixes count. It decides how often a device uploads. */
function selectPrimaryDevice(
  { primaryDevice }: FlightState,
  { tracking, fixes }: RecordChange,
  upload: FixUpload,
): PrimaryDevice {
  const { session, receivedAt } = upload;
  if (!primaryDevice) return createPrimaryDevice(session, receivedAt);
  const isSelected = fixes.length > 0 && tracking.selected?.deviceId === session.id;
  // Only a fix renews the role, so a phone that was left at home or has no GPS signal loses it.
  if (getDeviceRole(primaryDevice, session) === 'primary')
    return isSelected ? { ...primaryDevice, lastUploadAt: receivedAt } : primaryDevice;

  // A device that sends no fixes in standby must be primary before its position can be judged.
  const isUnjudged = upload.hasPosition && !findMovement(tracking, session.id);
  const isFailover = isUnjudged && receivedAt - primaryDevice.lastUploadAt > FAILOVER_TIMEOUT_MS;
  return isSelected || isFailover ? createPrimaryDevice(session, receivedAt) : primaryDevice;
}

/** Adds the devices' roles to the result of the upload's inputs. */
export function completeUpload(
  state: FlightState,
  record: RecordChange,
  upload: FixUpload,
): FlightChange {
  if (state.isDraft) return {};
  const { session, hasPosition } = upload;
  const primaryDevice = selectPrimaryDevice(state, record, upload);
  if (getDeviceRole(primaryDevice, session) === 'standby') return record;

  const isHandover = state.primaryDevice !== null && state.primaryDevice.sessionId !== session.id;
  return {
    primaryDevice: hasPosition ? primaryDevice : null,
    isPositionUnavailable: !hasPosition,
    ...record,
    isBroadcast: record.isBroadcast || isHandover,
  };
}
