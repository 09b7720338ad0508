import '@fastify/multipart';

import { applyDecorators, createParamDecorator } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';

import { ApiError } from '../errors/apiError.ts';

/** Documents a multipart request with one part named `file`. */
export function AcceptsFile(): MethodDecorator {
  return applyDecorators(
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: {
        type: 'object',
        required: ['file'],
        properties: { file: { type: 'string', format: 'binary' } },
      },
    }),
  );
}

async function readUploadedFile(
  request: FastifyRequest,
  limitBytes: number,
): Promise<Buffer | undefined> {
  const limits = { fileSize: limitBytes, files: 1 };
  const part = await request.file({ limits, throwFileSizeLimit: false }).catch(() => undefined);
  const content = await part?.toBuffer().catch(() => undefined);
  // `toBuffer` misses a truncation that follows its last chunk.
  if (part?.file.truncated) {
    throw new ApiError('payload_too_large', `file exceeds the limit of ${limitBytes} bytes`, {
      limitBytes,
    });
  }
  return content;
}

/** The content of the uploaded file. The argument is the size limit in bytes. */
export const FileContent = createParamDecorator(
  async (limitBytes: number, context): Promise<Buffer> => {
    const content = await readUploadedFile(
      context.switchToHttp().getRequest<FastifyRequest>(),
      limitBytes,
    );
    if (!content)
      throw new ApiError(
        'invalid_input',
        'Expected a multipart/form-data body with a part named file',
      );
    return content;
  },
);
