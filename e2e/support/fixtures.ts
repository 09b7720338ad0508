import { test as base, expect } from '@playwright/test';

import { watchBrowserConsole } from './browserConsole';
import { URLS } from './environment';
import { spreadPressTimes } from './pressTimes';

export { expect };

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

function createStorageState(url, apiUrl, session) {
  const values = {
    'preview-api-url': apiUrl,
    ...(session && { 'session-token': session.token, 'session-user': session.user }),
  };
  const localStorage = Object.entries(values).map(([name, state]) => ({
    name,
    value: JSON.stringify({ version: 1, state }),
  }));
  return { cookies: [], origins: [{ origin: new URL(url).origin, localStorage }] };
}

export const test = base.extend({
  /** The server that `openPhone` connects to. */
  apiUrl: [URLS.api, { option: true }],

  /** Opens `url` on a device of its own. An uncaught error or a console warning fails the test. */
  openDevice: async ({ browser, apiUrl }, provide) => {
    const contexts = [];
    const consoleProblems = [];
    await provide(async (url, session, contextOptions) => {
      const context = await browser.newContext({
        storageState: createStorageState(url, apiUrl, session),
        ...contextOptions,
      });
      contexts.push(context);
      await context.addInitScript(spreadPressTimes);
      const page = await context.newPage();
      watchBrowserConsole(page, (problem) => consoleProblems.push(problem));
      await page.goto(url);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems, 'browser console').toEqual([]);
  },

  /** `openPhone(session)` opens the phone app's preview, signed in if a session is given. */
  openPhone: async ({ openDevice }, provide) => {
    await provide((session, path = '/') =>
      openDevice(URLS.preview + path, session, { viewport: PHONE_VIEWPORT }),
    );
  },

  /** `openConsole(session, '/overview')` opens a page of the staff console. */
  openConsole: async ({ openDevice }, provide) => {
    await provide((session, path = '', viewport = DESKTOP_VIEWPORT) =>
      openDevice(URLS.console + path, session, { viewport }),
    );
  },
});
