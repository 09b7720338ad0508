import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  createContext,
  createInput,
  createRound,
  createSuspension,
  createWalk,
  getGreen,
  getPosition,
  getTee,
  reduceInputs,
} from '../../test/progressFactories.ts';
import { applyFlightInputs } from './applyFlightInput.ts';

const PROPERTY_OPTIONS = { seed: 20270612, numRuns: 100 };
const PROPERTY_TIMEOUT_MS = 60_000;

const context = createContext({
  plan: { holeCount: 9 },
  halfwayBreak: { afterHole: 3, maxMinutes: 5 },
  suspensions: [createSuspension(1500, 1600)],
});

const path = [
  createWalk([-300, -15], [-40, -80], getTee(1)),
  createRound(range(1, 10)),
  createWalk([2955, 3150], getGreen(9), getPosition(9, 450)),
].flat();

/** Never the exact time of a fix, so that the order of the inputs is defined. */
const seconds = fc.integer({ min: -300, max: 3150 }).map((value) => value + 0.5);
const noiseDegrees = fc.integer({ min: -180, max: 180 }).map((microdegrees) => microdegrees / 1e6);

/** The path with noise of up to about 20 m, and one period without signal. */
const noisyFixes = fc
  .tuple(
    fc.noShrink(
      fc.array(fc.tuple(noiseDegrees, noiseDegrees), {
        minLength: path.length,
        maxLength: path.length,
      }),
    ),
    fc.nat(path.length),
    fc.nat(60),
  )
  .map(([noise, gapIndex, gapLength]) =>
    path
      .map((fix, index) => ({
        ...fix,
        lat: fix.lat + noise[index][0],
        lng: fix.lng + noise[index][1],
      }))
      .filter((_fix, index) => index < gapIndex || index >= gapIndex + gapLength),
  );

const action = fc
  .oneof(
    fc.tuple(fc.constant('score'), seconds),
    fc.tuple(fc.constantFrom('tee_off', 'finish', 'resume'), seconds),
    fc.tuple(fc.constantFrom('set_hole', 'skip_hole'), seconds, fc.integer({ min: 1, max: 9 })),
  )
  .map((values) => createInput(...values));

/** Fixes, commands and scores in the order in which they happened. */
const liveInputs = fc
  .tuple(noisyFixes, fc.uniqueArray(action, { maxLength: 6, selector: (input) => input.at }))
  .map((groups) => groups.flat().sort((first, second) => first.at - second.at));

describe('applyFlightInput', { timeout: PROPERTY_TIMEOUT_MS }, () => {
  it('gives the same progress when each batch arrives twice', () => {
    fc.assert(
      fc.property(liveInputs, fc.integer({ min: 1, max: 80 }), (inputs, batchSize) => {
        const batches = range(0, inputs.length, batchSize).map((index) =>
          inputs.slice(index, index + batchSize),
        );

        const progress = reduceInputs(
          batches.flatMap((batch) => [batch, batch]),
          context,
        );

        expect(progress).toEqual(reduceInputs(inputs, context));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives the same progress when it is stored as JSON between batches', () => {
    fc.assert(
      fc.property(liveInputs, fc.nat(path.length), (inputs, splitIndex) => {
        const stored = JSON.stringify(reduceInputs(inputs.slice(0, splitIndex), context));

        const progress = applyFlightInputs(JSON.parse(stored), inputs.slice(splitIndex), context);

        expect(progress).toEqual(reduceInputs(inputs, context));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('ignores earlier inputs that arrive again in any order', () => {
    const inputsWithRepeats = liveInputs.chain((inputs) =>
      fc.tuple(fc.constant(inputs), fc.shuffledSubarray(inputs)),
    );
    fc.assert(
      fc.property(inputsWithRepeats, ([inputs, repeats]) => {
        expect(reduceInputs([inputs, repeats], context)).toEqual(reduceInputs(inputs, context));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives the same hole logs when a timeout precedes the late inputs', () => {
    fc.assert(
      fc.property(liveInputs, fc.nat(path.length), (inputs, offlineIndex) => {
        const timeoutCheck = createInput('check_timeout', 4 * 3600);

        const progress = reduceInputs(
          [
            inputs.slice(0, offlineIndex),
            inputs.slice(offlineIndex).flatMap((input) => [timeoutCheck, input]),
          ],
          context,
        );

        expect(progress.holeLogs).toEqual(reduceInputs(inputs, context).holeLogs);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps the hole logs consecutive and in time order for inputs in any order', () => {
    const shuffledInputs = liveInputs.chain((inputs) => fc.shuffledSubarray(inputs));
    fc.assert(
      fc.property(fc.oneof(liveInputs, shuffledInputs), (inputs) => {
        const { holeLogs } = reduceInputs(inputs, context);

        holeLogs.forEach((holeLog, index) => {
          expect(holeLog.holeNumber).toBe(index + 1);
          expect(holeLog.enteredAt).toBe(holeLogs[index - 1]?.leftAt ?? holeLog.enteredAt);
          expect(holeLog.leftAt ?? Infinity).toBeGreaterThanOrEqual(holeLog.enteredAt);
        });
      }),
      PROPERTY_OPTIONS,
    );
  });
});
