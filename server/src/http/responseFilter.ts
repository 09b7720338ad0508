import { HttpStatus } from '@nestjs/common';
import type { FastifyInstance } from 'fastify';
import type * as z from 'zod';

declare module 'fastify' {
  interface FastifyContextConfig {
    responseSchema?: z.ZodType;
  }
}

/**
 * Parses each successful response with the schema that `Returns` declares. It is a hook and not a
 * Nest interceptor, because an interceptor puts every request through an RxJS pipeline.
 */
export function registerResponseFilter(fastify: FastifyInstance): void {
  fastify.addHook('onRoute', (route) => {
    const responseSchema = route.config?.responseSchema;
    if (!responseSchema) return;
    route.preSerialization = (_request, reply, payload, done) => {
      const isSuccess = reply.statusCode === Number(HttpStatus.OK);
      done(null, isSuccess ? responseSchema.parse(payload) : payload);
    };
  });
}
