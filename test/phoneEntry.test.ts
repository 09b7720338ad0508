import notifee from '@notifee/react-native';
import { focusManager } from '@tanstack/react-query';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import { registerApp } from '@/registerApp';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('@/registerApp', () => ({ registerApp: jest.fn() }));
jest.mock('@/navigation/PhoneNavigator', () => 'PhoneNavigator');
jest.mock('@/services/map/phone/PhoneMapView', () => 'PhoneMapView');
jest.mock('@/services/crashReports/sentryCrashReporter', () => ({
  createSentryCrashReporter: jest.fn(),
}));

it("registers the background callbacks of the app's own runtime while the entry file loads", async () => {
  process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1:9';
  AppState.currentState = 'background';

  jest.requireActual('../index.ts');
  const { flightRuntime } = registerApp.mock.lastCall[0].services;
  const handlePositions = jest.spyOn(flightRuntime, 'handlePositions').mockResolvedValue();
  await TaskManager.defineTask.mock.lastCall[1]({ data: { locations: [] } });

  expect(handlePositions).toHaveBeenCalledWith([]);
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
  expect(focusManager.isFocused()).toBe(false);
});
