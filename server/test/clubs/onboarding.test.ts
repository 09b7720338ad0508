import { expect, it } from 'vitest';

import { ClubOnboardingService } from '../../src/clubs/clubOnboarding.service.ts';
import { parseClubOptions } from '../../src/commands/clubOptions.ts';
import { createClub, createEmail } from '../support/accounts.ts';
import { readMailLink } from '../support/mail.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

function getOnboarding() {
  return server.app.get(ClubOnboardingService);
}

async function previewInvitation(email) {
  const { token } = await readMailLink(server, email, 'invitation');
  return server.api.post('/invitations/preview').send({ token });
}

it('rejects an unquoted name', () => {
  const args = ['--name', 'Heron', 'Lakes', '--admin', 'al@example.com'];

  expect(() => parseClubOptions('club:create', args)).toThrow("Unexpected argument 'Lakes'");
});

it('rejects a duplicate name in any case', async () => {
  await createClub(server, 'Curlew Heath');

  await expect(getOnboarding().createClub('curlew heath', createEmail())).rejects.toThrow('exists');
});

it('replaces the first invitation', async () => {
  const [mistypedEmail, email] = [createEmail(), createEmail()];
  await getOnboarding().createClub('Plover Park', mistypedEmail);

  await getOnboarding().resendFirstInvitation('Plover Park', email);

  expect((await previewInvitation(mistypedEmail)).status).toBe(400);
  expect((await previewInvitation(email)).body.role).toBe('admin');
});

it('invites nobody to a club that has an admin', async () => {
  await createClub(server, 'Teal Valley');

  await expect(getOnboarding().resendFirstInvitation('Teal Valley', createEmail())).rejects.toThrow(
    'has an admin',
  );
});
