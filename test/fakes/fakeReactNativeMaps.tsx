import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

export const mapCommands = { setCamera: jest.fn(), animateCamera: jest.fn(), getCamera: jest.fn() };
export const markerCommands = {
  animateMarkerToCoordinate: jest.fn(),
  setCoordinates: jest.fn(),
  redraw: jest.fn(),
};

const mountedFeatures = new Set<{ name: string }>();

/** The native children in the order in which they were added, named by colour or identifier. */
export function listMountedFeatures() {
  return [...mountedFeatures].map(({ name }) => name);
}

function useMountedFeature(name) {
  const [feature] = useState({ name });
  useEffect(() => {
    mountedFeatures.add(feature);
    return () => void mountedFeatures.delete(feature);
  }, [feature]);
}

export function Polygon(props) {
  useMountedFeature(props.fillColor);
  return <View testID="polygon" {...props} />;
}

export function Polyline(props) {
  useMountedFeature(props.strokeColor);
  return <View testID="polyline" {...props} />;
}

export function Marker({ ref, ...props }) {
  useMountedFeature(props.identifier);
  useImperativeHandle(ref, () => markerCommands);
  return <View testID="marker" {...props} />;
}

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => mapCommands);
  return <View testID="native-map" {...props} />;
}
