import { Marker } from 'maplibre-gl';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';

import { useMarkerMoves } from '../animation';
import MarkerContent from '../MarkerContent';
import { areMarkerPropsEqual, type MarkerProps } from '../markerProps';
import type { MapMarker, MapViewProps } from '../types';
import { useMapLibreMap } from './mapLibreContext';

type MapLibreMarkerProps = MarkerProps & Pick<MapViewProps, 'onMarkerPress'>;

/** The element only positions `MarkerContent`, which has the role and receives the presses. */
function createContainer({ position }: MapMarker): Marker {
  const element = document.createElement('div');
  element.style.pointerEvents = 'none';
  return new Marker({ element, anchor: 'top-left' }).setLngLat(position);
}

function MapLibreMarker({ marker, onMarkerPress }: MapLibreMarkerProps): ReactElement {
  const map = useMapLibreMap();
  const [container] = useState(() => createContainer(marker));
  const { anchor, zIndex } = marker;

  useEffect(() => {
    container.setOffset([-anchor.x, -anchor.y]);
    container.getElement().style.setProperty('z-index', String(zIndex));
  }, [container, anchor.x, anchor.y, zIndex]);

  useEffect(() => {
    const element = container.addTo(map).getElement();
    // MapLibre makes every marker a button with the label "Map marker".
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    return () => {
      container.remove();
    };
  }, [container, map]);

  useMarkerMoves(marker, (position) => container.setLngLat(position));

  return createPortal(
    <MarkerContent marker={marker} onMarkerPress={onMarkerPress} />,
    container.getElement(),
  );
}

export default memo(MapLibreMarker, areMarkerPropsEqual);
