import { isInsidePolygon, type Hole, type LatLng } from '@fairpace/domain';
import { useState } from 'react';

import { FLAG_ERROR_MESSAGES } from '@/api/errorMessages/flags';
import { getErrorMessage } from '@/api/errors';
import { useFlagSaver } from '@/hooks/useFlags';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStaffCourse } from '@/hooks/useStaffScope';

interface FlagEditor {
  /** The position that is being saved, or else the saved one. */
  flag: LatLng | null;
  /** Defined while `flag` is not saved yet. */
  savingMessage: string | undefined;
  errorMessage: string | undefined;
  /** A null `point` clears the flag. */
  setFlag: (point: LatLng | null) => void;
  /** Defined after a failed save. */
  retrySave: (() => void) | undefined;
}

export function useFlagEditor(hole: Hole, date: string, savedFlag: LatLng | null): FlagEditor {
  const { lastChange, saveFlag } = useFlagSaver(useStaffCourse().id, date, hole.number);
  const [isOffGreen, setIsOffGreen] = useState(false);
  const isConnected = useIsOnline() && !lastChange?.failureCount;
  const pendingMessage = isConnected ? 'Saving…' : 'Waiting for a signal. Saved on this device.';
  const isPending = lastChange?.status === 'pending';
  const hasFailed = lastChange?.status === 'error';
  const lastPoint = lastChange?.variables?.point ?? null;
  const saveErrorMessage = hasFailed
    ? `Not saved. ${getErrorMessage(lastChange.error)}`
    : undefined;

  function setFlag(point: LatLng | null): void {
    const isValid = point === null || isInsidePolygon(point, hole.greenPolygon);
    setIsOffGreen(!isValid);
    if (isValid) saveFlag(point);
  }

  return {
    flag: isPending ? lastPoint : savedFlag,
    savingMessage: isPending ? pendingMessage : undefined,
    errorMessage: isOffGreen ? FLAG_ERROR_MESSAGES.flag_off_green : saveErrorMessage,
    setFlag,
    retrySave: hasFailed && !isOffGreen ? () => setFlag(lastPoint) : undefined,
  };
}
