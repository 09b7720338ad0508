import { isInsidePolygon, type Hole, type LatLng } from '@fairpace/domain';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import { FLAG_ERROR_MESSAGES } from '@/api/errorMessages/flags';
import { useActionRunner } from '@/components/common';
import { describeRejection } from '@/components/sync/syncRows';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useFlagSaver } from '@/hooks/flags/useFlags';
import { useOutboxState } from '@/hooks/outbox/useOutboxClient';
import { useStaffCourse } from '@/hooks/staff/useStaffScope';
import { formatHoleName } from '@/utils';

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
  const { pendingChange, rejectedChange, saveFlag } = useFlagSaver(useStaffCourse().id, date, hole);
  const [isOffGreen, setIsOffGreen] = useState(false);
  const runAction = useActionRunner();
  const isRetrying = useOutboxState((state) => state.isRetrying);
  const isConnected = useIsOnline() && !isRetrying;
  const pendingMessage = isConnected ? 'Saving…' : 'Waiting for a signal. Saved on this device.';
  const saveErrorMessage = rejectedChange && `Not saved. ${describeRejection(rejectedChange)}`;

  const flag = pendingChange ? pendingChange.point : savedFlag;

  function setFlag(point: LatLng | null): void {
    const isValid = point === null || isInsidePolygon(point, hole.greenPolygon);
    setIsOffGreen(!isValid);
    if (!isValid) return;
    const sendRequest = (): Promise<void> => saveFlag(point);
    if (!flag || isEqual(flag, point)) return runAction({ sendRequest });
    // A stray tap on the green would otherwise cost a position that somebody walked to.
    runAction({
      sendRequest,
      successMessage: `The flag of ${formatHoleName(hole.label)} is ${point ? 'moved' : 'cleared'}`,
      successAction: {
        label: 'Undo',
        onPress: () => runAction({ sendRequest: () => saveFlag(flag) }),
      },
    });
  }

  return {
    flag,
    savingMessage: pendingChange && pendingMessage,
    errorMessage: isOffGreen ? FLAG_ERROR_MESSAGES.flag_off_green : saveErrorMessage,
    setFlag,
    retrySave: rejectedChange && !isOffGreen ? () => setFlag(rejectedChange.point) : undefined,
  };
}
