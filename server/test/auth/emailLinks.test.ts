import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { loginTokens } from '../../src/database/schema/index.ts';
import {
  createApiClient,
  createEmail,
  createUser,
  PASSWORD,
  registerUser,
} from '../support/accounts.ts';
import { readMailLink } from '../support/mail.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

async function requestMagicLink(email) {
  await server.api.post('/auth/magic').send({ email }).expect(204);
  return readMailLink(server, email, 'magic-link');
}

function redeemLink(body) {
  return server.api.post('/auth/magic/link').send(body);
}

function redeemCode(email, code) {
  return server.api.post('/auth/magic/code').send({ email, code });
}

async function registerVerifiedUser() {
  const user = await registerUser(server);
  const { token } = await readMailLink(server, user.email, 'verify-email');
  await server.api.post('/auth/verification/link').send({ token }).expect(204);
  return user;
}

describe('magic link', () => {
  it('signs in the owner of the address', async () => {
    const user = await createUser(server);
    const { token } = await requestMagicLink(user.email);

    const response = await redeemLink({ token });

    expect(response.body.user.id).toBe(user.id);
  });

  it('signs in one of two concurrent requests', async () => {
    const { token } = await requestMagicLink((await createUser(server)).email);

    const responses = await Promise.all([redeemLink({ token }), redeemLink({ token })]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('expires after 15 minutes', async () => {
    const { email } = await createUser(server);
    const { token } = await requestMagicLink(email);
    await server.database
      .update(loginTokens)
      .set({ expiresAt: sql`${loginTokens.expiresAt} - interval '15 minutes'` })
      .where(eq(loginTokens.email, email));

    const response = await redeemLink({ token });

    expect(response.body.code).toBe('invalid_link');
  });

  it('registers an unknown address when the request is repeated with a profile', async () => {
    const { token } = await requestMagicLink(createEmail());
    await redeemLink({ token }).expect(422);

    const response = await redeemLink({
      token,
      profile: { displayName: 'Kim Dahl', handicap: 9.9 },
    });

    expect(response.body.user).toMatchObject({
      displayName: 'Kim Dahl',
      hasPassword: false,
      isEmailVerified: true,
    });
  });

  it('clears the password of an unverified account', async () => {
    const { token } = await requestMagicLink((await registerUser(server)).email);

    const response = await redeemLink({ token });

    expect(response.body).toMatchObject({ wasPasswordCleared: true, user: { hasPassword: false } });
  });

  it('ends the sessions of an unverified account', async () => {
    const user = await registerUser(server);

    await redeemLink(await requestMagicLink(user.email));

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('keeps the password of a verified account', async () => {
    const { token } = await requestMagicLink((await registerVerifiedUser()).email);

    const response = await redeemLink({ token });

    expect(response.body.user.hasPassword).toBe(true);
  });

  it('allows a password reset without the current password', async () => {
    const { body: session } = await redeemLink(
      await requestMagicLink((await registerVerifiedUser()).email),
    );

    const response = await createApiClient(server, session.token)
      .put('/auth/password')
      .send({ newPassword: 'a new password' });

    expect(response.status).toBe(204);
  });

  it('rejects a sixth e-mail to one address', async () => {
    const email = createEmail();
    for (let count = 0; count < 5; count++) await requestMagicLink(email);

    const response = await server.api.post('/auth/magic').send({ email });

    expect(response.body).toMatchObject({ code: 'rate_limited', params: { limit: 5 } });
  });
});

describe('e-mailed code', () => {
  it('signs in when typed in lower case', async () => {
    const user = await createUser(server);
    const { code } = await requestMagicLink(user.email);

    const response = await redeemCode(user.email, code.toLowerCase());

    expect(response.body.user.id).toBe(user.id);
  });

  it('is invalid after five incorrect attempts', async () => {
    const { email } = await createUser(server);
    const { code } = await requestMagicLink(email);
    for (let attempt = 0; attempt < 5; attempt++) await redeemCode(email, '000000');

    const response = await redeemCode(email, code);

    expect(response.body.code).toBe('invalid_login_code');
  });
});

it('invalidates unused sign-in links when a password is set', async () => {
  const user = await createUser(server);
  const link = await requestMagicLink(user.email);

  await user.api.put('/auth/password').send({ newPassword: PASSWORD }).expect(204);

  expect((await redeemLink(link)).body.code).toBe('invalid_link');
});

it('accepts the e-mailed code after ten wrong passwords', async () => {
  const { email } = await createUser(server);
  for (let attempt = 0; attempt < 10; attempt++)
    await server.api.post('/auth/login').send({ email, password: 'incorrect' });
  const { code } = await requestMagicLink(email);

  expect((await redeemCode(email, code)).status).toBe(200);
});

it('returns the destination that a link was requested with', async () => {
  const { email } = await createUser(server);
  await server.api.post('/auth/magic').send({ email, destination: 'delete_account' });

  const response = await redeemLink(await readMailLink(server, email, 'magic-link'));

  expect(response.body.destination).toBe('delete_account');
});

describe('PUT /auth/email', () => {
  function changeEmail(user, email, currentPassword = PASSWORD) {
    return user.api.put('/auth/email').send({ email, currentPassword });
  }

  it('replaces an unverified address at once', async () => {
    const user = await registerUser(server);
    const email = createEmail();

    await changeEmail(user, email).expect(204);

    expect((await user.api.get('/me')).body).toMatchObject({ email, isEmailVerified: false });
  });

  it('keeps a verified address until the link is opened', async () => {
    const user = await registerVerifiedUser();

    await changeEmail(user, createEmail()).expect(204);

    expect((await user.api.get('/me')).body.email).toBe(user.email);
  });

  it('replaces a verified address when the link is opened', async () => {
    const user = await registerVerifiedUser();
    const email = createEmail();
    await changeEmail(user, email);
    const { token } = await readMailLink(server, email, 'verify-email');

    await server.api.post('/auth/verification/link').send({ token }).expect(204);

    expect((await user.api.get('/me')).body).toMatchObject({ email, isEmailVerified: true });
  });

  it('requires the password', async () => {
    const response = await changeEmail(await registerUser(server), createEmail(), 'incorrect');

    expect(response.body.code).toBe('incorrect_password');
  });

  it("rejects another account's address", async () => {
    const { email } = await createUser(server);

    expect((await changeEmail(await registerUser(server), email)).body.code).toBe('email_taken');
  });
});

describe('verification link', () => {
  it('verifies the address', async () => {
    const user = await registerVerifiedUser();

    const response = await user.api.get('/me');

    expect(response.body.isEmailVerified).toBe(true);
  });

  it('does not work as a magic link', async () => {
    const { email } = await registerUser(server);

    const response = await redeemLink(await readMailLink(server, email, 'verify-email'));

    expect(response.body.code).toBe('invalid_link');
  });
});
