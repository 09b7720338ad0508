import { Logger } from '@nestjs/common';
import type { FastifyInstance } from 'fastify';

const FIRST_ERROR_STATUS = 400;

/** Logs the route pattern and never the URL, which can hold a code or a search term. */
export function registerRequestLogging(fastify: FastifyInstance): void {
  const logger = new Logger('Request');
  fastify.addHook('onResponse', (request, reply, done) => {
    const level = reply.statusCode >= FIRST_ERROR_STATUS ? 'log' : 'debug';
    if (!Logger.isLevelEnabled(level)) return done();
    logger[level]({
      requestId: request.id,
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
    done();
  });
}
