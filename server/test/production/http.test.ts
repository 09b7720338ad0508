import { expect, it } from 'vitest';

import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

it('forbids caching and type sniffing of a response', async () => {
  const response = await server.api.get('/health/ready');

  expect(response.headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});

it('identifies a failed request in a header', async () => {
  const response = await server.api.get('/me');

  expect(response.headers['x-request-id']).toMatch(/^[\da-f-]{36}$/);
});

it('rejects malformed JSON as invalid input', async () => {
  const response = await server.api.post('/auth/login').type('json').send('{"email":');

  expect(response.body.code).toBe('invalid_input');
});

it('rejects JSON nested 500,000 levels deep as invalid input', async () => {
  const response = await server.api
    .post('/auth/login')
    .type('json')
    .send('['.repeat(500_000) + ']'.repeat(500_000));

  expect(response.body.code).toBe('invalid_input');
});

it('names the limit for a JSON body over 2 MB without reading it', async () => {
  const response = await server.api
    .post('/auth/login')
    .type('json')
    .set('content-length', '2097153')
    .send('{}');

  expect(response.body).toMatchObject({
    code: 'payload_too_large',
    params: { limitBytes: 2_097_152 },
  });
});
