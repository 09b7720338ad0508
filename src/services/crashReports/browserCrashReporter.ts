import { noop } from 'es-toolkit';

import type { CrashReporter } from './types';

/** The console connects to no third party, so its errors go to the browser's own log. */
export const browserCrashReporter: CrashReporter = {
  setUserId: noop,
  reportError: (error) => window.reportError(error),
};
