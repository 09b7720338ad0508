import { like } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { rateLimits } from '../../src/database/schema/index.ts';
import { registerUser } from '../support/accounts.ts';
import { useTestServer } from '../support/testServer.ts';

function sendSignInRequest(server, forwardedAddress) {
  return server.api
    .post('/auth/magic/link')
    .set('x-forwarded-for', forwardedAddress)
    .send({ token: 'unknown' });
}

async function exhaustAddressLimit(server, forwardedAddress) {
  await sendSignInRequest(server, forwardedAddress);
  await server.database
    .update(rateLimits)
    .set({ points: 2000 })
    .where(like(rateLimits.key, '%signInRequests%'));
}

describe('behind a trusted proxy', () => {
  const server = useTestServer({ TRUSTED_PROXIES: '127.0.0.1' });

  it('registers 200 golfers from one address', async () => {
    const users = [];
    while (users.length < 200) users.push(await registerUser(server));

    expect(new Set(users.map(({ id }) => id)).size).toBe(200);
  });

  it('limits each forwarded address separately', async () => {
    await exhaustAddressLimit(server, '127.0.0.2');

    const responses = [
      await sendSignInRequest(server, '127.0.0.2'),
      await sendSignInRequest(server, '127.0.0.3'),
    ];

    expect(responses.map(({ body }) => body.code)).toEqual(['rate_limited', 'invalid_link']);
  });
});

describe('without a trusted proxy', () => {
  const server = useTestServer();

  it('ignores the forwarded address', async () => {
    await exhaustAddressLimit(server, '127.0.0.2');

    const response = await sendSignInRequest(server, '127.0.0.3');

    expect(response.body.code).toBe('rate_limited');
  });
});
