import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import type { Flight } from '@/api/generated';
import { useToast } from '@/components/common';
import { useJoinUrl } from '@/hooks/flights/useJoinUrl';

interface FlightInvitation {
  shareCode: (flight: Pick<Flight, 'code' | 'courseName'>) => Promise<void>;
  copyCode: (code: string) => Promise<void>;
}

export function useFlightInvitation(): FlightInvitation {
  const showToast = useToast();
  const getJoinUrl = useJoinUrl();
  return {
    shareCode: async ({ code, courseName }) => {
      const message = `Join my flight at ${courseName} in Fairpace with the code ${code}: ${getJoinUrl(code)}`;
      await Share.share({ message }).catch(() =>
        showToast(`Sharing did not work. The code is ${code}.`, { isError: true }),
      );
    },
    copyCode: async (code) => {
      if (await setStringAsync(code)) showToast('Code copied');
    },
  };
}
