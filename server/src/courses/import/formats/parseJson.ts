import * as z from 'zod';

import { ApiError } from '../../../errors/apiError.ts';
import { requireWithinLimit } from '../structureLimits.ts';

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
      requireWithinLimit(++depth, 'nesting levels');
      containerCount++;
    }
  }
  requireWithinLimit(containerCount, 'objects and arrays');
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

/** Some converters write coordinates as text. */
export const coordinateSchema = z.union(
  [z.number(), z.string().regex(z.regexes.number).transform(Number)],
  'expected a number',
);

/** Stops at the first invalid item. `z.array` would collect an issue for each of millions. */
export function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  const compiledSchema = z.compile(itemSchema);
  return z.custom<unknown[]>(Array.isArray, 'expected an array').transform((values, context) => {
    requireWithinLimit(values.length, 'items in one feature');
    const items: Item[] = [];
    for (const value of values) {
      const result = compiledSchema.safeParse(value);
      if (!result.success) {
        const [issue] = result.error.issues;
        context.addIssue({
          code: 'custom',
          message: issue?.message,
          path: [items.length, ...(issue?.path ?? [])],
        });
        return z.NEVER;
      }
      items.push(result.data);
    }
    return items;
  });
}
