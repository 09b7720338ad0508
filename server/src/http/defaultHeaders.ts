import type { FastifyInstance } from 'fastify';

/** A phone receives about 1,000 responses in a round, so they carry only the headers that JSON needs. */
const DEFAULT_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

export function registerDefaultHeaders(fastify: FastifyInstance): void {
  fastify.addHook('onRequest', (_request, reply, done) => {
    reply.headers(DEFAULT_HEADERS);
    done();
  });
}
