import { describe, expect, it } from 'vitest';

import { pasteCard } from './cardPaste.ts';
import { getCard } from '../cards.ts';
import { createCourseDraft } from '../drafts.ts';

const COURSE = createCourseDraft({ name: 'Heron Lakes', timeZone: 'UTC', holeCount: 18 });
const PARS = [4, 5, 3, 4, 4, 3, 4, 5, 4, 4, 4, 3, 5, 4, 4, 3, 5, 4];
const LENGTHS = PARS.map((par) => par * 90);
const INDEXES = [7, 3, 15, 1, 11, 17, 9, 5, 13, 8, 2, 16, 6, 12, 4, 18, 10, 14];

function createLine(label, values, totals = ['', '', '']) {
  return [label, ...values.slice(0, 9), totals[0], ...values.slice(9), totals[1], totals[2]].join(
    '\t',
  );
}

function listPars({ holes }) {
  return holes.map(({ par }) => par);
}

describe('pasteCard', () => {
  it('reads rows with Out, In and Total columns', () => {
    const text = [
      createLine(
        'Hole',
        PARS.map((_par, index) => index + 1),
        ['Out', 'In', 'Total'],
      ),
      createLine('White 71.1/129', LENGTHS, ['3,240', '3,240', '6,480']),
      createLine('Par', PARS, [36, 36, 72]),
      createLine('S.I.', INDEXES),
    ].join('\n');

    const { course, skippedLabels } = pasteCard(COURSE, text, 1);

    expect(skippedLabels).toEqual([]);
    expect(course.holes).toMatchObject(
      PARS.map((par, index) => ({ par, strokeIndex: INDEXES[index] })),
    );
    expect(course.teeSets).toMatchObject([
      { lengthsMeters: LENGTHS, courseRating: 71.1, slope: 129 },
    ]);
  });

  it('reads one line for each hole', () => {
    const lines = PARS.map((par, index) => `${index + 1},${LENGTHS[index]},${par}`);
    const text = ['Hole,White,Par', ...lines.slice(0, 9), 'Out,3240,36', ...lines.slice(9)].join(
      '\r\n',
    );

    expect(listPars(pasteCard(COURSE, text, 1).course)).toEqual(PARS);
  });

  it('joins two nines that are separate blocks', () => {
    const text = `Par ${PARS.slice(0, 9).join(' ')} 36\n\nPar ${PARS.slice(9).join(' ')} 36 72`;

    expect(listPars(pasteCard(COURSE, text, 1).course)).toEqual(PARS);
  });

  it('converts yards and adds the tee set of a new colour', () => {
    const { course } = pasteCard(COURSE, createLine('Red', LENGTHS), 0.9144);

    expect(course.teeSets[1].name).toBe('Red');
    expect(course.teeSets[1].lengthsMeters[0]).toBe(329.2);
  });

  it.each([
    ['a row of their own', [createLine('Par', PARS), createLine("Ladies' par", PARS.with(0, 5))]],
    ['a cell with two values', [createLine('Par', PARS.with(0, '4/5'), ['36/37', 36, '72/73'])]],
  ])("reads the women's pars from %s", (_name, lines) => {
    const { course } = pasteCard(COURSE, lines.join('\n'), 1);

    expect(listPars(getCard(course, 'white', 'women'))).toEqual(PARS.with(0, 5));
    expect(listPars(getCard(course, 'white', 'men'))).toEqual(PARS);
  });

  it('names the rows that it cannot use, and changes nothing for them', () => {
    const text = [createLine('Pace', INDEXES), createLine('Par', INDEXES)].join('\n');

    expect(pasteCard(COURSE, text, 1)).toEqual({
      course: COURSE,
      usedLabels: [],
      skippedLabels: ['Pace', 'Par'],
    });
  });
});
