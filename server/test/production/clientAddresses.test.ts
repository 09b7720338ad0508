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

async function setRequestCount(server, forwardedAddress, requestCount) {
  await sendSignInRequest(server, forwardedAddress);
  await server.database
    .update(rateLimits)
    .set({ points: requestCount })
    .where(like(rateLimits.key, '%signInRequests%'));
}

describe('behind a trusted proxy', () => {
  const server = useTestServer({ TRUSTED_PROXIES: '127.0.0.1' });

  it('registers a golfer after 200 others on the address have each made 3 requests', async () => {
    await setRequestCount(server, '127.0.0.1', 600);

    expect((await registerUser(server)).token).toEqual(expect.any(String));
  });

  it('limits each forwarded address separately', async () => {
    await setRequestCount(server, '127.0.0.2', 2000);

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
    await setRequestCount(server, '127.0.0.2', 2000);

    const response = await sendSignInRequest(server, '127.0.0.3');

    expect(response.body.code).toBe('rate_limited');
  });
});
