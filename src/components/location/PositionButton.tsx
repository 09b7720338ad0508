import type { LatLng } from '@fairpace/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

import { Button, useToast, type ButtonProps } from '@/components/common';
import { useServices } from '@/hooks/common/useServices';
import type { Locator } from '@/services/location/locator';

interface PositionButtonProps extends Partial<Omit<ButtonProps, 'onPress' | 'isBusy'>> {
  /** Not called after the button has unmounted. */
  onPosition: (position: LatLng) => void;
}

const PERMISSION_MESSAGE = 'Allow Fairpace to use your location first.';
const ACCESS_MESSAGES = {
  undetermined: PERMISSION_MESSAGE,
  denied: PERMISSION_MESSAGE,
  approximate: 'Turn on precise location for Fairpace first.',
  services_off: 'Location is off on this phone. Turn it on first.',
};
const WEAK_SIGNAL_MESSAGE = 'The GPS signal is too weak. Stand still in the open and try again.';

/** "Use my position". It renders nothing on a device without a locator. */
export default function PositionButton({
  onPosition,
  ...buttonProps
}: PositionButtonProps): ReactElement | null {
  const { locator, feedback } = useServices();
  const showToast = useToast();
  const showWeakSignal = (): void => showToast(WEAK_SIGNAL_MESSAGE, { isError: true });

  const search = useMutation({
    mutationFn: async ({ requestAccess, openSettings, findPosition }: Locator) => {
      const access = await requestAccess();
      if (access !== 'granted') {
        const action = { label: 'Open settings', onPress: () => openSettings(access) };
        showToast(ACCESS_MESSAGES[access], { isError: true, action });
        return null;
      }
      const position = await findPosition();
      if (!position) showWeakSignal();
      return position;
    },
    onError: showWeakSignal,
  });
  const handleResult = useLatestCallback((position: LatLng | null) => {
    if (!position) return;
    feedback.confirmSelection();
    onPosition(position);
  });

  if (!locator) return null;
  return (
    <Button
      label={search.isPending ? 'Stand still…' : 'Use my position'}
      icon="crosshairs-gps"
      isBusy={search.isPending}
      onPress={() => search.mutate(locator, { onSuccess: handleResult })}
      {...buttonProps}
    />
  );
}
