import type { BrowserService } from './types';

export const browserService: BrowserService = {
  consoleUrl: `${window.location.origin}/console`,

  getFragmentToken: () => new URLSearchParams(window.location.hash.slice(1)).get('token'),

  toggleFullScreen: async () =>
    document.fullscreenElement
      ? document.exitFullscreen()
      : document.documentElement.requestFullscreen(),

  printDocument: async (job) => {
    const { printDocument } = await import('./printing/printDocument');
    printDocument(job);
  },
};
