import { useNetInfo } from '@react-native-community/netinfo';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import PhoneMapView from '@/services/map/phone/PhoneMapView';

import { createMapViewProps, createMapWrapper } from './maps';

// Importing this module replaces react-native-maps, and gives each test a key and a connection.

jest.mock('react-native-maps', () => jest.requireActual('../fakes/fakeReactNativeMaps'));
jest.mock('@react-native-community/netinfo', () => ({ useNetInfo: jest.fn() }));

export const IS_IOS = Platform.OS === 'ios';

export function setInternetReachable(isInternetReachable) {
  jest.mocked(useNetInfo).mockReturnValue({ isInternetReachable });
}

export function renderMap(overrides = {}) {
  const props = createMapViewProps(overrides);
  render(<PhoneMapView {...props} />, { wrapper: createMapWrapper() });
  return {
    ...props,
    updateMap: (changes) => screen.rerender(<PhoneMapView {...props} {...changes} />),
  };
}

export const getNativeMap = () => screen.getByTestId('native-map');

beforeEach(() => {
  jest.useFakeTimers();
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY = 'key';
  setInternetReachable(true);
});
afterEach(() => jest.useRealTimers());
