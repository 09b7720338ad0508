import { applyDecorators, HttpCode, HttpStatus, Param, SerializeOptions } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import * as z from 'zod';

import { idSchema } from './schemas.ts';

function declareResponse(itemSchema: z.ZodType, bodySchema: z.ZodType): MethodDecorator {
  return applyDecorators(
    HttpCode(HttpStatus.OK),
    SerializeOptions({ schema: itemSchema }),
    ApiResponse({ status: HttpStatus.OK, standardSchema: bodySchema }),
  );
}

/** Documents the response, and removes every property that `schema` does not declare. */
export function Returns(schema: z.ZodType): MethodDecorator {
  return declareResponse(schema, schema);
}

export function ReturnsList(itemSchema: z.ZodType): MethodDecorator {
  return declareResponse(itemSchema, z.array(itemSchema));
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
