import { Linking } from 'react-native';

import { useToast } from '@/components/common';

/** Returns a function that opens the dialler. */
export function usePhoneCall(): (phoneNumber: string) => void {
  const showToast = useToast();

  return (phoneNumber) => {
    // "(0)" in "+44 (0)1632" is a trunk prefix, which must not be dialled after a country code.
    const digits = phoneNumber.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^+\d]/g, '');
    Linking.openURL(`tel:${digits}`).catch(() =>
      showToast(`The call did not start. The number is ${phoneNumber}.`, { isError: true }),
    );
  };
}
