import { getErrorMessage } from '@/api/errors';
import { useConfirm, useToast } from '@/components/common';
import type { ConfirmOptions } from '@/components/common/overlays/feedbackContext';

interface StaffAction {
  confirmation?: ConfirmOptions;
  sendRequest: () => Promise<unknown>;
  /** Omitted when the screen itself shows the result. */
  successMessage?: string;
}

/** Returns a function that runs an action without a form, and reports its result in a toast. */
export function useStaffAction(): (action: StaffAction) => void {
  const confirm = useConfirm();
  const showToast = useToast();

  async function runAction({
    confirmation,
    sendRequest,
    successMessage,
  }: StaffAction): Promise<void> {
    if (confirmation && !(await confirm(confirmation))) return;
    try {
      await sendRequest();
      if (successMessage) showToast(successMessage);
    } catch (error) {
      showToast(getErrorMessage(error), { isError: true });
    }
  }

  return (action) => void runAction(action);
}
