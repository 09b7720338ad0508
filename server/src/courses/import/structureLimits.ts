import { ApiError } from '../../errors/apiError.ts';

/** Far above what real exports hold. They bound the time and memory that a crafted file can take. */
const STRUCTURE_LIMITS = {
  'nesting levels': 32,
  'objects and arrays': 2_000_000,
  'items in one feature': 200_000,
  // Relations can repeat a long way, so the file's size alone does not bound this count.
  vertices: 2_000_000,
  'pairs of outer and inner rings in one relation': 1_000_000,
  holes: 10_000,
};

export function requireWithinLimit(count: number, unit: keyof typeof STRUCTURE_LIMITS): void {
  const limit = STRUCTURE_LIMITS[unit];
  if (count > limit)
    throw new ApiError('file_too_complex', `file exceeds the limit of ${limit} ${unit}`);
}
