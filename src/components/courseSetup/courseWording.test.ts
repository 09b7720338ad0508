import { createCourseDraft, createHoleDraft } from '@fairpace/domain';

import {
  describeChanges,
  describeHoles,
  describeProblems,
  formatHoleNumbers,
} from './courseWording';

const createHole = (number, values) => ({ ...createHoleDraft(number), ...values });

it('totals entered and default par times', () => {
  const holes = [createHole(1, { par: 4 }), createHole(2, { par: 3, parTimeMin: 9 })];

  expect(describeHoles(holes)).toBe('2 holes · Par 7 · Par time 23 min');
});

it.each([NaN, 7])('leaves the invalid par %d out of the totals', (par) => {
  const holes = [createHole(1, { par: 4 }), createHole(2, { par })];

  expect(describeHoles(holes)).toBe('2 holes · Par 4 · Par time 14 min');
});

it.each([
  [[3], 'hole 3'],
  [[3, 5, 7], 'holes 3, 5 and 7'],
  [[1, 2, 3, 4, 5, 6, 7], '7 holes'],
])('formats the hole numbers %j', (numbers, expected) => {
  expect(formatHoleNumbers(numbers)).toBe(expected);
});

it('joins the missing values into one line', () => {
  const problems = [
    { code: 'missing_value', field: 'strokeIndex' },
    { code: 'missing_value', field: 'greenCentre' },
    { code: 'self_crossing_polygon', message: 'A tee box crosses itself' },
  ];

  expect(describeProblems(problems)).toBe(
    'Missing: stroke index and green centre.\nA tee box crosses itself.',
  );
});

it('names the parts of a course that changed', () => {
  const base = createCourseDraft({ name: 'Curlew Nine', timeZone: 'UTC', holeCount: 9 });
  const changed = createCourseDraft({
    ...base,
    town: 'Eastmere',
    holes: [createHole(2, { par: 3 })],
  });

  expect(describeChanges(base, changed)).toBe('the details and hole 2');
});
