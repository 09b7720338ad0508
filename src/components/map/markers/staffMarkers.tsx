import type { LatLng } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common';
import type { MapMarker } from '@/services/map/types';
import { radii, type Tone, useAppTheme } from '@/theme';

import { setOpacity } from '../colors';
import { createCentredBox, MARKER_Z_INDEXES } from './markers';

export interface MapHelpCall {
  id: string;
  position: LatLng;
}

export interface MapStaffMember extends MapHelpCall {
  name: string;
}

function Badge({ icon, tone }: { icon: IconName; tone: Tone }): ReactElement {
  const { tones, map } = useAppTheme();
  const { solid, onSolid } = tones[tone];
  return (
    <View style={[styles.halo, { backgroundColor: setOpacity(solid, 0.25) }]}>
      <View style={[styles.badge, { backgroundColor: solid, borderColor: map.markerOutline }]}>
        <Icon name={icon} size={14} color={onSolid} />
      </View>
    </View>
  );
}

export function createStaffMarker({ id, name, position }: MapStaffMember): MapMarker {
  return {
    id: `staff-${id}`,
    position,
    content: <Badge icon="golf-cart" tone="info" />,
    ...createCentredBox(34),
    zIndex: MARKER_Z_INDEXES.position,
    accessibilityLabel: `${name}, on duty`,
    isAnimated: true,
  };
}

export function createHelpCallMarker({ id, position }: MapHelpCall): MapMarker {
  return {
    id: `help-${id}`,
    position,
    content: <Badge icon="hand-back-right" tone="behind" />,
    ...createCentredBox(46),
    zIndex: MARKER_Z_INDEXES.position,
    accessibilityLabel: 'Call for help',
  };
}

const styles = StyleSheet.create({
  halo: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  badge: { padding: 3, borderWidth: 2, borderRadius: radii.pill },
});
