import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createUser } from '../support/accounts.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

async function getDeletionStatus(userId) {
  return (await server.api.get(`/users/${userId}/deletion`).expect(200)).body;
}

describe('GET /users/:userId/deletion', () => {
  it('reports a deleted account to a caller without a session', async () => {
    const user = await createUser(server);

    await user.api.post('/me/deletion').expect(204);

    expect(await getDeletionStatus(user.id)).toEqual({ isDeleted: true });
  });

  it('reports a signed-out account as not deleted', async () => {
    const user = await createUser(server);

    await user.api.post('/auth/logout').expect(204);

    expect(await getDeletionStatus(user.id)).toEqual({ isDeleted: false });
  });

  it('reports an unknown id as not deleted', async () => {
    expect(await getDeletionStatus(randomUUID())).toEqual({ isDeleted: false });
  });
});
