import { movePoint } from '@fairpace/domain';

import { courseRecords, MOCK_COURSE } from '../../../dev/mock-server/handlers/courses/courses';
import { flightRecords } from '../../../dev/mock-server/handlers/flights/flights';
import { HOLES, playHole, startPhone } from '../../../test/support/flightScenario';
import { createActiveFlight } from './activeFlight';

function getActiveFlight(phone) {
  return phone.getState().activeFlight;
}

it("shows the par of the golfer's card, not the course's later one", async () => {
  const { userId, cachedFlight, progress } = (await startPhone()).getState();
  const course = { ...cachedFlight.course, holes: HOLES.with(0, { ...HOLES[0], par: 3 }) };

  const activeFlight = createActiveFlight(userId, { ...cachedFlight, course }, progress, []);

  expect(activeFlight.currentHole.par).toBe(4);
});

it('moves from hole 1 to hole 3 when hole 2 is closed', async () => {
  flightRecords.flight.plan.closedHoleNumbers = [2];
  const phone = await startPhone();

  await playHole(phone, 1);
  await playHole(phone, 3);

  const holeNumbers = getActiveFlight(phone).progress.holeLogs.map(({ holeNumber }) => holeNumber);
  expect(holeNumbers.slice(0, 2)).toEqual([1, 3]);
});

it("measures to the day's temporary green", async () => {
  const greenCentre = movePoint(HOLES[0].greenCentre, 40, 180);
  const dates = { firstDate: MOCK_COURSE.today, lastDate: MOCK_COURSE.today };
  const conditions = [
    { id: 'c', holeId: HOLES[0].id, type: 'temporary_green', greenCentre, ...dates },
  ];
  courseRecords.courses = [{ ...MOCK_COURSE, conditions }];

  const phone = await startPhone();

  expect(getActiveFlight(phone).currentHole.greenCentre).toEqual(greenCentre);
});
