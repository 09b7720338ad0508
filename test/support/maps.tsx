import { createHoleDraft, movePoint } from '@fairpace/domain';
import { Text } from 'react-native';

import { ServicesContext } from '@/hooks/common/useServices';
import { AppThemeProvider } from '@/theme';

import FakeMapView from '../fakes/FakeMapView';

export const MAP_ORIGIN = { lat: 52, lng: 5 };

/** A point in metres east and north of `MAP_ORIGIN`. */
export function createPoint(east, north) {
  return movePoint(movePoint(MAP_ORIGIN, east, 90), north, 0);
}

/** Matches a position within about half a metre. */
export function matchPoint(east, north) {
  const { lat, lng } = createPoint(east, north);
  return { lat: expect.closeTo(lat, 5), lng: expect.closeTo(lng, 5) };
}

export function createRectangle([west, east], [south, north]) {
  return [
    createPoint(west, south),
    createPoint(east, south),
    createPoint(east, north),
    createPoint(west, north),
  ];
}

/** A 350 m hole that plays due east. Each further hole lies 100 m north of the previous one. */
export function createMapHole(number = 1, overrides = {}) {
  const north = (number - 1) * 100;
  return {
    ...createHoleDraft(number),
    label: String(number),
    tee: createPoint(0, north),
    centreLine: [createPoint(0, north), createPoint(350, north)],
    greenCentre: createPoint(350, north),
    greenPolygon: createRectangle([335, 365], [north - 10, north + 10]),
    fairways: [{ polygon: createRectangle([100, 320], [north - 18, north + 18]), innerRings: [] }],
    ...overrides,
  };
}

export function createMarker(overrides = {}) {
  return {
    id: 'marker',
    position: MAP_ORIGIN,
    content: <Text>7:50</Text>,
    size: { width: 80, height: 40 },
    anchor: { x: 40, y: 40 },
    zIndex: 1,
    ...overrides,
  };
}

export function createMapViewProps(overrides = {}) {
  return {
    accessibilityLabel: 'Course map',
    size: { width: 400, height: 600 },
    camera: { centre: MAP_ORIGIN, metersPerPoint: 1, headingDegrees: 0 },
    backgroundColor: 'darkgreen',
    layers: [
      { id: 'water', polygons: [createRectangle([0, 90], [0, 90])], fillColor: 'blue' },
      { id: 'islands', polygons: [createRectangle([30, 60], [30, 60])], fillColor: 'green' },
    ],
    lines: [],
    markers: [],
    onReady: jest.fn(),
    onPress: jest.fn(),
    onMarkerPress: jest.fn(),
    onCameraChange: jest.fn(),
    ...overrides,
  };
}

export function createMapWrapper(MapView = FakeMapView) {
  const services = { MapView };
  return function MapWrapper({ children }) {
    return (
      <ServicesContext value={services}>
        <AppThemeProvider>{children}</AppThemeProvider>
      </ServicesContext>
    );
  };
}
