import { Linking } from 'react-native';

import type { LinkService } from './types';

export const phoneLinks: LinkService = {
  subscribe: (listener) => {
    void Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
