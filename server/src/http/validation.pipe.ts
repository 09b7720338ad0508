import { type ArgumentMetadata, Injectable, type PipeTransform } from '@nestjs/common';
import { isPlainObject, memoize } from 'es-toolkit';
import * as z from 'zod';

import { ApiError } from '../errors/apiError.ts';

type Child = [key: string | number, schema: z.core.$ZodType, value: unknown];

function findInvalidChild(schema: z.core.$ZodType, value: unknown): Child | undefined {
  if (
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodDefault
  )
    return findInvalidChild(schema.unwrap(), value);
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    const index = value.findIndex((element) => !z.validate(schema.element, element));
    return index < 0 ? undefined : [index, schema.element, value[index]];
  }
  if (schema instanceof z.ZodObject && isPlainObject(value)) {
    return Object.entries<z.core.$ZodType>(schema.shape)
      .map(([key, field]): Child => [key, field, value[key]])
      .find(([, field, fieldValue]) => !z.validate(field, fieldValue));
  }
  return undefined;
}

/** Descends to the first invalid value. A parse would describe all of them, for up to a second. */
function createInputError(
  schema: z.core.$ZodType,
  value: unknown,
  keys: PropertyKey[] = [],
): ApiError {
  const child = findInvalidChild(schema, value);
  if (child) return createInputError(child[1], child[2], [...keys, child[0]]);

  const issue = z.safeParse(schema, value).error?.issues[0];
  const path = [...keys, ...(issue?.path ?? [])].join('.');
  const reason = issue?.message ?? 'Invalid input';
  return new ApiError('invalid_input', `Invalid ${path || 'request'}: ${reason}`, { path, reason });
}

const compileSchema = memoize((schema: z.ZodType) => z.compile(schema));

/** Parses each body, query and path parameter with the zod schema that its decorator declares. */
@Injectable()
export class ValidationPipe implements PipeTransform {
  transform(value: unknown, { schema }: ArgumentMetadata): unknown {
    if (!(schema instanceof z.ZodType)) return value;
    const compiledSchema = compileSchema(schema);
    if (!z.validate(compiledSchema, value)) throw createInputError(schema, value);
    return compiledSchema.parse(value);
  }
}
