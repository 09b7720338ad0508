import { fireEvent, render, screen } from '@testing-library/react-native';

import { projectPosition } from '@/services/map/camera';

import {
  createMapHole,
  createMapWrapper,
  createPoint,
  createRectangle,
} from '../../../test/support/maps';
import HoleMap from './HoleMap';

const HOLES = [createMapHole(1), createMapHole(2)];

const getMap = () => screen.getByTestId('map');
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function renderHoleMap(overrides = {}) {
  const props = {
    hole: HOLES[0],
    holes: HOLES,
    teeSetId: null,
    unit: 'meters',
    flag: null,
    position: createPoint(200, 0),
    attribution: null,
    ...overrides,
  };
  render(<HoleMap {...props} />, { wrapper: createMapWrapper() });
  fireEvent(getMap(), 'layout', { nativeEvent: { layout: { width: 400, height: 600 } } });
  return (changes) => screen.rerender(<HoleMap {...props} {...changes} />);
}

function getScreenPoint(east, north) {
  const { x, y } = projectPosition(createPoint(east, north), getMap().props.camera);
  return { x: Math.round(x + 200), y: Math.round(y + 300) };
}

it('fits the tee at the bottom and the green at the top, clear of the insets', () => {
  renderHoleMap({ insets: { top: 80, right: 0, bottom: 50, left: 120 } });

  expect(getScreenPoint(0, 0)).toEqual({ x: 260, y: 522 });
  expect(getScreenPoint(365, 0)).toEqual({ x: 260, y: 108 });
});

it('shows no flag until one is set', () => {
  const updateMap = renderHoleMap();
  expect(screen.queryByLabelText('Flag')).toBeNull();

  updateMap({ flag: createPoint(355, 0) });

  expect(screen.getByLabelText('Flag')).toBeOnTheScreen();
});

it('labels both legs of a tapped target', () => {
  renderHoleMap({ flag: createPoint(353, 0) });

  fireEvent.press(getMap(), createPoint(282, 0));

  expect(screen.getByLabelText('82 m to the target')).toHaveTextContent('82 m');
  expect(screen.getByLabelText('71 m from the target to the flag')).toHaveTextContent('71 m');
});

it("measures in the golfer's unit", () => {
  renderHoleMap({ unit: 'yards' });

  fireEvent.press(getMap(), createPoint(300, 0));

  expect(screen.getByText('109 yd')).toBeOnTheScreen();
});

it('measures from the tee without a position', () => {
  renderHoleMap({ position: null });

  fireEvent.press(getMap(), createPoint(120, 0));

  expect(screen.getByLabelText('120 m to the target')).toBeOnTheScreen();
});

it('removes the target when it is tapped again', () => {
  renderHoleMap();
  fireEvent.press(getMap(), createPoint(282, 0));

  fireEvent.press(getMap(), createPoint(284, 2));

  expect(screen.queryByLabelText(/to the target/)).toBeNull();
});

it.each([
  ['on the next hole', { hole: HOLES[1] }],
  ['while distances are hidden', { canMeasure: false }],
])('shows no target %s', (_, changes) => {
  const updateMap = renderHoleMap();
  fireEvent.press(getMap(), createPoint(282, 0));

  updateMap(changes);

  expect(screen.queryByLabelText(/to the target/)).toBeNull();
});

it('keeps the layers and camera when the position changes', () => {
  const updateMap = renderHoleMap();
  const { layers, camera } = getMap().props;

  updateMap({ position: createPoint(260, 5) });

  expect(getMap().props.layers).toBe(layers);
  expect(getMap().props.camera).toBe(camera);
});

it('frames from the golfer to the green and follows the golfer', () => {
  const updateMap = renderHoleMap();

  pressButton('Zoom in from me to the green');
  updateMap({ position: createPoint(250, 0) });

  expect(getScreenPoint(250, 0)).toEqual({ x: 200, y: 572 });
});

it('does not follow GPS noise', () => {
  const updateMap = renderHoleMap();
  pressButton('Zoom in from me to the green');
  const { camera } = getMap().props;

  updateMap({ position: createPoint(204, 3) });

  expect(getMap().props.camera).toBe(camera);
});

it('offers to recentre after the golfer has moved the map', () => {
  renderHoleMap();

  fireEvent(getMap(), 'cameraChange', { ...getMap().props.camera, metersPerPoint: 9 });

  expect(screen.getByRole('button', { name: 'Recentre the map' })).toBeOnTheScreen();
});

it('offers no satellite view on a map without imagery', () => {
  renderHoleMap();

  expect(screen.queryByRole('button', { name: 'Show satellite view' })).toBeNull();
});

it('draws only the mapped shapes over imagery', () => {
  renderHoleMap();
  fireEvent(getMap(), 'ready', { hasImagery: true });

  pressButton('Show satellite view');

  expect(getMap().props.layers.map(({ id }) => id)).toEqual(['fairways', 'tee-boxes', 'greens']);
});

it('credits the imagery while it is shown', () => {
  renderHoleMap();
  fireEvent(getMap(), 'ready', { hasImagery: true, imageryAttribution: '© Aerial Survey' });
  expect(screen.queryByText('© Aerial Survey')).toBeNull();

  pressButton('Show satellite view');

  expect(screen.getByText('© Aerial Survey')).toBeOnTheScreen();
});

it("shows the course's attribution", () => {
  renderHoleMap({ attribution: '© OpenStreetMap contributors' });

  expect(screen.getByRole('link', { name: '© OpenStreetMap contributors' })).toBeOnTheScreen();
});

it("leaves the other hole's half of a double green out of the framing", () => {
  const greenPolygon = createRectangle([335, 365], [-10, 90]);

  renderHoleMap({ hole: createMapHole(1, { greenPolygon }) });

  expect(getScreenPoint(350, -5).x).toBe(200);
});
