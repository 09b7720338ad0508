import type { LinkingOptions } from '@react-navigation/native';
import { mapValues } from 'es-toolkit';

import { STAFF_ROUTES } from './staff/staffRoutes';
import type { RootStackParamList } from './types';

export const CONSOLE_LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: [],
  config: {
    path: 'console',
    screens: {
      Staff: { screens: mapValues(STAFF_ROUTES, (route) => route.path) },
      Clubhouse: 'clubhouse',
    },
  },
};
