import { isInsidePolygon, type Hole, type LatLng } from '@fairpace/domain';
import { useState } from 'react';

import { FLAG_ERROR_MESSAGES } from '@/api/errorMessages/flags';
import { getErrorMessage } from '@/api/errors';
import { useSetFlag } from '@/hooks/useFlags';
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
  const save = useSetFlag(useStaffCourse().id, date, hole.number);
  const [isOffGreen, setIsOffGreen] = useState(false);
  const pendingMessage = useIsOnline() ? 'Saving…' : 'Waiting for a signal. Keep the app open.';
  const saveErrorMessage = save.isError ? `Not saved. ${getErrorMessage(save.error)}` : undefined;

  function setFlag(point: LatLng | null): void {
    const isValid = point === null || isInsidePolygon(point, hole.greenPolygon);
    setIsOffGreen(!isValid);
    if (isValid) save.mutate(point);
  }

  return {
    flag: save.isPending ? save.variables : savedFlag,
    savingMessage: save.isPending ? pendingMessage : undefined,
    errorMessage: isOffGreen ? FLAG_ERROR_MESSAGES.flag_off_green : saveErrorMessage,
    setFlag,
    retrySave: save.isError && !isOffGreen ? () => setFlag(save.variables) : undefined,
  };
}
