import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { listMountedFeatures, markerCommands } from '../../../../test/fakes/fakeReactNativeMaps';
import { createMarker, MAP_ORIGIN } from '../../../../test/support/maps';
import { getNativeMap, IS_IOS, renderMap } from '../../../../test/support/phoneMap';

const LINE = {
  id: 'leg',
  points: [MAP_ORIGIN, MAP_ORIGIN],
  color: 'white',
  width: 2,
  isDashed: false,
};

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
