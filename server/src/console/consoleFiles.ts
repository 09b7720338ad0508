import path from 'node:path';

import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import type { ServerConfig } from '../config/serverConfig.ts';
import { createHelmetOptions } from './securityHeaders.ts';

export const CONSOLE_PATH = '/console';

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
      prefix: `${CONSOLE_PATH}/${directory}/`,
      decorateReply: false,
      immutable: true,
      maxAge: '1y',
    });
  }

  await fastify.register(fastifyStatic, { root: config.CONSOLE_DIRECTORY, serve: false });
  fastify.get(`${CONSOLE_PATH}/favicon.ico`, (_request, reply) => reply.sendFile('favicon.ico'));
  for (const url of [CONSOLE_PATH, `${CONSOLE_PATH}/*`]) {
    fastify.get(url, (_request, reply) => reply.sendFile('index.html'));
  }
}
