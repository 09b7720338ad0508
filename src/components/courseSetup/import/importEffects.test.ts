import { createCourseDraft, createHoleDraft } from '@fairpace/domain';

import { listOtherCombinations, listReplacementWarnings } from './importEffects';

function createDraft(hole, values) {
  const holes = [{ ...createHoleDraft(1), par: 4, strokeIndex: 1, ...hole }];
  return createCourseDraft({ name: 'Dunes', timeZone: 'UTC', holeCount: 9, holes, ...values });
}

it('warns that par times are reset', () => {
  expect(listReplacementWarnings(createDraft({ parTimeMin: 15 }), createDraft())).toEqual([
    'Your par times on hole 1 are reset to the defaults.',
  ]);
});

it('warns that stroke indexes are replaced', () => {
  expect(listReplacementWarnings(createDraft({ strokeIndex: 7 }), createDraft())).toEqual([
    'The import replaces your stroke indexes on hole 1.',
  ]);
});

it('does not warn about values that stay', () => {
  expect(listReplacementWarnings(createDraft(), createDraft())).toEqual([]);
});

it('lists the combinations that share a nine', () => {
  const courses = [['Red', 'White'], ['Blue', 'Red'], ['North', 'South'], []].map((names) => ({
    course: createDraft({}, { nines: names.map((name) => ({ name })) }),
  }));

  expect(listOtherCombinations(courses, courses[0])).toEqual([courses[1].course]);
});
