import { createHoleDraft } from '@fairpace/domain';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { projectPosition, unprojectOffset } from '@/services/map/camera';
import SvgMapView from '@/services/map/svg/SvgMapView';

import {
  createMapHole,
  createMapWrapper,
  createPoint,
  matchPoint,
} from '../../../test/support/maps';
import CourseMap from './CourseMap';
import * as flightPillModule from './markers/FlightPill';
import { getMarkerBox, isOverlapping } from './markers/labelBoxes';

const HOLES = range(1, 10).map((number) => createMapHole(number));

const getMap = () => screen.getByTestId('map');
/** The centre of the area above the controls, in Jest's portrait window. */
const getFramedCentre = () => unprojectOffset({ x: 0, y: -12 }, getMap().props.camera);
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function createFlight(overrides = {}) {
  return {
    id: 'flight-1',
    label: '7:50',
    position: createPoint(200, 0),
    status: 'behind',
    deltaMin: 9,
    ...overrides,
  };
}

function renderCourseMap(overrides = {}, MapView = undefined) {
  const props = {
    courseId: 'course-1',
    holes: HOLES,
    attribution: null,
    isNorthUp: true,
    ...overrides,
  };
  render(<CourseMap {...props} />, { wrapper: createMapWrapper(MapView) });
  return (changes) => screen.rerender(<CourseMap {...props} {...changes} />);
}

afterEach(() => jest.restoreAllMocks());

it('names the status and delta of a flight, and reports a press on it', () => {
  const onFlightPress = jest.fn();
  renderCourseMap({ flights: [createFlight()], onFlightPress });

  pressButton('Flight 7:50, +9 min, Behind');

  expect(onFlightPress).toHaveBeenCalledWith('flight-1');
});

it("renders only one of 60 pills again after one flight's update", () => {
  const renderPill = jest.spyOn(flightPillModule, 'default');
  const flights = range(60).map((index) =>
    createFlight({
      id: `flight-${index}`,
      position: createPoint((index % 4) * 110, Math.floor(index / 4) * 50),
    }),
  );
  const updateMap = renderCourseMap({ flights, onFlightPress: () => {} }, SvgMapView);
  renderPill.mockClear();

  updateMap({ flights: flights.with(7, { ...flights[7], deltaMin: 8 }), onFlightPress: () => {} });

  expect(renderPill.mock.calls.map(([{ text }]) => text)).toEqual(['7:50 +8']);
});

it('moves to a selected flight that is out of view', () => {
  const updateMap = renderCourseMap({ flights: [createFlight()] });
  pressButton('Zoom in');

  updateMap({ selectedFlightId: 'flight-1' });

  expect(getMap().props.camera.centre).toEqual(matchPoint(200, 0));
});

it('zooms from where the user has moved the map', () => {
  renderCourseMap();
  fireEvent(getMap(), 'cameraChange', {
    centre: createPoint(10, 20),
    metersPerPoint: 3,
    headingDegrees: 0,
  });

  pressButton('Zoom out');

  expect(getMap().props.camera).toMatchObject({ centre: matchPoint(10, 20), metersPerPoint: 6 });
});

it('returns to the whole course', () => {
  renderCourseMap();
  const { camera } = getMap().props;
  pressButton('Zoom in');

  pressButton('Show the whole course');

  expect(getMap().props.camera).toEqual(camera);
});

it("keeps the user's zoom when the map is resized", () => {
  renderCourseMap();
  pressButton('Zoom in');
  const { camera } = getMap().props;

  fireEvent(getMap(), 'layout', { nativeEvent: { layout: { width: 500, height: 500 } } });

  expect(getMap().props.camera).toBe(camera);
});

it('keeps the camera while the holes are edited', () => {
  const updateMap = renderCourseMap();
  const { camera } = getMap().props;

  updateMap({ holes: HOLES.with(8, { ...HOLES[8], tee: createPoint(0, 1200) }) });

  expect(getMap().props.camera).toBe(camera);
});

