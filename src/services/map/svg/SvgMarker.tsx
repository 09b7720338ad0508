import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMarkerMoves } from '../animation';
import { projectPosition } from '../camera';
import MarkerContent from '../MarkerContent';
import { areMarkerPropsEqual, type MarkerProps } from '../markerProps';
import type { MapViewProps } from '../types';

type SvgMarkerProps = MarkerProps & Pick<MapViewProps, 'camera' | 'onMarkerPress'>;

function SvgMarker({ marker, camera, onMarkerPress }: SvgMarkerProps): ReactElement {
  const [position, setPosition] = useState(marker.position);
  useMarkerMoves(marker, setPosition);
  const { x, y } = projectPosition(position, camera);
  const transform = [{ translateX: x - marker.anchor.x }, { translateY: y - marker.anchor.y }];

  return (
    <View style={[styles.marker, { zIndex: marker.zIndex, transform }]}>
      <MarkerContent marker={marker} onMarkerPress={onMarkerPress} />
    </View>
  );
}

export default memo(SvgMarker, areMarkerPropsEqual);

const styles = StyleSheet.create({
  marker: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'box-none' },
});
