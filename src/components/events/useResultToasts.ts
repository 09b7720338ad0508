import { getErrorMessage } from '@/api/errors';
import { useToast } from '@/components/common';

interface MutationCallbacks {
  onSuccess: () => void;
  onError: (error: unknown) => void;
}

/** Returns a function that builds the `mutate` options for a write outside a dialog. */
export function useResultToasts(): (successMessage: string) => MutationCallbacks {
  const showToast = useToast();
  return (successMessage) => ({
    onSuccess: () => showToast(successMessage),
    onError: (error) => showToast(getErrorMessage(error), { isError: true }),
  });
}
