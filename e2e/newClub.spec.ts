import { createEmail, DEMO_PASSWORD } from './support/api';
import { createClub } from './support/clubs';
import { fillFields, pressButton } from './support/controls';
import { chooseCourseFile, createOsmFile, publishCourse } from './support/courseSetup';
import { PORTS, SERVER_ENVIRONMENT, TARGETS_DEVELOPMENT } from './support/environment';
import { expect, test } from './support/fixtures';
import { startServer } from './support/server';

const API_URL = `http://127.0.0.1:${PORTS.unseededApi}`;
const ENVIRONMENT = {
  ...SERVER_ENVIRONMENT,
  PORT: String(PORTS.unseededApi),
  PUBLIC_URL: API_URL,
  CONSOLE_URL: `${API_URL}/console`,
};

test.skip(TARGETS_DEVELOPMENT, 'The development console cannot use a second server');
test.use({ apiUrl: API_URL });

let server;
test.beforeAll(async () => {
  server = await startServer(ENVIRONMENT, { isSeeded: false });
});
test.afterAll(() => server?.stopServer());

test('club:create on an empty database leads to a course that a golfer starts', async ({
  openDevice,
  openPhone,
}) => {
  const invitationUrl = await createClub('Curlew Heath', {
    ...ENVIRONMENT,
    DATABASE_URL: server.databaseUrl,
  });

  const page = await openDevice(invitationUrl);
  await fillFields(page, { Name: 'Robin Ashby' });
  await pressButton(page, 'Accept invitation');
  await pressButton(page, 'Set up the course');
  await pressButton(page, 'Import a file');
  await chooseCourseFile(page, createOsmFile());
  await pressButton(page, 'Use this course');
  await publishCourse(page);

  const phone = await openPhone();
  await pressButton(phone, /Create an account/);
  await fillFields(phone, {
    Name: 'Kim Lee',
    Handicap: '18',
    'E-mail': createEmail(),
    Password: DEMO_PASSWORD,
  });
  await pressButton(phone, 'Create account');
  await pressButton(phone, 'Start round');
  await pressButton(phone, /Curlew Heath/);
  await pressButton(phone, 'Start round');
  await pressButton(phone, 'Continue');

  await expect(phone.getByRole('button', { name: /^Flight code/ })).toBeVisible();
});
