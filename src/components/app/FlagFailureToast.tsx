import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getErrorMessage } from '@/api/errors';
import { subscribeToFlagFailures } from '@/api/flagMutation';
import { useToast } from '@/components/common';

/** A queued flag can fail on any screen, and for a date that Daily flags no longer shows. */
export default function FlagFailureToast(): null {
  const queryClient = useQueryClient();
  const showToast = useToast();

  useEffect(
    () =>
      subscribeToFlagFailures(queryClient, ({ holeNumber }, error) =>
        showToast(`The flag of hole ${holeNumber} could not be saved. ${getErrorMessage(error)}`, {
          isError: true,
        }),
      ),
    [queryClient, showToast],
  );
  return null;
}
