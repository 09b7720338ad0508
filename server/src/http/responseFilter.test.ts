import Fastify from 'fastify';
import { expect, it } from 'vitest';
import * as z from 'zod';

import { registerResponseFilter } from './responseFilter.ts';

function requestResponse(statusCode, payload) {
  const fastify = Fastify();
  registerResponseFilter(fastify);
  const config = { responseSchema: z.object({ name: z.string() }) };
  fastify.get('/', { config }, (_request, reply) => reply.status(statusCode).send(payload));
  return fastify.inject('/');
}

it('removes a property that the schema does not declare', async () => {
  const response = await requestResponse(200, { name: 'Ada', passwordHash: 'secret' });

  expect(response.json()).toEqual({ name: 'Ada' });
});

it('sends no response that violates the schema', async () => {
  const response = await requestResponse(200, { passwordHash: 'secret' });

  expect(response.statusCode).toBe(500);
});

it('leaves an error response unchanged', async () => {
  const response = await requestResponse(404, { code: 'not_found' });

  expect(response.json()).toEqual({ code: 'not_found' });
});
