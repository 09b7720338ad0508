import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { movePoint } from '../geometry/index.ts';
import { countPhysicalHoles } from './courseLayout.ts';

function buildHoles(greenIndexes) {
  return greenIndexes.map((index) => ({
    greenCentre: movePoint({ lat: 52, lng: -1 }, index * 200, 90),
  }));
}

describe('countPhysicalHoles', () => {
  it('is 9 for a nine-hole course', () => {
    expect(countPhysicalHoles(buildHoles(range(9)))).toBe(9);
  });

  it('is 9 when holes 10 to 18 use the greens of holes 1 to 9', () => {
    expect(countPhysicalHoles(buildHoles([...range(9), ...range(9)]))).toBe(9);
  });

  it('is 18 when only holes 9 and 18 share a green', () => {
    expect(countPhysicalHoles(buildHoles([...range(17), 8]))).toBe(18);
  });
});
