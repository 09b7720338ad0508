import { isEqual } from 'es-toolkit';

import type { MapMarker } from './types';

export interface MarkerProps {
  marker: MapMarker;
}

function toComparableProps(props: MarkerProps): object {
  const { content } = props.marker;
  return { ...props, marker: { ...props.marker, content: content.props } };
}

/** For `memo`: callers rebuild all markers on each update, and only the changed ones render. */
export function areMarkerPropsEqual(previous: MarkerProps, next: MarkerProps): boolean {
  return (
    previous.marker.content.type === next.marker.content.type &&
    isEqual(toComparableProps(previous), toComparableProps(next))
  );
}
