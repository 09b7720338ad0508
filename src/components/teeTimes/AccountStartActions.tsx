import type { ReactElement } from 'react';

import { Button } from '@/components/common';
import { FormError } from '@/components/forms';
import LocationExplanationDialog from '@/components/location/LocationExplanationDialog';
import { useRoundStart } from '@/components/startRound/useRoundStart';

import type { OfferForm } from './useOfferForm';

interface AccountStartActionsProps {
  form: OfferForm;
}

export default function AccountStartActions({
  form: { request },
}: AccountStartActionsProps): ReactElement {
  const { submission, answerExplanation } = useRoundStart({ hasUnsavedInput: false });

  return (
    <>
      <FormError error={submission.error} />
      <Button
        size="large"
        label="Start my round"
        isDisabled={!request}
        isBusy={submission.isPending}
        onPress={() =>
          request && submission.mutate(() => Promise.resolve({ type: 'booking', body: request }))
        }
      />
      {answerExplanation && <LocationExplanationDialog onAnswer={answerExplanation} />}
    </>
  );
}
