import { calculateDistanceMeters, type LatLng } from '../../geometry/index.ts';
import { MS_PER_MINUTE, MS_PER_SECOND, type Timestamp } from '../../time.ts';
import { calculateLineDistanceMeters, OFF_HOLE_METERS } from '../holeAreas.ts';
import { getCurrentIndex, listPlannedHoles } from '../plannedHoles.ts';
import type { Fix, FlightContext, FlightProgress } from '../types.ts';

// One device tracks a flight at a time. The choice depends on recorded fixes only, so it does not
// depend on which device had a connection.

export const FAILOVER_TIMEOUT_MS = 60 * MS_PER_SECOND;
/** Devices within this distance of each other are with the same group. */
const GROUP_RADIUS_METERS = 100;
/** More than the GPS noise of a phone that lies indoors. */
const MOVEMENT_METERS = 60;
const RECENT_MOVEMENT_MS = 5 * MS_PER_MINUTE;
/** How long a tracking device must lie still before a device on the flight's holes replaces it. */
const STATIONARY_TIMEOUT_MS = 4 * MS_PER_MINUTE;
/** The same for a device on any later hole. No flight waits this long while a player walks on. */
const LONG_STATIONARY_TIMEOUT_MS = 12 * MS_PER_MINUTE;

export interface DeviceFix extends Fix {
  deviceId: string;
}

interface DeviceMovement {
  deviceId: string;
  lastFixAt: Timestamp;
  /** The device has stayed within `MOVEMENT_METERS` of this point since `anchoredAt`. */
  anchor: LatLng;
  anchoredAt: Timestamp;
  hasMoved: boolean;
}

export interface DeviceSelection {
  /** The device whose fixes count, and the period of its fixes without a gap. */
  selected: { deviceId: string; from: Timestamp; to: Timestamp } | null;
  /** One per device. As keys of an object, the ids would cost V8 a new hidden class per fix. */
  movements: DeviceMovement[];
}

export const INITIAL_DEVICE_SELECTION: DeviceSelection = { selected: null, movements: [] };

export function findMovement(
  { movements }: DeviceSelection,
  deviceId: string,
): DeviceMovement | undefined {
  return movements.find((movement) => movement.deviceId === deviceId);
}

export function isWithGroup({ lastFix }: Pick<FlightProgress, 'lastFix'>, fix: Fix): boolean {
  return lastFix !== null && calculateDistanceMeters(lastFix, fix) <= GROUP_RADIUS_METERS;
}

/** True for a fix of another device that is with the selected one while that one reports. */
export function isRedundantFix(
  { selected }: DeviceSelection,
  progress: FlightProgress,
  fix: DeviceFix,
): boolean {
  return (
    selected !== null &&
    selected.deviceId !== fix.deviceId &&
    fix.at >= selected.from &&
    Math.abs(fix.at - selected.to) <= FAILOVER_TIMEOUT_MS &&
    isWithGroup(progress, fix)
  );
}

function updateMovement(previous: DeviceMovement | undefined, fix: DeviceFix): DeviceMovement {
  const { deviceId, lat, lng, at } = fix;
  return previous && calculateDistanceMeters(previous.anchor, fix) < MOVEMENT_METERS
    ? { ...previous, lastFixAt: at }
    : {
        deviceId,
        lastFixAt: at,
        anchor: { lat, lng },
        anchoredAt: at,
        hasMoved: previous !== undefined,
      };
}

function isOnComingHole(
  progress: FlightProgress,
  fix: Fix,
  holeCount: number,
  context: FlightContext,
): boolean {
  const currentIndex = Math.max(0, getCurrentIndex(progress));
  return listPlannedHoles(context)
    .slice(currentIndex, currentIndex + holeCount)
    .some((hole) => calculateLineDistanceMeters(fix, hole) <= OFF_HOLE_METERS);
}

function canTakeOver(
  selection: DeviceSelection,
  progress: FlightProgress,
  fix: DeviceFix,
  context: FlightContext,
): boolean {
  const { selected } = selection;
  if (!selected) return true;
  const movement = findMovement(selection, fix.deviceId);
  const isMoving =
    movement !== undefined &&
    movement.hasMoved &&
    fix.at - movement.anchoredAt <= RECENT_MOVEMENT_MS;
  if (fix.at - selected.to > FAILOVER_TIMEOUT_MS)
    return isMoving || progress.lastFix === null || isWithGroup(progress, fix);

  const anchoredAt = findMovement(selection, selected.deviceId)?.anchoredAt ?? selected.from;
  const stationaryMs = fix.at - anchoredAt;
  if (!isMoving || stationaryMs < STATIONARY_TIMEOUT_MS) return false;
  const holeCount = stationaryMs < LONG_STATIONARY_TIMEOUT_MS ? 2 : context.plan.holeCount;
  return isOnComingHole(progress, fix, holeCount, context);
}

export function selectDevice(
  selection: DeviceSelection,
  deviceId: string,
  at: Timestamp,
): DeviceSelection {
  const { selected } = selection;
  const isContinuous = selected?.deviceId === deviceId && at - selected.to <= FAILOVER_TIMEOUT_MS;
  return { ...selection, selected: { deviceId, from: isContinuous ? selected.from : at, to: at } };
}

/** Afterwards, `fix` counts if its device is the selected one. */
export function updateDeviceSelection(
  selection: DeviceSelection,
  progress: FlightProgress,
  fix: DeviceFix,
  context: FlightContext,
): DeviceSelection {
  const { deviceId } = fix;
  const movement = updateMovement(findMovement(selection, deviceId), fix);
  const otherMovements = selection.movements.filter((other) => other.deviceId !== deviceId);
  const result = { ...selection, movements: [...otherMovements, movement] };
  return result.selected?.deviceId === deviceId || canTakeOver(result, progress, fix, context)
    ? selectDevice(result, deviceId, fix.at)
    : result;
}
