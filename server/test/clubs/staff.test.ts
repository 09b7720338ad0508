import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { invitations } from '../../src/database/schema/index.ts';
import {
  createClub,
  createEmail,
  createStaff,
  createUser,
  registerUser,
} from '../support/accounts.ts';
import { createEvent } from '../support/events.ts';
import { readMailLink } from '../support/mail.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

async function inviteMarshal(club, email) {
  const { body } = await club.admin.api
    .post(`/clubs/${club.id}/invitations`)
    .send({ email, role: 'marshal' })
    .expect(200);
  return { ...body, ...(await readMailLink(server, email, 'invitation')) };
}

function acceptInvitation({ token }) {
  return server.api
    .post('/invitations/acceptance')
    .send({ token, profile: { displayName: 'Sam Ferreira', handicap: null } });
}

function removeRole(club, requester, user, role) {
  return requester.api.delete(`/clubs/${club.id}/staff/${user.id}/roles/${role}`);
}

describe('invitations', () => {
  it('grants the role on acceptance', async () => {
    const club = await createClub(server);

    const response = await acceptInvitation(await inviteMarshal(club, createEmail()));

    expect(response.body.user.clubs).toEqual([
      { id: club.id, name: club.name, roles: ['marshal'] },
    ]);
  });

  it('grants no role before acceptance', async () => {
    const user = await createUser(server);

    await inviteMarshal(await createClub(server), user.email);

    expect((await user.api.get('/me')).body.clubs).toEqual([]);
  });

  it('previews the club and the role', async () => {
    const { token, email } = await inviteMarshal(
      await createClub(server, 'Saltmarsh'),
      createEmail(),
    );

    const response = await server.api.post('/invitations/preview').send({ token });

    expect(response.body).toEqual({
      clubId: expect.any(String),
      clubName: 'Saltmarsh',
      role: 'marshal',
      email,
      hasAccount: false,
    });
  });

  it('invalidates the first link when the invitation is sent again', async () => {
    const club = await createClub(server);
    const firstInvitation = await inviteMarshal(club, createEmail());
    await inviteMarshal(club, firstInvitation.email);

    const response = await acceptInvitation(firstInvitation);

    expect(response.body.code).toBe('invalid_invitation');
  });

  it('works once', async () => {
    const invitation = await inviteMarshal(await createClub(server), createEmail());
    await acceptInvitation(invitation).expect(200);

    expect((await acceptInvitation(invitation)).body.code).toBe('invalid_invitation');
  });

  it('expires after 7 days', async () => {
    const invitation = await inviteMarshal(await createClub(server), createEmail());
    await server.database
      .update(invitations)
      .set({ expiresAt: sql`${invitations.expiresAt} - interval '168 hours'` })
      .where(eq(invitations.id, invitation.id));

    expect((await acceptInvitation(invitation)).body.code).toBe('invalid_invitation');
  });

  it('clears the password of an unverified account', async () => {
    const { email } = await registerUser(server);

    const { body } = await acceptInvitation(await inviteMarshal(await createClub(server), email));

    expect(body).toMatchObject({ wasPasswordCleared: true, user: { hasPassword: false } });
  });

  it('rejects a revoked invitation', async () => {
    const club = await createClub(server);
    const invitation = await inviteMarshal(club, createEmail());
    await club.admin.api.delete(`/clubs/${club.id}/invitations/${invitation.id}`).expect(204);

    const response = await acceptInvitation(invitation);

    expect(response.body.code).toBe('invalid_invitation');
  });

  it("forbids another club's admin to invite", async () => {
    const club = await createClub(server);
    const otherClub = await createClub(server);

    const response = await otherClub.admin.api
      .post(`/clubs/${club.id}/invitations`)
      .send({ email: createEmail(), role: 'admin' });

    expect(response.status).toBe(403);
  });
});

describe('removing a role', () => {
  it('removes the member from the staff list', async () => {
    const club = await createClub(server);
    const marshal = await createStaff(server, club, 'marshal');

    await removeRole(club, club.admin, marshal, 'marshal').expect(204);

    const { body } = await club.admin.api.get(`/clubs/${club.id}/staff`);
    expect(body.members.map(({ role }) => role)).toEqual(['admin']);
  });

  it("passes an organiser's events to the admin who removes them", async () => {
    const event = await createEvent(server);
    const { club } = event.course;
    const admin = await createStaff(server, club, 'admin', { displayName: 'Zoë Yates' });

    await removeRole(club, admin, event.organiser, 'organiser').expect(204);

    expect((await admin.api.get('/events')).body).toMatchObject([{ id: event.id }]);
  });

  it('rejects removing the only admin', async () => {
    const club = await createClub(server);

    const response = await removeRole(club, club.admin, club.admin, 'admin');

    expect(response.body.code).toBe('last_admin');
  });

  it('keeps one admin when two remove each other concurrently', async () => {
    const club = await createClub(server);
    const otherAdmin = await createStaff(server, club, 'admin');

    const responses = await Promise.all([
      removeRole(club, club.admin, otherAdmin, 'admin'),
      removeRole(club, otherAdmin, club.admin, 'admin'),
    ]);

    expect(responses.filter(({ status }) => status === 204)).toHaveLength(1);
  });
});

describe('pending invitations', () => {
  it('revokes those to a removed member', async () => {
    const club = await createClub(server);
    const organiser = await createStaff(server, club, 'organiser');
    const invitation = await inviteMarshal(club, organiser.email);

    await removeRole(club, club.admin, organiser, 'organiser');

    expect((await acceptInvitation(invitation)).body.code).toBe('invalid_invitation');
  });

  it('revokes those that a removed admin sent', async () => {
    const club = await createClub(server);
    const successor = await createStaff(server, club, 'admin');
    const invitation = await inviteMarshal(club, createEmail());

    await removeRole(club, successor, club.admin, 'admin');

    expect((await acceptInvitation(invitation)).body.code).toBe('invalid_invitation');
  });

  it('reports the revocation of an accepted invitation', async () => {
    const club = await createClub(server);
    const invitation = await inviteMarshal(club, createEmail());
    await acceptInvitation(invitation);

    const response = await club.admin.api.delete(`/clubs/${club.id}/invitations/${invitation.id}`);

    expect(response.body).toMatchObject({
      code: 'invitation_accepted',
      params: { name: 'Sam Ferreira' },
    });
  });
});

describe('changing a role', () => {
  function changeRole(club, user, role) {
    return club.admin.api.put(`/clubs/${club.id}/staff/${user.id}/role`).send({ role });
  }

  it("replaces the member's role", async () => {
    const club = await createClub(server);
    const marshal = await createStaff(server, club, 'marshal');

    await changeRole(club, marshal, 'admin').expect(204);

    expect((await marshal.api.get('/me')).body.clubs[0].roles).toEqual(['admin']);
  });

  it('keeps the only admin', async () => {
    const club = await createClub(server);

    expect((await changeRole(club, club.admin, 'marshal')).body.code).toBe('last_admin');
  });

  it('grants no role to a user who is not a member', async () => {
    const club = await createClub(server);

    expect((await changeRole(club, await createUser(server), 'admin')).status).toBe(404);
  });
});
