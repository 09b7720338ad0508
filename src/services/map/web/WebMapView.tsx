import { useQuery } from '@tanstack/react-query';
import { lazy, Suspense, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMapSettingsOptions } from '@/api/generated/@tanstack/react-query.gen';

import type { MapViewProps } from '../types';

const MapLibreMapView = lazy(() => import('./MapLibreMapView'));

/** The console's map. MapLibre is downloaded when the first map is shown. */
export default function WebMapView(props: MapViewProps): ReactElement {
  const { data: settings } = useQuery({ ...getMapSettingsOptions(), staleTime: Infinity });

  return (
    <View style={[styles.map, { backgroundColor: props.backgroundColor }]}>
      <Suspense>
        <MapLibreMapView
          {...props}
          tileUrl={settings?.tileUrl ?? null}
          tileAttribution={settings?.tileAttribution ?? null}
        />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
