import { groupProblems } from './problemGroups';

function createMissingValue(holeNumber, field) {
  return { code: 'missing_value', holeNumber, field };
}

it('lists the holes that have the same problems once', () => {
  const problems = [
    createMissingValue(1, 'tee'),
    ...[1, 2, 3, 4, 7].map((holeNumber) => createMissingValue(holeNumber, 'par')),
  ];

  expect(groupProblems(problems)).toMatchObject([
    { title: 'Hole 1', description: 'Missing: tee and par.' },
    { title: 'Holes 2–4, 7', description: 'Missing: par.', firstProblem: { holeNumber: 2 } },
  ]);
});

it('lists a problem without a hole under "Course"', () => {
  const problem = { code: 'repeated_tee_set_name', holeNumber: null, message: 'Red is used twice' };

  expect(groupProblems([problem])).toMatchObject([{ title: 'Course' }]);
});
