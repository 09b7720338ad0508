import type { LinkingOptions } from '@react-navigation/native';
import { mapValues } from 'es-toolkit';

import { STAFF_ROUTES } from '@/hooks/navigation/staffRoutes';

import type { RootStackParamList } from './types';

export const CONSOLE_LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: [],
  config: {
    path: 'console',
    screens: {
      Staff: { path: '', screens: mapValues(STAFF_ROUTES, (route) => route.path) },
      DeleteAccount: 'delete-account',
      Privacy: 'privacy',
      MagicLink: 'magic-link',
      VerifyEmail: 'verify-email',
      StopReport: 'stop-report',
      Invitation: 'invitation',
      StartRound: 'join',
      Clubhouse: 'clubhouse',
    },
  },
};
