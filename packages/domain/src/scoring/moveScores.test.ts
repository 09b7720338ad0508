import { expect, it } from 'vitest';

import { mapEntriesToNewStart, moveScores, redateMovedEdit } from './moveScores.ts';
import { applyHoleSkip, applyScoreEdit, createScoreEntry } from './scoreEntry.ts';
import { CLEARED_SCORE } from './scoreFields.ts';

const FIRST_TO_TENTH = new Map([[1, 10]]);

function createEntry(holeNumber, changes) {
  return applyScoreEdit(createScoreEntry(holeNumber), { ...changes, editedAt: 100 });
}

it('moves every value of a score and clears its old hole', () => {
  const values = { strokes: 6, putts: 2, fairway: 'left', penalties: 1 };

  expect(moveScores([createEntry(1, values)], FIRST_TO_TENTH, 200)).toMatchObject([
    { holeNumber: 1, status: 'unscored', putts: null, fairway: null, penalties: null },
    { holeNumber: 10, status: 'holed', ...values },
  ]);
});

it.each([
  ['picked_up', createEntry(1, { strokes: 'picked_up' })],
  ['skipped', applyHoleSkip(createScoreEntry(1), 100)],
  ['skipped', applyHoleSkip(createEntry(1, CLEARED_SCORE), 150)],
])('moves the status %s', (status, entry) => {
  expect(moveScores([entry], FIRST_TO_TENTH, 200)).toMatchObject([
    { status: 'unscored' },
    { status },
  ]);
});

it('keeps the old hole clear when its edit is repeated', () => {
  const [cleared] = moveScores([createEntry(1, { strokes: 6 })], FIRST_TO_TENTH, 200);

  expect(applyScoreEdit(cleared, { strokes: 6, editedAt: 100 }).strokes).toBeNull();
});

it('changes nothing on a card without a score on those holes', () => {
  expect(moveScores([createEntry(2, { strokes: 6 })], FIRST_TO_TENTH, 200)).toEqual([]);
});

it('keeps an edit made since the move over one that waited in an outbox', () => {
  const entry = applyScoreEdit(createScoreEntry(10), { strokes: 4, editedAt: 60_000 });

  const edit = redateMovedEdit(entry, { strokes: 6, editedAt: 100 });

  expect(applyScoreEdit(entry, edit).strokes).toBe(4);
});

function applyQueuedEdits(edits) {
  const [, movedEntry] = moveScores([createEntry(1, { strokes: 4 })], FIRST_TO_TENTH, 5000);
  return edits.reduce(
    (entry, edit) => applyScoreEdit(entry, redateMovedEdit(entry, edit)),
    movedEntry,
  );
}

it.each([
  [4, 50],
  [6, 150],
])('has %i strokes when a 6 from time %i follows a 4 from time 100', (strokes, editedAt) => {
  expect(applyQueuedEdits([{ strokes: 6, editedAt }]).strokes).toBe(strokes);
});

it('keeps the other fields of a queued edit whose strokes are superseded', () => {
  const entry = applyQueuedEdits([{ strokes: 6, putts: 2, editedAt: 50 }]);

  expect(entry).toMatchObject({ strokes: 4, putts: 2 });
});

it('orders two queued edits by their times, and not by their arrival', () => {
  const entry = applyQueuedEdits([
    { strokes: 7, editedAt: 300 },
    { strokes: 6, editedAt: 200 },
  ]);

  expect(entry.strokes).toBe(7);
});

it('applies a repeated queued edit once', () => {
  const edit = { strokes: 6, editedAt: 150 };

  expect(applyQueuedEdits([edit, edit])).toEqual(applyQueuedEdits([edit]));
});

it.each([
  [null, 50],
  [2, 150],
])('has %s putts when a 2 from time %i follows their clearing at time 100', (putts, editedAt) => {
  const source = createEntry(1, { strokes: 4, putts: null });
  const [, entry] = moveScores([source], FIRST_TO_TENTH, 5000);

  const edit = redateMovedEdit(entry, { putts: 2, editedAt });

  expect(applyScoreEdit(entry, edit).putts).toBe(putts);
});

it('moves a cleared hole, but not onto a hole that keeps its score', () => {
  const change = { oldOrder: [1, 2, 3, 4, 5, 6], newOrder: [4, 5, 6, 1, 2, 3] };
  const entries = [
    createEntry(1, CLEARED_SCORE),
    createEntry(2, CLEARED_SCORE),
    createEntry(5, { strokes: 4 }),
  ];

  expect(mapEntriesToNewStart(change, entries)).toEqual(new Map([[1, 4]]));
});
