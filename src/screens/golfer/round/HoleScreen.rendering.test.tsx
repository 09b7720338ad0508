import { movePoint, MS_PER_MINUTE } from '@fairpace/domain';
import { act, screen } from '@testing-library/react-native';
import { Polygon } from 'react-native-maps';

import { Text } from '@/components/common';
import { setDistanceUnit } from '@/hooks/account/usePreferences';
import NativeMapView from '@/services/map/phone/NativeMapView';

import { MOCK_COURSE } from '../../../../dev/mock-server/handlers/courses/courses';
import { fixRecords } from '../../../../dev/mock-server/handlers/flights/fixes';
import { applyMockInputs } from '../../../../dev/mock-server/handlers/flights/flights';
import { renderRound } from '../../../../test/support/renderApp';

jest.mock('react-native-maps', () =>
  jest.requireActual('../../../../test/fakes/fakeReactNativeMaps'),
);
// Without the timer, only a GPS update can render the screen again.
jest.mock('@/hooks/common/useNow', () => ({ useNow: () => Date.now() }));

function emitPosition({ location }, metersFromTee, recordedAt) {
  location.emitPosition(movePoint(MOCK_COURSE.holes[0].tee, metersFromTee, 0), { recordedAt });
}

/** Returns a function that lists the elements of `type` that their parents have since rendered. */
function trackRenders(type) {
  const initialProps = new Set(screen.UNSAFE_getAllByType(type).map(({ props }) => props));
  return () => screen.UNSAFE_getAllByType(type).filter(({ props }) => !initialProps.has(props));
}

/** Renders the Hole view with the phone's map, and with a position recorded at `recordedAt`. */
async function renderWithPosition(recordedAt) {
  setDistanceUnit('meters');
  applyMockInputs([{ type: 'tee_off', at: Date.now() - 2 * MS_PER_MINUTE }]);
  const services = await renderRound({ services: { MapView: NativeMapView } });
  const client = await services.flightRuntime.loadClient();
  await act(async () => emitPosition(services, 100, recordedAt));
  await act(() => client.synchronizeFlight());
  return { ...services, client };
}

describe('a GPS update', () => {
  it('renders no text but that of the distances', async () => {
    const recordedAt = Date.now();
    const services = await renderWithPosition(recordedAt);
    const listRenderedTexts = trackRenders(Text);

    await act(async () => emitPosition(services, 110, recordedAt));

    expect(listRenderedTexts().map(({ props }) => props.children)).toEqual([
      'Centre',
      240,
      'm',
      'Back',
      255,
      'Front',
      225,
    ]);
  });

  it('renders no polygon, also when it is uploaded as a fix', async () => {
    // A position from before the round's start is displayed, but is not uploaded.
    const services = await renderWithPosition(Date.now() - 20_000);
    const listRenderedPolygons = trackRenders(Polygon);

    await act(async () => emitPosition(services, 110, Date.now()));
    await act(() => services.client.sender.flushOutbox());

    expect(fixRecords.batches.flatMap(({ fixes }) => fixes)).toHaveLength(1);
    expect(listRenderedPolygons()).toEqual([]);
  });
});
