import { expect, it } from 'vitest';
import * as z from 'zod';

import { ValidationPipe } from './validation.pipe.ts';

it("checks no element after an array's first invalid one", () => {
  const checkedValues = new Set();
  const elementSchema = z.custom((value) => checkedValues.add(value) && value === 'valid');
  const schema = z.object({ fixes: z.array(elementSchema) });
  const body = { fixes: ['valid', 'first invalid', 'second invalid'] };

  expect(() => new ValidationPipe().transform(body, { type: 'body', schema })).toThrow(
    'Invalid fixes.1',
  );
  expect([...checkedValues]).toEqual(['valid', 'first invalid']);
});
