import { expect, it } from 'vitest';

import { movePoint } from '../../geometry/index.ts';
import { createHoleDraft, findPlacementProblem } from '../index.ts';

const TEE = { lat: 52, lng: 0 };
const GREEN = movePoint(TEE, 300, 0);
const HOLES = [{ ...createHoleDraft(1), tee: TEE, greenCentre: GREEN }, createHoleDraft(2)];

it.each([
  ['a green at its own tee', 1, 'greenCentre', movePoint(TEE, 12, 90), /tee of hole 1/],
  ['a tee at its own green', 1, 'tee', GREEN, /green of hole 1/],
  ['a tee at the previous green', 2, 'tee', GREEN, /green of hole 1/],
])('refuses %s', (_, holeNumber, kind, point, expectedMessage) => {
  expect(findPlacementProblem(HOLES, holeNumber, { kind }, point)).toMatch(expectedMessage);
});

it('accepts a tee beside the previous green', () => {
  expect(findPlacementProblem(HOLES, 2, { kind: 'tee' }, movePoint(GREEN, 15, 90))).toBeNull();
});
