import { lazy } from 'react';

import type { BrowserService } from './types';

export const browserService: BrowserService = {
  consoleUrl: `${window.location.origin}/console`,

  getFragmentToken: () => new URLSearchParams(window.location.hash.slice(1)).get('token'),

  resetUrl: () => window.history.replaceState(window.history.state, '', browserService.consoleUrl),

  openPhoneApp: (path) => window.location.assign(`fairpace://console${path}`),

  toggleFullScreen: async () =>
    document.fullscreenElement
      ? document.exitFullscreen()
      : document.documentElement.requestFullscreen(),

  printDocument: async (job) => {
    const { printDocument } = await import('./printing/printDocument');
    printDocument(job);
  },

  preventUnload: () => {
    const handleUnload = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', handleUnload);
    return () => window.removeEventListener('beforeunload', handleUnload);
  },

  ShapeEditor: lazy(() => import('../map/editor/TerraDrawEditor')),
};
