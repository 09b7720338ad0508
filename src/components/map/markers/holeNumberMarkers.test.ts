import { createMapHole, createPoint, matchPoint } from '../../../../test/support/maps';
import { createHoleNumberMarkers } from './holeNumberMarkers';

const THEME = { colors: {} };
/** Its tee is 10 m from that of hole 1, and it plays due north. */
const SECOND_HOLE = createMapHole(2, {
  tee: createPoint(0, 10),
  centreLine: [createPoint(0, 10), createPoint(0, 360)],
  greenCentre: createPoint(0, 360),
});

function listPositions(metersPerPoint) {
  const camera = { centre: createPoint(0, 0), headingDegrees: 0, metersPerPoint };
  return createHoleNumberMarkers([createMapHole(1), SECOND_HOLE], null, camera, THEME).map(
    (marker) => marker.position,
  );
}

it('keeps numbers at their tees when they do not overlap', () => {
  expect(listPositions(0.4)).toEqual([matchPoint(0, 0), matchPoint(0, 10)]);
});

it('moves an overlapping number down its hole', () => {
  expect(listPositions(2)).toEqual([matchPoint(0, 0), matchPoint(0, 52)]);
});
