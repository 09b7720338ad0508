import * as Sentry from '@sentry/react-native';

import { createSentryCrashReporter } from './sentryCrashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), setUser: jest.fn() }));

const DSN = 'https://key@sentry.example.com/1';

it('stays off without a DSN', () => {
  createSentryCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('collects no breadcrumbs, personal data or traces', () => {
  createSentryCrashReporter(DSN);

  expect(Sentry.init).toHaveBeenCalledWith({
    dsn: DSN,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    enableAutoPerformanceTracing: false,
  });
});

it('identifies the user by id only', () => {
  createSentryCrashReporter(DSN).setUserId('user-1');

  expect(Sentry.setUser).toHaveBeenCalledWith({ id: 'user-1' });
});
