import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  createMapViewProps,
  createMapWrapper,
  createMarker,
  createPoint,
  matchPoint,
} from '../../../../test/support/maps';
import SvgMapView from './SvgMapView';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderMap(overrides = {}) {
  const props = createMapViewProps(overrides);
  render(<SvgMapView {...props} />, { wrapper: createMapWrapper() });
  return props;
}

const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

async function fireGesture(testId, events) {
  // The detector applies the latest callbacks asynchronously.
  await advanceTime(1);
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
}

const tapMap = (x, y) => fireGesture('map-tap', [{ state: State.ACTIVE, x, y }]);

it('reports the position of a tap', async () => {
  const { onPress } = renderMap();

  await tapMap(250, 200);

  expect(onPress).toHaveBeenCalledWith(matchPoint(50, 100));
});

it('moves the map with a pan', async () => {
  const { onPress } = renderMap();

  await fireGesture(
    'map-pan',
    [0, 0, 80, 80].map((translationX) => ({ translationX })),
  );
  await tapMap(200, 300);

  expect(onPress).toHaveBeenCalledWith(matchPoint(-80, 0));
});

it('zooms the map with a pinch', async () => {
  const { onPress } = renderMap();

  await fireGesture(
    'map-pinch',
    [1, 1, 2, 2].map((scale) => ({ scale, focalX: 200, focalY: 300 })),
  );
  await tapMap(300, 300);

  expect(onPress).toHaveBeenCalledWith(matchPoint(50, 0));
});

it('moves to a new camera', async () => {
  const props = renderMap();

  screen.rerender(
    <SvgMapView {...props} camera={{ ...props.camera, centre: createPoint(70, 0) }} />,
  );
  await advanceTime(1000);
  await tapMap(200, 300);

  expect(props.onPress).toHaveBeenCalledWith(matchPoint(70, 0));
});

it('reports a press on a pressable marker', () => {
  const { onMarkerPress } = renderMap({
    markers: [
      createMarker({ id: 'flight-1', isPressable: true, accessibilityLabel: '7:50 flight' }),
    ],
  });

  fireEvent.press(screen.getByRole('button', { name: '7:50 flight' }));

  expect(onMarkerPress).toHaveBeenCalledWith('flight-1');
});

it('hides a marker without a label from screen readers', () => {
  renderMap({ markers: [createMarker()] });

  expect(screen.queryByText('7:50')).toBeNull();
});
