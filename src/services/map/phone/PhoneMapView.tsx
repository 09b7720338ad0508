import { useNetInfo } from '@react-native-community/netinfo';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import SvgMapView from '../svg/SvgMapView';
import type { MapViewProps } from '../types';
import NativeMapView from './NativeMapView';

/**
 * Google Maps crashes on mount without an API key and can stay blank when it starts offline.
 * In both cases Android gets the SVG map. A map that has started keeps working without a network.
 */
export default function PhoneMapView(props: MapViewProps): ReactElement {
  const { isInternetReachable } = useNetInfo();
  const [hasBeenOnline, setHasBeenOnline] = useState(false);
  if (isInternetReachable && !hasBeenOnline) setHasBeenOnline(true);

  const hasGoogleMapsKey = Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY);
  const canUseNativeMap = Platform.OS === 'ios' || (hasGoogleMapsKey && hasBeenOnline);
  return canUseNativeMap ? <NativeMapView {...props} /> : <SvgMapView {...props} />;
}
