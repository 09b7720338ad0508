import { noop } from 'es-toolkit';

import type { LinkService } from '@/services/links/types';

/** The page's address, such as /console/join?code=K7M2QD, is the link that launches the app. */
export const previewLinks: LinkService = {
  subscribe: (listener) => {
    listener(window.location.href);
    // A reload is a cold start without a link. `parent` is the page around the app's iframe, if any.
    for (const frame of [window, window.parent]) frame.history.replaceState(null, '', '/');
    return noop;
  },
};
