import { describe, expect, it } from 'vitest';

import { createHeronLakesCourse } from '../../dev/demoCourses/index.ts';
import { packHole } from './packHole.ts';

describe('packHole', () => {
  it('keeps every coordinate exactly', () => {
    const [hole] = createHeronLakesCourse().holes;

    expect({ ...packHole(hole) }).toEqual(hole);
  });
});
