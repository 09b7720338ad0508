import { randomUUID } from 'node:crypto';

import { MAX_JSON_BODY_BYTES } from '@fairpace/domain';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';

import { AppModule } from './app.module.ts';
import type { ServerConfig } from './config/serverConfig.ts';
import { serveConsoleFiles } from './console/consoleFiles.ts';
import { migrateDatabase } from './database/migrateDatabase.ts';
import { registerDefaultHeaders } from './http/defaultHeaders.ts';
import { registerResponseFilter } from './http/responseFilter.ts';
import { registerUploadBatching } from './http/uploadBatching.ts';
import { JsonLogger } from './logging/jsonLogger.ts';
import { registerRequestLogging } from './logging/requestLogging.ts';
import { PostgresIoAdapter } from './realtime/postgresIoAdapter.ts';

/**
 * Closes the connection of a stalled request. It exceeds `WorkerPool`'s timeout, whose error must
 * reach the client. WebSockets and keep-alive have their own timeouts.
 */
const SOCKET_IDLE_TIMEOUT_MS = 35_000;
/** Ends a request body that arrives slowly but never stalls. Allows 20 MB at 0.6 Mbit/s. */
const REQUEST_TIMEOUT_MS = 300_000;

const COMPRESSION_OPTIONS = {
  globalDecompression: false,
  // Up to this size, a stream and the thread pool cost more than compressing in one call.
  syncThreshold: 128 * 1024,
  // On JSON, about half the time of the default level for a tenth more bytes.
  zlibOptions: { level: 3 },
};

/** Migrates the database and builds the application. The caller starts it. */
export async function createApp(config: ServerConfig): Promise<NestFastifyApplication> {
  await migrateDatabase(config.DATABASE_URL);

  const adapter = new FastifyAdapter({
    bodyLimit: MAX_JSON_BODY_BYTES,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES,
    genReqId: () => randomUUID(),
  });
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.register(config),
    adapter,
    {
      logger: new JsonLogger(config.LOG_LEVEL),
      abortOnError: false,
    },
  );

  registerRequestLogging(adapter.getInstance());
  registerDefaultHeaders(adapter.getInstance());
  registerResponseFilter(adapter.getInstance());
  registerUploadBatching(adapter.getInstance());
  await app.register(compress, COMPRESSION_OPTIONS);
  await app.register(multipart);
  await app.register(serveConsoleFiles, config);
  if (config.CORS_ORIGINS) {
    app.enableCors({
      origin: config.CORS_ORIGINS,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['Content-Disposition', 'Date'],
      maxAge: 3600,
    });
  }
  app.useWebSocketAdapter(new PostgresIoAdapter(app, config.DATABASE_URL));
  return app;
}
