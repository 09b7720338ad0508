import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/common';
import { useServices } from '@/hooks/common/useServices';

interface OpenAppButtonProps {
  /** A console path with its query and fragment: "/join?code=K7M2QD". */
  path: string;
  variant?: ButtonProps['variant'];
}

/** Passes a link from the browser to the phone app, unredeemed. The app itself renders nothing. */
export default function OpenAppButton({ path, variant }: OpenAppButtonProps): ReactElement | null {
  const { browser } = useServices();
  if (!browser) return null;

  return (
    <Button
      size="large"
      variant={variant}
      icon="cellphone"
      label="Open in the Fairpace app"
      onPress={() => browser.openPhoneApp(path)}
    />
  );
}
