import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { sessions, users } from '../../src/database/schema/index.ts';
import { createApiClient, createEmail, PASSWORD, registerUser } from '../support/accounts.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

function signIn(email, password) {
  return server.api.post('/auth/login').send({ email, password });
}

describe('POST /auth/register', () => {
  const account = { password: PASSWORD, displayName: 'Robin Ashby', handicap: 11 };

  it('returns a token for the new user', async () => {
    const user = await registerUser(server, { displayName: 'Robin Ashby' });

    const response = await user.api.get('/me');

    expect(response.body.displayName).toBe('Robin Ashby');
  });

  it('grants no club role', async () => {
    const user = await registerUser(server, { roles: ['admin'] });

    expect(user.clubs).toEqual([]);
  });

  it('stores an Argon2id hash of the password', async () => {
    const user = await registerUser(server);

    const [row] = await server.database.select().from(users).where(eq(users.id, user.id));

    expect(row.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('rejects a registered address in another case', async () => {
    const { email } = await registerUser(server);

    const response = await server.api
      .post('/auth/register')
      .send({ ...account, email: email.toUpperCase() });

    expect(response.body.code).toBe('email_taken');
  });

  it('rejects a handicap above 54', async () => {
    const response = await server.api
      .post('/auth/register')
      .send({ ...account, email: createEmail(), handicap: 54.1 });

    expect(response.body).toMatchObject({ code: 'invalid_input', params: { path: 'handicap' } });
  });

  it('rejects a NUL character in the name', async () => {
    const response = await server.api
      .post('/auth/register')
      .send({ ...account, email: createEmail(), displayName: 'A\0B' });

    expect(response.body.code).toBe('invalid_input');
  });
});

describe('POST /auth/login', () => {
  it('accepts the address in any case and with spaces around it', async () => {
    const user = await registerUser(server);

    const response = await signIn(` ${user.email.toUpperCase()} `, PASSWORD);

    expect(response.body.user.id).toBe(user.id);
  });

  it('responds identically to an incorrect password and an unknown address', async () => {
    const { email } = await registerUser(server);

    const incorrectPassword = await signIn(email, 'incorrect').expect(401);
    const unknownAddress = await signIn(createEmail(), 'incorrect').expect(401);

    expect(unknownAddress.body).toEqual(incorrectPassword.body);
  });

  it('rejects the correct password after 10 failures', async () => {
    const { email } = await registerUser(server);
    for (let attempt = 0; attempt < 10; attempt++) await signIn(email, 'incorrect').expect(401);

    const response = await signIn(email, PASSWORD);

    expect(response.body).toMatchObject({ code: 'rate_limited', params: { limit: 10 } });
  });

  it('does not count successful sign-ins against the limit', async () => {
    const { email } = await registerUser(server);
    for (let attempt = 0; attempt < 10; attempt++) await signIn(email, PASSWORD);

    const response = await signIn(email, PASSWORD);

    expect(response.status).toBe(200);
  });
});

describe('sessions', () => {
  it('rejects a token after sign-out', async () => {
    const user = await registerUser(server);
    await user.api.post('/auth/logout').expect(204);

    const response = await user.api.get('/me');

    expect(response.body.code).toBe('unauthenticated');
  });

  it('stores no token in clear text', async () => {
    const { token } = await registerUser(server);

    expect(JSON.stringify(await server.database.select().from(sessions))).not.toContain(token);
  });

  it('rejects an expired token', async () => {
    const user = await registerUser(server);
    await server.database
      .update(sessions)
      .set({ expiresAt: Date.now() - 1000 })
      .where(eq(sessions.userId, user.id));

    const response = await user.api.get('/me');

    expect(response.status).toBe(401);
  });
});

describe('PUT /auth/password', () => {
  const change = { currentPassword: PASSWORD, newPassword: 'a new password' };

  it('replaces the password', async () => {
    const user = await registerUser(server);

    await user.api.put('/auth/password').send(change).expect(204);

    expect((await signIn(user.email, 'a new password')).status).toBe(200);
  });

  it('requires the current password', async () => {
    const user = await registerUser(server);

    const response = await user.api.put('/auth/password').send({ newPassword: 'a new password' });

    expect(response.body.code).toBe('incorrect_password');
  });

  it('tells the other sessions why they ended', async () => {
    const user = await registerUser(server);
    const { body: otherSession } = await signIn(user.email, PASSWORD);
    await user.api.put('/auth/password').send(change);

    const response = await createApiClient(server, otherSession.token).get('/me');

    expect(response.body.params).toEqual({ reason: 'password_changed' });
  });

  it('reports an expired offer to set a password', async () => {
    const user = await registerUser(server);
    await server.database
      .update(sessions)
      .set({ passwordResetExpiresAt: Date.now() - 1000 })
      .where(eq(sessions.userId, user.id));

    const response = await user.api.put('/auth/password').send({ newPassword: 'a new password' });

    expect(response.body.code).toBe('password_reset_expired');
  });

  it("ends the user's other sessions", async () => {
    const user = await registerUser(server);
    const { body: otherSession } = await signIn(user.email, PASSWORD);

    await user.api.put('/auth/password').send(change);

    expect((await createApiClient(server, otherSession.token).get('/me')).status).toBe(401);
  });
});
