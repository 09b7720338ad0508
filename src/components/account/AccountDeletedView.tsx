import type { ReactElement } from 'react';

import { Button, Notice } from '@/components/common';
import { AuthLayout } from '@/components/layout';
import { setAccountPrompt } from '@/hooks/account/useAccountPrompt';
import { useCloseScreen } from '@/hooks/navigation/useCloseScreen';

export default function AccountDeletedView(): ReactElement {
  const closeScreen = useCloseScreen();

  function dismissView(): void {
    setAccountPrompt(null);
    closeScreen();
  }

  return (
    <AuthLayout title="Your data is deleted">
      <Notice tone="ok">
        Your account and position history are gone, also from this device. You are welcome back any
        time.
      </Notice>
      <Button size="large" label="Done" onPress={dismissView} />
    </AuthLayout>
  );
}
