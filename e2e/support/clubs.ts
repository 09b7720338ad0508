import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { createClub, createEmail, createStaffMember } from './api';
import { readMailLink } from './mail';

/** Runs `club:create` or `club:invite`, and returns the URL in the first admin's invitation. */
export async function runClubCommand(script, name, environment) {
  const email = createEmail();
  await promisify(execFile)('npm', ['run', script, '--', '--name', name, '--admin', email], {
    env: { ...process.env, ...environment },
  });
  return (await readMailLink(email, 'invitation')).url;
}

/** The session of the admin of a new club without courses. */
export async function createClubAdmin() {
  const club = await createClub(`Curlew Heath ${randomUUID().slice(0, 4)}`);
  return createStaffMember(club.id, 'admin');
}
