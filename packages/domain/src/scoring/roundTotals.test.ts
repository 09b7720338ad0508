import { describe, expect, it } from 'vitest';

import { listHoleScores } from './holeScores.ts';
import { summarizeRound } from './roundTotals.ts';
import { applyHoleSkip, applyScoreEdit, createScoreEntry } from './scoreEntry.ts';

const PARS = [4, 5, 3, 4, 4, 3, 4, 5, 4];
const HOLES = [...PARS, ...PARS].map((par, index) => ({
  number: index + 1,
  par,
  strokeIndex: index + 1,
}));

function createCard(changesByHoleNumber, overrides = {}) {
  const entries = Object.entries(changesByHoleNumber).map(([holeNumber, changes]) =>
    applyScoreEdit(createScoreEntry(Number(holeNumber)), { editedAt: 1, ...changes }),
  );
  return { holes: HOLES, playingHandicap: null, entries, ...overrides };
}

describe('listHoleScores', () => {
  it('scores a picked-up hole as net double bogey', () => {
    const card = createCard({ 1: { strokes: 'picked_up' } }, { playingHandicap: 19 });

    expect(listHoleScores(card)[0]).toMatchObject({ status: 'picked_up', strokes: 8, toPar: 4 });
  });

  it('scores a skipped hole as double bogey without a handicap', () => {
    const card = createCard({}, { entries: [applyHoleSkip(createScoreEntry(2), 1)] });

    expect(listHoleScores(card)[1]).toMatchObject({ status: 'skipped', strokes: 7 });
  });

  it.each([
    [{ strokes: 4, putts: 2 }, true],
    [{ strokes: 5, putts: 3 }, true],
    [{ strokes: 4, putts: 1 }, false],
    [{ strokes: 3, putts: 0 }, false],
    [{ strokes: 4 }, null],
  ])('finds green in regulation on a par 4 with %j to be %s', (changes, expected) => {
    expect(listHoleScores(createCard({ 1: changes }))[0].isGreenInRegulation).toBe(expected);
  });

  it('treats "na" on a par 4 as unrecorded', () => {
    expect(listHoleScores(createCard({ 1: { fairway: 'na' } }))[0].fairway).toBeNull();
  });
});

describe('summarizeRound', () => {
  it('counts only scored holes against par', () => {
    const card = createCard({ 1: { strokes: 5 }, 2: { fairway: 'hit' }, 3: { strokes: 5 } });

    expect(summarizeRound(card)).toMatchObject({ gross: 10, toPar: 3, thru: 2, isComplete: false });
  });

  it('deducts handicap strokes on scored holes only', () => {
    const card = createCard({ 1: { strokes: 5 }, 18: { strokes: 5 } }, { playingHandicap: 10 });

    expect(summarizeRound(card)).toMatchObject({ net: 9, netToPar: 1 });
  });

  it('deducts the whole playing handicap from a complete card', () => {
    const scores = Object.fromEntries(HOLES.map((hole) => [hole.number, { strokes: 5 }]));

    expect(summarizeRound(createCard(scores, { playingHandicap: 21 }))).toMatchObject({
      gross: 90,
      net: 69,
      isComplete: true,
    });
  });

  it('does not add penalties to strokes', () => {
    expect(summarizeRound(createCard({ 1: { strokes: 6, penalties: 2 } }))).toMatchObject({
      gross: 6,
      penalties: 2,
    });
  });

  it('gives 2 points for fairways hit on two par 4s and one par 3', () => {
    const hit = { strokes: 4, fairway: 'hit' };

    expect(summarizeRound(createCard({ 1: hit, 3: hit, 4: hit }))).toMatchObject({
      fairwayPoints: 2,
      recordedFairwayCount: 2,
      remainingFairwayCount: 12,
    });
  });

  it('counts unrecorded putts and fairways as neither 0 nor a miss', () => {
    expect(summarizeRound(createCard({ 1: { strokes: 4 } }))).toMatchObject({
      putts: null,
      recordedGreenCount: 0,
      recordedFairwayCount: 0,
    });
  });

  it('totals putts and greens over the holes that have them', () => {
    const card = createCard({
      1: { strokes: 4, putts: 2 },
      2: { strokes: 5, putts: 1 },
      3: { strokes: 3 },
    });

    expect(summarizeRound(card)).toMatchObject({
      putts: 3,
      greenInRegulationCount: 1,
      recordedGreenCount: 2,
    });
  });
});
