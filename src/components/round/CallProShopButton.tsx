import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Button, useToast } from '@/components/common';
import { useAppTheme } from '@/theme';

interface CallProShopButtonProps {
  phoneNumber: string;
}

/** For the screen header. */
export default function CallProShopButton({ phoneNumber }: CallProShopButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const showToast = useToast();

  function startCall(): void {
    // "(0)" in "+44 (0)1632" is a trunk prefix, which must not be dialled after a country code.
    const digits = phoneNumber.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^+\d]/g, '');
    Linking.openURL(`tel:${digits}`).catch(() =>
      showToast(`The call did not start. The number is ${phoneNumber}.`, { isError: true }),
    );
  }

  return (
    <Button
      label="Pro shop"
      accessibilityLabel="Call the pro shop"
      icon="phone"
      variant="onBrand"
      onPress={startCall}
      style={{ backgroundColor: colors.brandRaised }}
    />
  );
}
