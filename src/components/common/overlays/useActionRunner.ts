import { getErrorMessage, isConnectionError } from '@/api/errors';
import { type ConfirmOptions, type ToastOptions, useFeedback } from '@/hooks/common/useFeedback';

interface ActionOptions {
  confirmation?: ConfirmOptions;
  sendRequest: () => Promise<unknown>;
  /** Omitted when the screen itself shows the result. */
  successMessage?: string;
  successAction?: ToastOptions['action'];
}

/**
 * Returns a function that runs an action without a form, and reports its result in a toast. Unlike
 * the callbacks of `mutate`, the toast also appears when the result unmounts the caller.
 */
export function useActionRunner(): (options: ActionOptions) => void {
  const { confirm, showToast, dismissPersistentToast } = useFeedback();

  async function runAction({
    confirmation,
    sendRequest,
    successMessage,
    successAction,
  }: ActionOptions): Promise<void> {
    if (confirmation && !(await confirm(confirmation))) return;
    dismissPersistentToast();
    try {
      await sendRequest();
      if (successMessage) showToast(successMessage, { action: successAction });
    } catch (error) {
      // A request times out long after the press, when the phone can be back in a pocket.
      showToast(getErrorMessage(error), { isError: true, isPersistent: isConnectionError(error) });
    }
  }

  return (options) => void runAction(options);
}
