import { type ToastOptions, useToast } from '../common/useFeedback';
import type { StaffWriteResult } from './useStaffWrite';

/** Returns a function that confirms a write, and says when it is only queued. */
export function useWriteToast(): (
  message: string,
  result: StaffWriteResult,
  action?: ToastOptions['action'],
) => void {
  const showToast = useToast();
  return (message, { isQueued }, action) => {
    if (isQueued)
      showToast(`${message}. Saved on this device until there is a signal.`, {
        icon: 'cloud-off-outline',
        action,
      });
    else showToast(message, { action });
  };
}
