import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { Logger } from '@nestjs/common';
import { afterAll, expect, it, vi } from 'vitest';

import { createHeronLakesCourse } from '../../dev/demoCourses/index.ts';
import { ApiErrorFilter } from '../../src/http/apiError.filter.ts';
import { createClub } from '../support/accounts.ts';
import { useTestServer } from '../support/testServer.ts';

// Nest binds the method when the server starts.
const catchError = vi.spyOn(ApiErrorFilter.prototype, 'catch');
afterAll(() => vi.restoreAllMocks());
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

it('logs no error when the client disconnects before a compressed response', async () => {
  const club = await createClub(server);
  const logError = vi.spyOn(Logger.prototype, 'error');
  catchError.mockClear();
  const request = club.admin.api
    .post(`/clubs/${club.id}/courses`)
    .send({ id: randomUUID(), course: createHeronLakesCourse() });
  request.end(() => {});
  const [incomingRequest] = await once(server.app.getHttpServer(), 'request');
  await once(incomingRequest, 'end');

  request.abort();
  await vi.waitUntil(() => catchError.mock.calls.length > 0, { timeout: 30_000 });

  expect(catchError.mock.calls[0][0].code).toBe('ERR_STREAM_PREMATURE_CLOSE');
  expect(logError).not.toHaveBeenCalled();
});
