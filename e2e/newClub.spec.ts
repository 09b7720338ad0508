import { registerOnPhone } from './support/account';
import { runClubCommand } from './support/clubs';
import { fillFields, pressButton } from './support/controls';
import { chooseCourseFile, createOsmFile, publishCourse } from './support/courseSetup';
import { PORTS, SERVER_ENVIRONMENT } from './support/environment';
import { test as base, expect } from './support/fixtures';
import { startServer } from './support/server';

const test = base.extend({
  apiUrl: `http://127.0.0.1:${PORTS.unseededApi}`,

  /** Starts the production build on an empty database, and provides that server's environment. */
  emptyServerEnvironment: async ({ apiUrl }, provide) => {
    const environment = {
      ...SERVER_ENVIRONMENT,
      PORT: new URL(apiUrl).port,
      PUBLIC_URL: apiUrl,
      CONSOLE_URL: `${apiUrl}/console`,
    };
    const { databaseUrl, stopServer } = await startServer(environment, { isSeeded: false });
    await provide({ ...environment, DATABASE_URL: databaseUrl });
    await stopServer();
  },
});

test('the club commands on an empty database lead to a course that a golfer starts', async ({
  emptyServerEnvironment,
  openDevice,
  openPhone,
}) => {
  await runClubCommand('club:create', 'Curlew Heath', emptyServerEnvironment);
  const invitationUrl = await runClubCommand('club:invite', 'Curlew Heath', emptyServerEnvironment);

  const page = await openDevice(invitationUrl);
  await fillFields(page, { Name: 'Robin Ashby' });
  await pressButton(page, 'Accept invitation');
  await pressButton(page, 'Set up the course');
  await pressButton(page, 'Import a file');
  await chooseCourseFile(page, createOsmFile());
  await pressButton(page, 'Use this course');
  await publishCourse(page);

  const phone = await openPhone();
  await registerOnPhone(phone);
  await pressButton(phone, 'Start round');
  await pressButton(phone, /Curlew Heath/);
  await pressButton(phone, 'Start round');
  await pressButton(phone, 'Continue');

  await expect(phone.getByRole('button', { name: /^Flight code/ })).toBeVisible();
});
