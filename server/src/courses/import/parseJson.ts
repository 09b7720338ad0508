import type * as z from 'zod';

import { ApiError } from '../../errors/apiError.ts';

const MAX_NESTING_DEPTH = 32;
/** About twice the count in 20 MB of minified coordinates. */
const MAX_CONTAINER_COUNT = 2_000_000;

export function requireNestingDepth(depth: number): void {
  if (depth > MAX_NESTING_DEPTH)
    throw new ApiError(
      'file_too_complex',
      `file exceeds the nesting limit of ${MAX_NESTING_DEPTH} levels`,
    );
}

/** `JSON.parse` cannot be interrupted, and exhausting the heap inside it ends the process. */
function requireBoundedStructure(text: string): void {
  let depth = 0;
  let containerCount = 0;
  let isInString = false;
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    if (character === '\\') index++;
    else if (character === '"') isInString = !isInString;
    else if (isInString) continue;
    else if (character === '}' || character === ']') depth--;
    else if (character === '{' || character === '[') {
      requireNestingDepth(++depth);
      containerCount++;
    }
  }
  if (containerCount > MAX_CONTAINER_COUNT)
    throw new ApiError(
      'file_too_complex',
      `file exceeds the limit of ${MAX_CONTAINER_COUNT} objects and arrays`,
    );
}

export function parseJson(text: string): unknown {
  requireBoundedStructure(text);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ApiError(
      'course_file_malformed',
      `file is truncated or is not valid JSON (${String(error)})`,
    );
  }
}

/** `path` locates `value` in the file, for the error message. */
export function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, path: string): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const issuePath = [path, ...(issue?.path ?? [])].map(String).join('.');
  throw new ApiError(
    'course_file_malformed',
    `file has an invalid value at ${issuePath}: ${issue?.message}`,
  );
}
