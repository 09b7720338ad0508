import { randomUUID } from 'node:crypto';

import { memoize } from 'es-toolkit';

import { MIDDAY_TIME_ZONE } from '../../server/dev/middayTimeZone';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../server/dev/seed/logins';
import { queryDatabase } from './database';
import { URLS } from './environment';

export { DEMO_LOGINS, DEMO_PASSWORD };

/** Calls the API as `session` (or anonymously), and throws on an error response. */
export async function callApi(session, method, path, body) {
  const response = await fetch(URLS.api + path, {
    method,
    headers: {
      ...(session && { authorization: `Bearer ${session.token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${path} returned ${await response.text()}`);
  return response.status === 204 ? undefined : response.json();
}

export function createEmail() {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

/** The `{ token, user }` session of one of `DEMO_LOGINS`. Tests share it, so do not sign it out. */
export const signInDemoUser = memoize(({ email }) =>
  callApi(null, 'POST', '/auth/login', { email, password: DEMO_PASSWORD }),
);

export function registerGolfer(displayName = 'Alex Moreau') {
  return callApi(null, 'POST', '/auth/register', {
    email: createEmail(),
    password: DEMO_PASSWORD,
    displayName,
    handicap: 12,
  });
}

export async function createClub(name) {
  const [club] = await queryDatabase('insert into clubs (name) values ($1) returning id', [name]);
  return club;
}

export async function createStaffMember(clubId, role) {
  const session = await registerGolfer(DEMO_LOGINS.saltmarshLinks[role].displayName);
  const userId = session.user.id;
  await queryDatabase('update users set email_verified_at = now() where id = $1', [userId]);
  await queryDatabase('insert into club_memberships (user_id, club_id, role) values ($1, $2, $3)', [
    userId,
    clubId,
    role,
  ]);
  return { ...session, user: await callApi(session, 'GET', '/me') };
}

/**
 * Publishes a copy of Heron Lakes at a new club, so that no other test's flights or suspensions
 * reach it. `editDraft` can change the draft first. Returns `{ course, admin, marshal, organiser }`.
 */
export async function createCourse(editDraft = (draft) => draft) {
  const sourceAdmin = await signInDemoUser(DEMO_LOGINS.heronLakes.admin);
  const [source] = await callApi(
    sourceAdmin,
    'GET',
    `/clubs/${sourceAdmin.user.clubs[0].id}/courses`,
  );
  const { course: draft } = await callApi(sourceAdmin, 'GET', `/courses/${source.id}/setup`);

  const club = await createClub('Kestrel Park Golf Club');
  const [admin, marshal, organiser] = await Promise.all(
    ['admin', 'marshal', 'organiser'].map((role) => createStaffMember(club.id, role)),
  );
  const id = randomUUID();
  const { revision } = await callApi(admin, 'POST', `/clubs/${club.id}/courses`, {
    id,
    course: editDraft({
      ...draft,
      timeZone: MIDDAY_TIME_ZONE,
      name: `Kestrel Park ${id.slice(0, 6)}`,
    }),
  });
  await callApi(admin, 'POST', `/courses/${id}/publish`, { revision });
  return { course: await callApi(admin, 'GET', `/courses/${id}`), admin, marshal, organiser };
}

export function createFlight(golfer, course, plan = {}) {
  return callApi(golfer, 'POST', '/flights', { id: randomUUID(), courseId: course.id, ...plan });
}
