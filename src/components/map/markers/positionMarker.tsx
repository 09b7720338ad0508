import type { LatLng } from '@fairpace/domain';

import type { MapMarker } from '@/services/map/types';
import type { MapColors } from '@/theme';

import Dot from './Dot';
import { createCentredBox, MARKER_Z_INDEXES } from './markers';

export function createPositionMarker(position: LatLng, colors: MapColors): MapMarker {
  return {
    id: 'position',
    position,
    content: <Dot color={colors.position} diameter={19} />,
    ...createCentredBox(40),
    zIndex: MARKER_Z_INDEXES.position,
    accessibilityLabel: 'Your position',
  };
}
