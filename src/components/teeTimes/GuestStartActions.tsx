import type { ReactElement } from 'react';

import TextLink from '@/components/account/TextLink';
import { Button, useConfirm } from '@/components/common';
import { FormError } from '@/components/forms';
import { useGuestStart } from '@/hooks/guests/useGuestStart';

import type { OfferForm } from './useOfferForm';

interface GuestStartActionsProps {
  form: OfferForm;
  onSignIn: () => void;
}

export default function GuestStartActions({
  form: { request, teeTime },
  onSignIn,
}: GuestStartActionsProps): ReactElement {
  const confirm = useConfirm();
  const guestStart = useGuestStart(() =>
    confirm({
      title: 'End the round on this phone?',
      message: 'A guest round is still open here. Starting a new one leaves it for good.',
      confirmLabel: 'End it and start',
      isDestructive: true,
    }),
  );

  return (
    <>
      <FormError error={guestStart.error} />
      <Button
        size="large"
        label="Start my round"
        isDisabled={!request}
        isBusy={guestStart.isPending}
        onPress={() =>
          request && teeTime && guestStart.mutate({ request, teeTime: teeTime.teeTime })
        }
      />
      <TextLink prefix="No account needed." label="Sign in" onPress={onSignIn} />
    </>
  );
}
