import type { ReactElement } from 'react';

import TextLink from '@/components/account/TextLink';
import { Button, Text, useConfirm } from '@/components/common';
import { FormError } from '@/components/forms';
import { useGuestStart } from '@/hooks/guests/useGuestStart';
import { useLocationAccess } from '@/hooks/location/useLocation';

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
  const { access } = useLocationAccess();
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
      {/* The app stores require this before the system's location prompt. */}
      {access === 'undetermined' && (
        <Text variant="bodySmall" color="onSurfaceVariant" align="center">
          Next we ask for your location. Club staff see it, also with the screen off, until the
          round ends.
        </Text>
      )}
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
