import { getErrorMessage } from '@/api/errors';
import { useToast } from '@/components/common';

/** Returns a rejection handler for an action that has no form to show its error in. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return (error) => showToast(getErrorMessage(error), { isError: true });
}
