import { createCourseDraft } from '@fairpace/domain';

import { placePoints } from './placePoints';

const CENTRE = { kind: 'centre' };
const SYDNEY = { lat: -33.9, lng: 151.22 };

function createDraft(values) {
  return createCourseDraft({ name: 'Dunes', timeZone: 'Europe/London', holeCount: 9, ...values });
}

it("takes the time zone from the course's first position", () => {
  expect(placePoints(createDraft(), undefined, CENTRE, [SYDNEY]).timeZone).toBe('Australia/Sydney');
});

it('keeps a chosen time zone when the centre moves within the course', () => {
  const draft = createDraft({ centre: SYDNEY, timeZone: 'Australia/Brisbane' });

  const course = placePoints(draft, undefined, CENTRE, [{ ...SYDNEY, lat: -33.901 }]);

  expect(course.timeZone).toBe('Australia/Brisbane');
});

it('follows the correction of a centre that was far off', () => {
  const draft = createDraft({ centre: { lat: 52, lng: -1 } });

  expect(placePoints(draft, undefined, CENTRE, [SYDNEY]).timeZone).toBe('Australia/Sydney');
});
