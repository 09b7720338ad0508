import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from './types';

/** Reports carry the user's id and no other personal data. Without a `dsn`, Sentry stays off. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  // `beforeSend` does not see native crashes, so personal data must not be collected at all.
  if (dsn)
    Sentry.init({
      dsn,
      maxBreadcrumbs: 0,
      sendDefaultPii: false,
      enableAutoPerformanceTracing: false,
    });

  return {
    setUserId: (id) => Sentry.setUser(id ? { id } : null),
    reportError: (error) => Sentry.captureException(error),
  };
}
