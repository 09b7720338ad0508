import path from 'node:path';

import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import type { ServerConfig } from '../config/serverConfig.ts';
import { createHelmetOptions } from './securityHeaders.ts';

/** Every file name in these directories of the web build contains a hash of its content. */
const HASHED_DIRECTORIES = ['_expo', 'assets'];

/** A Fastify plugin that serves the console's web build. Its headers apply to no API route. */
export async function serveConsoleFiles(
  fastify: FastifyInstance,
  config: ServerConfig,
): Promise<void> {
  await fastify.register(helmet, createHelmetOptions(config));

  for (const directory of HASHED_DIRECTORIES) {
    await fastify.register(fastifyStatic, {
      root: path.join(config.CONSOLE_DIRECTORY, directory),
      prefix: `/console/${directory}/`,
      decorateReply: false,
      immutable: true,
      maxAge: '1y',
    });
  }

  await fastify.register(fastifyStatic, { root: config.CONSOLE_DIRECTORY, serve: false });
  fastify.get('/console/favicon.ico', (_request, reply) => reply.sendFile('favicon.ico'));
  for (const url of ['/console', '/console/*']) {
    fastify.get(url, (_request, reply) => reply.sendFile('index.html'));
  }
}
