import { getErrorMessage } from '@/api/errors';

import { useToast } from './feedbackContext';

/** Reports the result of an action that has no form to show its error in. */
export function useResultToast(): (request: Promise<unknown>, successMessage: string) => void {
  const showToast = useToast();
  return (request, successMessage) => {
    request.then(
      () => showToast(successMessage),
      (error) => showToast(getErrorMessage(error), { isError: true }),
    );
  };
}
