import { useNetInfo } from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import {
  listMountedFeatures,
  mapCommands,
  markerCommands,
} from '../../../../test/fakes/fakeReactNativeMaps';
import {
  createMapViewProps,
  createMapWrapper,
  createMarker,
  MAP_ORIGIN,
} from '../../../../test/support/maps';
import PhoneMapView from './PhoneMapView';

jest.mock('react-native-maps', () =>
  jest.requireActual('../../../../test/fakes/fakeReactNativeMaps'),
);
jest.mock('@react-native-community/netinfo', () => ({ useNetInfo: jest.fn() }));

const IS_IOS = Platform.OS === 'ios';
const LINE = {
  id: 'leg',
  points: [MAP_ORIGIN, MAP_ORIGIN],
  color: 'white',
  width: 2,
  isDashed: false,
};

function setInternetReachable(isInternetReachable) {
  jest.mocked(useNetInfo).mockReturnValue({ isInternetReachable });
}

function renderMap(overrides = {}) {
  const props = createMapViewProps(overrides);
  render(<PhoneMapView {...props} />, { wrapper: createMapWrapper() });
  return {
    ...props,
    updateMap: (changes) => screen.rerender(<PhoneMapView {...props} {...changes} />),
  };
}

const getNativeMap = () => screen.getByTestId('native-map');
const hasNativeMap = () => screen.queryByTestId('native-map') !== null;

beforeEach(() => {
  jest.useFakeTimers();
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY = 'key';
  setInternetReachable(true);
});
afterEach(() => jest.useRealTimers());

describe('provider', () => {
  it('falls back to SVG without a Google Maps key, on Android only', () => {
    process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY = '';

    renderMap();

    expect(hasNativeMap()).toBe(IS_IOS);
  });

  it('falls back to SVG on an offline start, on Android only', () => {
    setInternetReachable(false);

    renderMap();

    expect(hasNativeMap()).toBe(IS_IOS);
  });

  it('shows the native map once an offline start gets a connection', () => {
    setInternetReachable(false);
    const { updateMap } = renderMap();

    setInternetReachable(true);
    updateMap({});

    expect(hasNativeMap()).toBe(true);
  });

  it('keeps the native map when the connection is lost', () => {
    const { updateMap } = renderMap();

    setInternetReachable(false);
    updateMap({});

    expect(hasNativeMap()).toBe(true);
  });

  it('offers imagery when the native map is ready', () => {
    const { onReady } = renderMap();

    fireEvent(getNativeMap(), 'mapReady');

    expect(onReady).toHaveBeenCalledWith({ hasImagery: true });
  });

  it("keeps the provider's logo above the bottom overlay", () => {
    renderMap({ logoInset: 70 });

    fireEvent(getNativeMap(), 'mapReady');

    expect(getNativeMap().props[IS_IOS ? 'legalLabelInsets' : 'mapPadding'].bottom).toBe(70);
  });
});

describe('polygons', () => {
  it('covers the base map, then mounts the layers in paint order', () => {
    renderMap();

    expect(listMountedFeatures()).toEqual(['darkgreen', 'blue', 'green']);
    expect(getNativeMap()).toHaveProp('mapType', IS_IOS ? 'standard' : 'none');
  });

  it('uncovers the base map for imagery', () => {
    renderMap({ showsImagery: true });

    expect(listMountedFeatures()).toEqual(['blue', 'green']);
    expect(getNativeMap()).toHaveProp('mapType', 'satellite');
  });

  it('remounts everything in order when one layer is restyled', () => {
    const { layers, updateMap } = renderMap({ lines: [LINE] });

    updateMap({ layers: [{ ...layers[0], fillColor: 'navy' }, layers[1]] });

    expect(listMountedFeatures()).toEqual(['darkgreen', 'navy', 'green', 'white']);
  });

  it('does not render a polygon again when a marker moves', () => {
    const { updateMap } = renderMap({ markers: [createMarker()] });
    const { coordinates } = screen.getAllByTestId('polygon')[1].props;

    updateMap({ markers: [createMarker({ position: { lat: 52.001, lng: 5 } })] });

    expect(screen.getAllByTestId('polygon')[1].props.coordinates).toBe(coordinates);
  });

  it('keeps the other markers and lines mounted when a marker is added', () => {
    const position = createMarker({ id: 'position', zIndex: 2 });
    const { updateMap } = renderMap({ markers: [position], lines: [LINE] });

    updateMap({ markers: [createMarker({ id: 'flag' }), position] });

    expect(listMountedFeatures().slice(3)).toEqual(['position', 'white', 'flag']);
  });
});

