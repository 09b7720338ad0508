import { fireEvent, screen } from '@testing-library/react-native';

import { mapCommands } from '../../../../test/fakes/fakeReactNativeMaps';
import { MAP_ORIGIN } from '../../../../test/support/maps';
import {
  getNativeMap,
  IS_IOS,
  renderMap,
  setInternetReachable,
} from '../../../../test/support/phoneMap';

const hasNativeMap = () => screen.queryByTestId('native-map') !== null;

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
