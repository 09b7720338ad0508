import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { mapValues, omit } from 'es-toolkit';
import * as z from 'zod';

import { AppModule } from '#server/app.module';
import { parseServerConfig } from '#server/config/serverConfig';
import '#server/realtime/realtime.schemas';

const OUTPUT_PATH = path.join(import.meta.dirname, '../openapi.json');

function createComponentUri(id: string): string {
  return `#/components/schemas/${id}`;
}

// Preview mode instantiates no provider, so nothing connects to these addresses.
const config = parseServerConfig({
  DATABASE_URL: 'postgres://localhost',
  SMTP_URL: 'smtp://localhost',
  PUBLIC_URL: 'http://localhost',
});
const app = await NestFactory.create(AppModule.register(config), new FastifyAdapter(), {
  preview: true,
  logger: ['error'],
});

const document = SwaggerModule.createDocument(
  app,
  new DocumentBuilder()
    .setTitle('Fairpace API')
    .setDescription(
      'Instants are milliseconds since the Unix epoch. Dates are local to the course.',
    )
    .setVersion('1')
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .addGlobalResponse({
      status: 'default',
      description: 'Error',
      schema: { $ref: createComponentUri('ErrorResponse') },
    })
    .build(),
  { operationIdFactory: (_controllerName, methodName) => methodName },
);

// Adds the named schemas that no route references: the error response and the socket events.
const { schemas: namedSchemas } = z.toJSONSchema(z.globalRegistry, {
  target: 'openapi-3.0',
  io: 'input',
  uri: createComponentUri,
});
const schemas = {
  ...mapValues(namedSchemas, (schema) => omit(schema, ['$id', 'id'])),
  ...document.components?.schemas,
};
const sortedSchemas = Object.fromEntries(
  Object.entries(schemas).sort(([left], [right]) => (left < right ? -1 : 1)),
);

const output = { ...document, components: { ...document.components, schemas: sortedSchemas } };
await writeFile(OUTPUT_PATH, `${JSON.stringify(output, null, 2)}\n`);
