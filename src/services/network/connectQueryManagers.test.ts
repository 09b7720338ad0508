import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { connectQueryManagers } from './connectQueryManagers';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it('sets react-query offline when the connection is lost', () => {
  connectQueryManagers();

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false });

  expect(onlineManager.isOnline()).toBe(false);
});

it('removes the focus of react-query in the background', () => {
  connectQueryManagers();

  AppState.addEventListener.mock.lastCall[1]('background');

  expect(focusManager.isFocused()).toBe(false);
});
