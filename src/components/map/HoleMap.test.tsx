import { createCirclePolygon, listHazardsAhead } from '@fairpace/domain';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { projectPosition } from '@/services/map/camera';

import {
  createMapHole,
  createMapWrapper,
  createPoint,
  createRectangle,
  matchPoint,
} from '../../../test/support/maps';
import HoleMap from './HoleMap';
import { getMarkerBox, isOverlapping } from './markers/labelBoxes';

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
  renderHoleMap({ position: null, insets: { top: 80, right: 0, bottom: 50, left: 120 } });

  expect(getScreenPoint(0, 0)).toEqual({ x: 260, y: 522 });
  expect(getScreenPoint(365, 0)).toEqual({ x: 260, y: 116 });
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

it('keeps the layers when the position changes', () => {
  const updateMap = renderHoleMap();
  const { layers } = getMap().props;

  updateMap({ position: createPoint(260, 5) });

  expect(getMap().props.layers).toBe(layers);
});

it('frames from the golfer to the green and follows the golfer', () => {
  const updateMap = renderHoleMap();

  updateMap({ position: createPoint(250, 0) });

  expect(getScreenPoint(250, 0)).toEqual({ x: 200, y: 572 });
});

it('does not follow GPS noise', () => {
  const updateMap = renderHoleMap();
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

  renderHoleMap({ hole: createMapHole(1, { greenPolygon }), position: null });

  expect(getScreenPoint(350, -5).x).toBe(200);
});

it('shows the whole hole on request', () => {
  renderHoleMap();

  pressButton('Show the whole hole');

  expect(getScreenPoint(0, 0)).toEqual({ x: 200, y: 572 });
});

it('shows the green large from beside it, with its depth and that of the flag', () => {
  renderHoleMap({ position: createPoint(325, 0), flag: createPoint(344, 4) });

  expect(getScreenPoint(335, 0).y - getScreenPoint(365, 0).y).toBeGreaterThan(250);
  expect(screen.getByLabelText('Green 30 m deep. Flag 9 from front')).toBeOnTheScreen();
});

describe('the distance arcs', () => {
  const listArcs = () => getMap().props.lines.filter(({ id }) => id.startsWith('arc'));

  it("cross the hole at 100, 150 and 200 in the golfer's unit", () => {
    renderHoleMap({ position: null, unit: 'yards' });

    expect(listArcs().map(({ points }) => points[6])).toEqual([
      matchPoint(258.6, 0),
      matchPoint(212.8, 0),
      matchPoint(167.1, 0),
    ]);
  });

  it('end at the golfer', () => {
    renderHoleMap({ position: createPoint(200, 0) });

    expect(listArcs().map(({ id }) => id)).toEqual(['arc-100']);
  });
});

describe('the hazard labels', () => {
  function renderBunkers(centres, overrides) {
    const hazards = centres.map(([east, north]) => ({
      type: 'bunker',
      polygon: createCirclePolygon(createPoint(east, north), 4),
      innerRings: [],
    }));
    const hole = createMapHole(1, { hazards });
    renderHoleMap({
      hole,
      position: null,
      hazards: listHazardsAhead(hole.tee, hole),
      ...overrides,
    });
    const { markers, camera } = getMap().props;
    return markers
      .filter(({ id }) => id.startsWith('hazard'))
      .map((marker) => ({ ...marker.content.props, ...getMarkerBox(marker, camera) }));
  }

  it("show the carry over the reach, on the hazard's side of the hole", () => {
    const [label] = renderBunkers([[230, 20]]);

    expect(label).toMatchObject({ upperText: '234', lowerText: '226' });
    expect(label.centre.x + 200).toBeLessThan(getScreenPoint(230, 20).x);
  });

  it('cover a cluster with one, from its first reach to its last carry', () => {
    const labels = renderBunkers([220, 228, 236].map((east) => [east, 20]));

    expect(labels).toMatchObject([{ upperText: '240', lowerText: '216' }]);
  });

  it('do not overlap', () => {
    const labels = renderBunkers([200, 220, 240, 260].map((east) => [east, 20]));

    const overlapCounts = labels.map(
      (label) => labels.filter((other) => other !== label && isOverlapping(label, other, 0)).length,
    );
    expect(overlapCounts).toEqual([0, 0, 0, 0]);
  });

  it('stay off the panel', () => {
    const [{ centre, width }] = renderBunkers([[100, 30]], { panel: { width: 240, height: 600 } });

    expect(centre.x + 200 - width / 2).toBeGreaterThanOrEqual(240);
  });
});

it('fills a wood beside the hole with crowns, but not its clearing', () => {
  const scenery = [
    { type: 'wood', points: createRectangle([0, 300], [40, 80]) },
    { type: 'clearing', points: createRectangle([0, 200], [40, 80]) },
  ];

  renderHoleMap({ scenery });

  const crowns = getMap().props.layers.filter(({ id }) => id.startsWith('crowns'));
  const longitudes = crowns.flatMap(({ polygons }) => polygons.flat()).map(({ lng }) => lng);
  expect(longitudes).not.toEqual([]);
  expect(Math.min(...longitudes)).toBeGreaterThan(createPoint(190, 0).lng);
});
