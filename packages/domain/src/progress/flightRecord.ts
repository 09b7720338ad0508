import type { Timestamp } from '../time.ts';
import { applyFlightInput, applyFlightInputs } from './applyFlightInput.ts';
import { createFlightProgress } from './detectorState.ts';
import {
  type DeviceFix,
  type DeviceSelection,
  findMovement,
  INITIAL_DEVICE_SELECTION,
  isRedundantFix,
  selectDevice,
  updateDeviceSelection,
} from './fixes/deviceSelection.ts';
import { isFixDue, isFixReportable } from './fixes/fixFilter.ts';
import type { FlightContext, FlightInput, FlightProgress } from './types.ts';

export type RecordedFix = { type: 'fix' } & DeviceFix;

/** An input that the server stores. */
export type RecordedInput =
  | RecordedFix
  | Exclude<FlightInput, { type: 'fix' | 'check_timeout' }>
  | { type: 'select_device'; at: Timestamp; deviceId: string };

export interface TrackingState extends DeviceSelection {
  /** The latest recorded time among the stored inputs. */
  lastInputAt: Timestamp | null;
}

/** The result of a flight's stored inputs. */
export interface FlightRecord {
  progress: FlightProgress;
  tracking: TrackingState;
}

export const INITIAL_TRACKING_STATE: TrackingState = {
  ...INITIAL_DEVICE_SELECTION,
  lastInputAt: null,
};

export function createFlightRecord(): FlightRecord {
  return { progress: createFlightProgress(), tracking: INITIAL_TRACKING_STATE };
}

interface SortableInput {
  type: string;
  at: Timestamp;
  deviceId?: string;
}

/** By recorded time. At one instant, fixes come first, and commands keep their order. */
function compareInputs(first: SortableInput, second: SortableInput): number {
  if (first.at !== second.at) return first.at - second.at;
  if (first.type !== 'fix' || second.type !== 'fix')
    return Number(second.type === 'fix') - Number(first.type === 'fix');
  const [firstId = '', secondId = ''] = [first.deviceId, second.deviceId];
  return Number(firstId > secondId) - Number(firstId < secondId);
}

/** True when `input` sorts before a stored input, so that the record must be recalculated. */
export function isLateInput({ tracking }: FlightRecord, input: RecordedInput): boolean {
  const lastInputAt = tracking.lastInputAt ?? -Infinity;
  return input.type === 'fix' ? input.at <= lastInputAt : input.at < lastInputAt;
}

function isFixRelevant(
  { progress, tracking }: FlightRecord,
  fix: RecordedFix,
  context: FlightContext,
): boolean {
  return (
    isFixDue(fix.at, findMovement(tracking, fix.deviceId)?.lastFixAt ?? null) &&
    isFixReportable(progress, fix, context)
  );
}

function applyRecordedInput(
  record: FlightRecord,
  input: RecordedInput,
  context: FlightContext,
): FlightRecord {
  const { progress } = record;
  const tracking = {
    ...record.tracking,
    lastInputAt: Math.max(input.at, record.tracking.lastInputAt ?? input.at),
  };
  switch (input.type) {
    case 'fix': {
      if (isRedundantFix(tracking, progress, input)) return { progress, tracking };
      const selection = updateDeviceSelection(tracking, progress, input, context);
      const isSelected = selection.selected?.deviceId === input.deviceId;
      return {
        progress: isSelected ? applyFlightInput(progress, input, context) : progress,
        tracking: { ...tracking, ...selection },
      };
    }
    case 'select_device':
      return {
        progress,
        tracking: { ...tracking, ...selectDevice(tracking, input.deviceId, input.at) },
      };
    case 'clear_position':
      return {
        progress: applyFlightInput(progress, input, context),
        tracking: { ...tracking, selected: null },
      };
    default:
      return { progress: applyFlightInput(progress, input, context), tracking };
  }
}

/**
 * Applies `inputs` in recorded order. `fixes` are those among them that may be stored: the others
 * are outside the reported area, or repeat an interval of their device.
 */
export function applyRecordedInputs(
  { progress, tracking }: FlightRecord,
  inputs: readonly RecordedInput[],
  context: FlightContext,
): { record: FlightRecord; fixes: RecordedFix[] } {
  let record = { progress, tracking };
  const fixes: RecordedFix[] = [];
  for (const input of [...inputs].sort(compareInputs)) {
    if (input.type === 'fix') {
      if (!isFixRelevant(record, input, context)) continue;
      fixes.push(input);
    }
    record = applyRecordedInput(record, input, context);
  }
  return { record, fixes };
}

/** The progress of a flight with one device, from its inputs in any order. */
export function calculateFlightProgress(
  inputs: readonly FlightInput[],
  context: FlightContext,
  baseline: FlightProgress = createFlightProgress(),
): FlightProgress {
  return applyFlightInputs(baseline, [...inputs].sort(compareInputs), context);
}