describe('presses', () => {
  it('leaves polygons and lines non-tappable', () => {
    renderMap({ lines: [LINE] });

    expect(screen.getAllByTestId(/^poly/).map(({ props }) => props.tappable)).toEqual([
      false,
      false,
      false,
      false,
    ]);
  });

  it('reports the position of a press', () => {
    const { onPress } = renderMap();

    fireEvent.press(getNativeMap(), { nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } });

    expect(onPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
  });

  it('reports a press on a pressable marker only as a marker press', () => {
    const { onPress, onMarkerPress } = renderMap({
      markers: [createMarker({ isPressable: true })],
    });
    const nativeEvent = { id: 'marker', action: 'marker-press' };

    fireEvent(getNativeMap(), 'markerPress', { nativeEvent });
    fireEvent.press(getNativeMap(), { nativeEvent });

    expect(onMarkerPress).toHaveBeenCalledWith('marker');
    expect(onPress).not.toHaveBeenCalled();
  });

  it('reports a press on any other marker as a press on its position', () => {
    const { onPress } = renderMap({ markers: [createMarker()] });

    fireEvent(getNativeMap(), 'markerPress', { nativeEvent: { id: 'marker' } });

    expect(onPress).toHaveBeenCalledWith({ lat: 52, lng: 5 });
  });
});

describe('camera', () => {
  it('has a heading, an altitude for Apple and a zoom for Google', () => {
    renderMap({ camera: { centre: MAP_ORIGIN, metersPerPoint: 1, headingDegrees: -90 } });

    expect(getNativeMap().props.initialCamera).toEqual({
      center: { latitude: 52, longitude: 5 },
      heading: 270,
      pitch: 0,
      altitude: expect.closeTo(1119.6, 1),
      zoom: expect.closeTo(16.56),
    });
  });

  it("lifts the package's zoom limit on Apple Maps", () => {
    renderMap();

    expect(getNativeMap().props.maxZoomLevel).toBe(IS_IOS ? 24 : undefined);
  });

  it('animates to a new camera', () => {
    const { camera, updateMap } = renderMap();

    updateMap({ camera: { ...camera, headingDegrees: 45 } });

    expect(mapCommands.animateCamera).toHaveBeenCalledWith(
      expect.objectContaining({ heading: 45 }),
      { duration: 400 },
    );
  });

  it('jumps to the camera of a new size', () => {
    const { camera, updateMap } = renderMap();

    updateMap({ camera: { ...camera }, size: { width: 300, height: 300 } });

    expect(mapCommands.setCamera).toHaveBeenCalledTimes(1);
  });

  it('reports the camera after a gesture', async () => {
    const { onCameraChange } = renderMap();
    const scale = IS_IOS ? { altitude: 2239.2 } : { zoom: 15.556 };
    mapCommands.getCamera.mockResolvedValue({
      center: { latitude: 52, longitude: 5 },
      heading: 0,
      ...scale,
    });

    fireEvent(getNativeMap(), 'touchStart');
    await fireEvent(getNativeMap(), 'regionChangeComplete');

    expect(onCameraChange).toHaveBeenCalledWith({
      centre: MAP_ORIGIN,
      headingDegrees: 0,
      metersPerPoint: expect.closeTo(2),
    });
  });

  it('does not report a move that no gesture caused', async () => {
    const { onCameraChange } = renderMap();

    await fireEvent(getNativeMap(), 'regionChangeComplete');

    expect(onCameraChange).not.toHaveBeenCalled();
  });
});

describe('markers', () => {
  it('has an anchor for Google and a centre offset for Apple', () => {
    renderMap({ markers: [createMarker()] });

    expect(screen.getByTestId('marker').props).toMatchObject({
      anchor: { x: 0.5, y: 1 },
      centerOffset: { x: 0, y: -20 },
    });
  });

  it('wraps the content in an unflattened view of a fixed size', () => {
    renderMap({ markers: [createMarker({ accessibilityLabel: 'Flag' })] });

    expect(screen.getByLabelText('Flag').props).toMatchObject({
      collapsable: false,
      style: { width: 80, height: 40 },
    });
  });

  it('redraws only the marker whose content changed', () => {
    const { updateMap } = renderMap({
      markers: [createMarker({ id: 'a' }), createMarker({ id: 'b' })],
    });
    markerCommands.redraw.mockClear();

    updateMap({
      markers: [createMarker({ id: 'a' }), createMarker({ id: 'b', content: <Text>8:00</Text> })],
    });

    expect(markerCommands.redraw).toHaveBeenCalledTimes(1);
  });

  it('animates a marker for a whole second, then sets its position', () => {
    const { updateMap } = renderMap({ markers: [createMarker({ isAnimated: true })] });

    updateMap({ markers: [createMarker({ isAnimated: true, position: { lat: 53, lng: 5 } })] });
    act(() => jest.advanceTimersByTime(1000));

    expect(markerCommands.animateMarkerToCoordinate).toHaveBeenLastCalledWith(
      { latitude: 53, longitude: 5 },
      1000,
    );
    expect(markerCommands.setCoordinates.mock.calls).toEqual([[{ latitude: 53, longitude: 5 }]]);
  });
});
