import { applyDecorators, HttpCode, HttpStatus, Param } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import { ApiResponse } from '@nestjs/swagger';
import * as z from 'zod';

import { idSchema } from './schemas.ts';

/** Documents the response, and removes every property that `schema` does not declare. */
export function Returns(schema: z.ZodType): MethodDecorator {
  return applyDecorators(
    HttpCode(HttpStatus.OK),
    RouteConfig({ responseSchema: z.compile(schema) }),
    ApiResponse({ status: HttpStatus.OK, standardSchema: schema }),
  );
}

export function ReturnsList(itemSchema: z.ZodType): MethodDecorator {
  return Returns(z.array(itemSchema));
}

export function ReturnsNoContent(): MethodDecorator {
  return applyDecorators(
    HttpCode(HttpStatus.NO_CONTENT),
    ApiResponse({ status: HttpStatus.NO_CONTENT }),
  );
}

/** A route parameter that holds a UUID. */
export function IdParam(name: string): ParameterDecorator {
  return Param(name, { schema: idSchema });
}
