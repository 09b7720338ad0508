import { movePoint, MS_PER_MINUTE } from '@fairpace/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range, uniq } from 'es-toolkit';
import { Dimensions } from 'react-native';

import IconButton from '@/components/common/controls/IconButton';
import ListRow from '@/components/common/lists/ListRow';
import StatTile from '@/components/common/StatTile';
import Text from '@/components/common/Text';
import MarkerContent from '@/services/map/MarkerContent';
import SvgMapView from '@/services/map/svg/SvgMapView';

import { MOCK_COURSE } from '../../../../dev/mock-server/handlers/courses/courses';
import { addMockLiveFlight } from '../../../../dev/mock-server/handlers/flights/liveFlights';
import { renderStaffScreen } from '../../../../test/support/renderApp';

function mockRenderSpy(modulePath) {
  const actual = jest.requireActual(modulePath);
  return { ...actual, __esModule: true, default: jest.fn(actual.default) };
}

jest.mock('@/components/common/controls/IconButton', () =>
  mockRenderSpy('@/components/common/controls/IconButton'),
);
jest.mock('@/components/common/Text', () => mockRenderSpy('@/components/common/Text'));
jest.mock('@/components/common/lists/ListRow', () =>
  mockRenderSpy('@/components/common/lists/ListRow'),
);
jest.mock('@/components/common/StatTile', () => mockRenderSpy('@/components/common/StatTile'));
jest.mock('@/services/map/MarkerContent', () => mockRenderSpy('@/services/map/MarkerContent'));
// A tick of the clock would count as a render that the update caused.
jest.mock('@/hooks/common/useNow', () => ({
  ...jest.requireActual('@/hooks/common/useNow'),
  useNow: () => jest.requireActual('react').useState(Date.now)[0],
}));

/** Wide enough that no marker displaces another. */
const GRID_SPACING_METERS = 220;

async function renderSixtyFlights() {
  Dimensions.set({ window: { width: 1440, height: 900, scale: 1, fontScale: 1 } });
  const [flight] = range(60).map((index) => {
    const columnOrigin = movePoint(MOCK_COURSE.centre, (index % 10) * GRID_SPACING_METERS, 90);
    const position = movePoint(columnOrigin, (Math.floor(index / 10) * GRID_SPACING_METERS) / 2, 0);
    return addMockLiveFlight({
      shotgunLabel: `${index + 1}A`,
      lastFix: { ...position, at: Date.now() },
    });
  });
  const { socket } = await renderStaffScreen('CourseOverview', {
    services: { MapView: SvgMapView },
  });
  await screen.findByText('60A ±0');
  await act(async () => {});

  function updateFlight(changes, isPositionOnly) {
    jest.clearAllMocks();
    const { id: flightId, version, lastFix } = Object.assign(flight, changes, { version: 2 });
    const update = { flightId, courseId: MOCK_COURSE.id, version, lastFix, isPositionOnly };
    act(() => socket.emit('flight:update', { flights: [update] }));
  }
  return { flight, updateFlight };
}

function listRenders() {
  return {
    rows: uniq(ListRow.mock.calls.map(([{ title }]) => title)),
    markers: uniq(MarkerContent.mock.calls.map(([{ marker }]) => marker.id)),
    tiles: StatTile.mock.calls.map(([{ label }]) => label),
  };
}

it('mounts only the first rows of 60 flights', async () => {
  await renderSixtyFlights();

  expect(screen.getAllByText(/ · Hole /)).toHaveLength(12);
});

it("renders only a flight's marker when it moves", async () => {
  const { flight, updateFlight } = await renderSixtyFlights();

  updateFlight({ lastFix: { ...movePoint(flight.lastFix, 10, 180), at: Date.now() } }, true);

  await waitFor(() => expect(MarkerContent).toHaveBeenCalled());
  expect(listRenders()).toEqual({ rows: [], markers: ['flight-1'], tiles: [] });
});

it('renders no heading or button of the header, filters, map or panel when a flight moves', async () => {
  const { flight, updateFlight } = await renderSixtyFlights();
  fireEvent.press(screen.getByText('2A · Hole 1'));
  await screen.findByText(/^A message alerts/);

  updateFlight({ lastFix: { ...movePoint(flight.lastFix, 10, 180), at: Date.now() } }, true);

  await waitFor(() => expect(MarkerContent).toHaveBeenCalled());
  expect(IconButton.mock.calls.map(([{ label }]) => label)).toEqual([]);
  expect(Text.mock.calls.filter(([{ headingLevel }]) => headingLevel)).toEqual([]);
});

it("renders only a flight's row and marker when its delta changes", async () => {
  const { flight, updateFlight } = await renderSixtyFlights();

  updateFlight(
    { holeLogs: [{ ...flight.holeLogs[0], enteredAt: Date.now() - 15 * MS_PER_MINUTE }] },
    false,
  );

  await screen.findByText('1A +1');
  expect(listRenders()).toEqual({ rows: ['1A · Hole 1'], markers: ['flight-1'], tiles: [] });
});

it("renders only a flight's row when it gets an unread reply", async () => {
  const { updateFlight } = await renderSixtyFlights();

  updateFlight({ unreadReplyCount: 1 }, false);

  await screen.findByLabelText(/1 unread reply$/);
  expect(listRenders()).toEqual({ rows: ['1A · Hole 1'], markers: [], tiles: [] });
});
