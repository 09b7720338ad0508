import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { callApi, createEmail } from './api';
import { SERVER_ENVIRONMENT } from './environment';
import { readMailLink } from './mail';

/** Runs `club:create` or `club:invite`, and returns the URL in the first admin's invitation. */
export async function runClubCommand(script, name, environment = SERVER_ENVIRONMENT) {
  const email = createEmail();
  await promisify(execFile)('npm', ['run', script, '--', '--name', name, '--admin', email], {
    env: { ...process.env, ...environment },
  });
  return (await readMailLink(email, 'invitation')).url;
}

/** The session of the admin of a new club without courses. */
export async function createClubAdmin() {
  const { hash } = new URL(
    await runClubCommand('club:create', `Curlew Heath ${randomUUID().slice(0, 4)}`),
  );
  return callApi(null, 'POST', '/invitations/acceptance', {
    token: new URLSearchParams(hash.slice(1)).get('token'),
    profile: { displayName: 'Robin Ashby', handicap: 12 },
  });
}