it('frames the selected hole', () => {
  renderCourseMap({ selectedHoleNumber: 2 });

  expect(getFramedCentre()).toEqual(matchPoint(182.5, 100));
});

it('frames the course to the left of the controls on a landscape map', () => {
  renderCourseMap({ selectedHoleNumber: 2 });

  fireEvent(getMap(), 'layout', { nativeEvent: { layout: { width: 900, height: 600 } } });

  expect(unprojectOffset({ x: -18, y: 6 }, getMap().props.camera)).toEqual(matchPoint(182.5, 100));
});

it('shows the centre of a draft that has no positions', () => {
  renderCourseMap({ holes: [createHoleDraft(1)], centre: createPoint(40, 40) });

  expect(getFramedCentre()).toEqual(matchPoint(40, 40));
});

it('shows the world for a draft without a centre', () => {
  renderCourseMap({ holes: [createHoleDraft(1)] });

  expect(getMap().props.camera.metersPerPoint).toBeGreaterThan(10_000);
});

it('gives holes that share a tee one label', () => {
  renderCourseMap({ holes: [HOLES[0], { ...HOLES[0], number: 10, label: '10' }] });

  expect(screen.getByText('1/10')).toBeOnTheScreen();
});

it('turns a long course to fill a landscape panel', () => {
  renderCourseMap({ isNorthUp: false });

  fireEvent(getMap(), 'layout', { nativeEvent: { layout: { width: 1200, height: 500 } } });

  const { x, y } = projectPosition(HOLES[8].tee, getMap().props.camera);
  expect(Math.abs(x)).toBeGreaterThan(2 * Math.abs(y));
  expect(screen.getByLabelText('Direction of north')).toBeOnTheScreen();
});

it('keeps pills off the hole numbers', () => {
  const flights = HOLES.map(({ number }) =>
    createFlight({ id: `flight-${number}`, position: createPoint(10, number * 100 - 115) }),
  );
  renderCourseMap({ flights });

  const { markers, camera } = getMap().props;
  const listBoxes = (prefix) =>
    markers.filter(({ id }) => id.startsWith(prefix)).map((marker) => getMarkerBox(marker, camera));
  const coveredNumbers = listBoxes('hole').filter((number) =>
    listBoxes('flight').some((pill) => isOverlapping(pill, number, -flightPillModule.PILL_MARGIN)),
  );
  expect(coveredNumbers).toEqual([]);
});

it.each([
  [{ isHeldUp: true }, 'Flight 7:50, +9 min, Behind, held up', 'outlined'],
  [{ isCauseUnknown: true }, 'Flight 7:50, +9 min, Behind, cause unclear', 'tinted'],
  [{ isEstimated: true, deltaMin: null }, 'Flight 7:50, estimated position', 'dashed'],
])('marks a flight with %j', (values, label, variant) => {
  renderCourseMap({ flights: [createFlight(values)] });

  const marker = getMap().props.markers.find(({ id }) => id === 'flight-1');
  expect([marker.accessibilityLabel, marker.content.props.variant]).toEqual([label, variant]);
});

it('shades the holes on which a delay starts', () => {
  renderCourseMap({ delaySections: [{ holeNumbers: [8, 9] }] });

  expect(getMap().props.layers.at(-1)).toMatchObject({ id: 'delays', polygons: { length: 2 } });
});

it('draws trees below the fairways, and paths as lines', () => {
  const scenery = [
    { type: 'tree', points: [createPoint(100, 40)] },
    { type: 'path', points: [createPoint(0, 40), createPoint(90, 40)] },
  ];

  renderCourseMap({ scenery });

  const { layers, lines } = getMap().props;
  expect(layers.slice(0, 3).map(({ id }) => id)).toEqual(['first-cut', 'trees', 'fairways']);
  expect(lines[0].points).toEqual(scenery[1].points);
});
