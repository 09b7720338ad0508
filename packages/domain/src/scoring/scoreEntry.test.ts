import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  applyHoleSkip,
  applyScoreCorrection,
  applyScoreEdit,
  createScoreEntry,
  isEditSuperseded,
} from './scoreEntry.ts';
import { CLEARED_SCORE } from './scoreFields.ts';

function applyOperations(...operations) {
  return operations.reduce(
    (entry, operation) =>
      'skippedAt' in operation
        ? applyHoleSkip(entry, operation.skippedAt)
        : applyScoreEdit(entry, operation),
    createScoreEntry(1),
  );
}

describe('applyScoreEdit', () => {
  it('keeps a newer edit when an older one arrives after it', () => {
    const entry = applyOperations({ editedAt: 2, strokes: 4 }, { editedAt: 1, strokes: 7 });

    expect(entry.strokes).toBe(4);
  });

  it('keeps the fields that an edit omits', () => {
    const entry = applyOperations(
      { editedAt: 1, strokes: 4, putts: 2, fairway: 'hit', penalties: 1 },
      { editedAt: 2, strokes: 5 },
    );

    expect(entry).toMatchObject({ strokes: 5, putts: 2, fairway: 'hit', penalties: 1 });
  });

  it('takes the fields of an older edit that no newer edit has', () => {
    const entry = applyOperations(
      { editedAt: 2, strokes: 5 },
      { editedAt: 1, strokes: 4, putts: 2 },
    );

    expect(entry).toMatchObject({ strokes: 5, putts: 2 });
  });

  it('does not restore a cleared entry from an older edit', () => {
    const entry = applyOperations(
      { editedAt: 2, ...CLEARED_SCORE },
      { editedAt: 1, strokes: 4, putts: 2 },
    );

    expect(entry).toMatchObject({ status: 'unscored', strokes: null, putts: null });
  });

  it('makes putts unrecorded when strokes fall below them', () => {
    const entry = applyOperations(
      { editedAt: 1, strokes: 5, putts: 3 },
      { editedAt: 2, strokes: 2 },
    );

    expect(entry).toMatchObject({ strokes: 2, putts: null });
  });

  it('makes penalties unrecorded when separate edits leave no stroke for them', () => {
    const entry = applyScoreEdit(createScoreEntry(1), { strokes: 2, putts: 2, editedAt: 1 });

    expect(applyScoreEdit(entry, { penalties: 4, editedAt: 2 })).toMatchObject({
      putts: 2,
      penalties: null,
    });
  });

  it('restores putts when mistyped strokes are corrected', () => {
    const entry = applyOperations(
      { editedAt: 1, strokes: 5, putts: 3 },
      { editedAt: 2, strokes: 1 },
      { editedAt: 3, strokes: 6 },
    );

    expect(entry).toMatchObject({ strokes: 6, putts: 3 });
  });

  it('shows neither strokes nor putts after picking up', () => {
    const entry = applyOperations(
      { editedAt: 1, strokes: 5, putts: 2 },
      { editedAt: 2, strokes: 'picked_up' },
    );

    expect(entry).toMatchObject({ status: 'picked_up', strokes: null, putts: null });
  });

  it('retains only the latest edit of each field', () => {
    const entry = applyOperations(
      { editedAt: 1, putts: 2 },
      { editedAt: 2, strokes: 4 },
      { editedAt: 3, strokes: 5 },
    );

    expect(entry.edits).toEqual([
      { editedAt: 3, strokes: 5 },
      { editedAt: 1, putts: 2 },
    ]);
  });
});

describe('isEditSuperseded', () => {
  it.each([
    ['a repeated edit', { editedAt: 2, strokes: 4 }, true],
    ['an older edit of the same field', { editedAt: 1, strokes: 7 }, true],
    ['an older edit of another field', { editedAt: 1, putts: 2 }, false],
    ['a newer edit', { editedAt: 3, strokes: 4 }, false],
  ])('classifies %s', (_description, edit, expected) => {
    expect(isEditSuperseded(applyOperations({ editedAt: 2, strokes: 4 }), edit)).toBe(expected);
  });
});

describe('applyHoleSkip', () => {
  it('marks an unscored hole as skipped', () => {
    expect(applyOperations({ skippedAt: 5 }).status).toBe('skipped');
  });

  it('yields to an earlier score that arrives after it', () => {
    const entry = applyOperations({ skippedAt: 5 }, { editedAt: 1, strokes: 4 });

    expect(entry).toMatchObject({ status: 'holed', strokes: 4 });
  });

  it('is removed by a later clear', () => {
    expect(applyOperations({ skippedAt: 5 }, { editedAt: 6, ...CLEARED_SCORE }).status).toBe(
      'unscored',
    );
  });
});

describe('applyScoreCorrection', () => {
  it('replaces an edit with a later time', () => {
    const entry = applyOperations({ editedAt: 9, strokes: 4, putts: 2 });

    expect(applyScoreCorrection(entry, { strokes: 6 }, 5)).toMatchObject({
      strokes: 6,
      putts: 2,
      correctedAt: 5,
    });
  });

  it('locks the entry against later edits', () => {
    const entry = applyScoreCorrection(createScoreEntry(1), { strokes: 6 }, 5);

    expect(applyScoreEdit(entry, { editedAt: 9, strokes: 3, putts: 1 })).toMatchObject({
      strokes: 6,
      putts: null,
    });
  });
});

describe('any sequence of edits and skips', () => {
  const PARAMETERS = { seed: 1, numRuns: 1000 };
  // The range is small so that equal times are common.
  const timestamp = fc.nat(4);
  const edit = fc.record(
    {
      editedAt: timestamp,
      strokes: fc.oneof(fc.integer({ min: 1, max: 15 }), fc.constantFrom('picked_up', null)),
      putts: fc.option(fc.nat(15)),
      fairway: fc.constantFrom('hit', 'left', 'right', 'na', null),
      penalties: fc.option(fc.nat(5)),
    },
    { requiredKeys: ['editedAt'] },
  );
  const operations = fc.array(fc.oneof(edit, edit, fc.record({ skippedAt: timestamp })));

  it('gives the same entry when reordered and repeated', () => {
    const deliveries = operations.chain((original) =>
      fc.tuple(
        fc.constant(original),
        fc.shuffledSubarray([...original, ...original], { minLength: 2 * original.length }),
      ),
    );

    fc.assert(
      fc.property(deliveries, ([original, shuffled]) => {
        expect(applyOperations(...shuffled)).toEqual(applyOperations(...original));
      }),
      PARAMETERS,
    );
  });

  it('never shows putts above strokes', () => {
    fc.assert(
      fc.property(operations, (sequence) => {
        const { strokes, putts } = applyOperations(...sequence);
        expect(putts ?? 0).toBeLessThanOrEqual(strokes ?? Infinity);
      }),
      PARAMETERS,
    );
  });
});
