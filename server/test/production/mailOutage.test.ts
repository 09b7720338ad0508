import { beforeAll, expect, it } from 'vitest';

import { createEmail, registerUser } from '../support/accounts.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

beforeAll(() => server.inbox.close());

it('registers a user while the SMTP server is down', async () => {
  const user = await registerUser(server);

  expect((await user.api.get('/me')).status).toBe(200);
});

it('reports that a magic link was not sent', async () => {
  const response = await server.api.post('/auth/magic').send({ email: createEmail() });

  expect(response.body.code).toBe('mail_unavailable');
});

it('does not count failed mail against the limit', async () => {
  const body = { email: createEmail() };
  for (let attempt = 0; attempt < 5; attempt++) await server.api.post('/auth/magic').send(body);

  const response = await server.api.post('/auth/magic').send(body);

  expect(response.body.code).toBe('mail_unavailable');
});
