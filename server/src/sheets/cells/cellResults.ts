import type * as z from 'zod';

/** `problem` follows the cell's text in the preview, so it is in the user's words. */
export type CellResult<Value> = { value: Value } | { problem: string };

const EMPTY_CELL_PATTERN = /^(-*|n\/a|n\.a\.|NA|tb[acd]|null|nil|none|nan|\\n)$/i;

export function isEmptyCell(text: string): boolean {
  // "Na" is also a surname.
  return text !== 'Na' && EMPTY_CELL_PATTERN.test(text);
}

export function validateField<Value>(field: z.ZodType<Value>, input: unknown): CellResult<Value> {
  const result = field.safeParse(input);
  return result.success
    ? { value: result.data }
    : { problem: result.error.issues.map((issue) => issue.message).join('. ') };
}
